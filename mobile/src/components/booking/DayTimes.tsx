import { formatDay } from '@barbershop/rules/dates';
import type { Day } from '@barbershop/rules/records';
import { addDays } from '@barbershop/rules/time';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/src/components/common/Row';
import { Tap } from '@/src/components/common/Tap';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { SPACE, TARGET } from '@/src/constants/theme';
import { useTimeColumns } from '@/src/hooks/booking/useTimeColumns';
import { useToday } from '@/src/hooks/useNow';
import { t } from '@/src/i18n';
import { shortlist } from '@/src/lib/booking/find-times';
import { TimeGrid, type TimeGridProps } from './TimeGrid';

interface Props extends TimeGridProps {
  day: Day;
  /** How many rows to fill before "All". */
  rows: number;
}

function nameOf(day: Day, today: Day): string {
  const date = formatDay(day);
  if (day === today) return t('booking.find.today', { date });
  return day === addDays(today, 1)
    ? t('booking.find.tomorrow', { date })
    : date;
}

/** A day's best few free times, and on request all of them. */
export function DayTimes({ day, times, rows, ...grid }: Props): ReactElement {
  const today = useToday();
  const few = rows * useTimeColumns();
  const [asked, setAsked] = useState(false);
  const count = times.length;
  const all = asked || (rows > 1 && count <= few);
  const best = all ? times.filter(({ tidy }) => tidy) : shortlist(times, few);
  const rest = all ? times.filter(({ tidy }) => !tidy) : [];
  return (
    <View>
      <Row spread style={styles.head}>
        <Text role="heading" aria-level={2} variant="item" style={styles.title}>
          {nameOf(day, today)}
        </Text>
        {!all && count > best.length && (
          <Tap
            aria-label={t('booking.find.allOn', {
              count,
              date: formatDay(day),
            })}
            onPress={() => setAsked(true)}
            style={styles.all}
          >
            <Text variant="strong" color="soft" style={styles.link}>
              {t('booking.find.all', { count })}
            </Text>
          </Tap>
        )}
      </Row>
      <TimeGrid times={best} {...grid} />
      {rest.length > 0 && (
        <>
          <Text variant="small" color="soft" style={styles.aside}>
            {t('booking.find.untidy')}
          </Text>
          <TimeGrid times={rest} {...grid} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: TARGET, paddingLeft: SPACE.xs },
  title: { flexShrink: 1 },
  all: { justifyContent: 'center', paddingHorizontal: SPACE.xs },
  link: { textDecorationLine: 'underline' },
  aside: { padding: SPACE.xs, paddingTop: SPACE.md },
});
