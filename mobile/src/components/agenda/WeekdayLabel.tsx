import { formatDay } from '@barbershop/rules/dates';
import type { Day } from '@barbershop/rules/records';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/src/components/common/Text';

/** `TUE`, set tight enough for a seventh of a small phone. */
export function WeekdayLabel({
  day,
  onInk,
}: {
  day: Day;
  onInk: boolean;
}): ReactElement {
  return (
    <Text
      variant="label"
      color={onInk ? 'onPrimary' : 'soft'}
      maxFontSizeMultiplier={1.15}
      style={styles.tight}
    >
      {formatDay(day, 'EEE')}
    </Text>
  );
}

const styles = StyleSheet.create({ tight: { letterSpacing: 0.2 } });
