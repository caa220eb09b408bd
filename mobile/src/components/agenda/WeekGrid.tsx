import { formatClock } from '@barbershop/rules/dates';
import type { Day } from '@barbershop/rules/records';
import { clockFrom } from '@barbershop/rules/time';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';
import { useBook } from '@/src/hooks/useBook';
import { clamp } from '@/src/lib/agenda/grid';
import type { DayPlan } from '@/src/lib/agenda/plan';
import { shareOf, weekAxis } from '@/src/lib/agenda/week';
import { hourInWords } from '@/src/lib/agenda/words';
import { COLUMN_HEAD, WeekColumn } from './WeekColumn';

const LEAST_HOUR = 40;

interface Props {
  plans: DayPlan[];
  today: Day;
  onOpen: (day: Day) => void;
}

export function WeekGrid({ plans, today, onOpen }: Props): ReactElement {
  const { timeZone, hourCycle } = useBook((book) => book.shop);
  const { width, fontScale } = useWindowDimensions();
  const zoom = clamp(fontScale, 1, 1.3);
  const axis = weekAxis(plans, timeZone);
  const first = Math.ceil(axis.start / 60);
  const hours = Array.from(
    { length: Math.ceil(axis.end / 60) - first },
    (_, n) => (first + n) * 60,
  );
  const minHeight = (COLUMN_HEAD + hours.length * LEAST_HOUR) * zoom;
  return (
    <ScrollView contentContainerStyle={[styles.week, { minHeight }]}>
      <View
        aria-hidden
        style={[styles.hours, { marginTop: COLUMN_HEAD * zoom }]}
      >
        {hours.map((start) => (
          <Text
            key={start}
            variant="small"
            color="soft"
            allowFontScaling={false}
            style={[
              styles.hour,
              { top: shareOf({ start, end: start }, axis).from },
            ]}
          >
            {hourInWords(formatClock(clockFrom(start), hourCycle))}
          </Text>
        ))}
      </View>
      {plans.map((plan) => (
        <WeekColumn
          key={plan.day}
          {...{ plan, axis, zoom }}
          isToday={plan.day === today}
          wide={width >= 700}
          onPress={() => onOpen(plan.day)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  week: {
    flexGrow: 1,
    flexDirection: 'row',
    padding: SPACE.sm,
    paddingLeft: 0,
  },
  hours: { width: 44 },
  hour: { position: 'absolute', right: SPACE.xs, marginTop: -8, fontSize: 11 },
});
