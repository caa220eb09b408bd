import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewProps } from '@/src/components/host/props';
import { View } from '@/src/components/host/View';
import { RADIUS, SPACE } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { Text } from './Text';

interface Props extends ViewProps {
  label: string;
  value: string;
  detail?: string;
}

/** A long amount must not break mid-number on a small phone. */
function sizeFor({ length }: string): 'display' | 'title' | 'heading' {
  if (length > 14) return 'heading';
  return length > 10 ? 'title' : 'display';
}

/** The one dark card of a screen. Children use `onHero` and `onHeroSoft`. */
export function HeroCard({
  label,
  value,
  detail,
  children,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      {...rest}
      style={[styles.card, { backgroundColor: colors.hero }, style]}
    >
      <Text variant="label" color="onHeroSoft">
        {label}
      </Text>
      <Text variant={sizeFor(value)} color="onHero">
        {value}
      </Text>
      {!!detail && (
        <Text variant="strong" color="onHeroSoft">
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, padding: SPACE.xl, borderRadius: RADIUS.sheet },
});
