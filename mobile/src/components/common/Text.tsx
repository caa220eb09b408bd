import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type Colors, TYPE } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

interface Props extends TextProps {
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
    <NativeText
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
