import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PlainText } from '@/src/components/host/PlainText';
import type { PlainTextProps } from '@/src/components/host/props';
import { type Colors, TYPE } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

interface Props extends PlainTextProps {
  variant?: keyof typeof TYPE;
  color?: keyof Colors;
  center?: boolean;
  /** Digits of equal width, for times and amounts. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  center,
  tabular,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <PlainText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        variants[variant],
        { color: colors[color] },
        center && styles.center,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(TYPE);

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
