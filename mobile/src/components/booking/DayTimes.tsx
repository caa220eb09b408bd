import { formatDay } from '@barbershop/rules/dates';
import type { FreeTime } from '@barbershop/rules/free-times';
import type { Day } from '@barbershop/rules/records';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/src/components/common/Row';
import { Tap } from '@/src/components/common/Tap';
import { Text } from '@/src/components/common/Text';
import { SPACE, TARGET } from '@/src/constants/theme';
import { t } from '@/src/i18n';
import { shortlist } from '@/src/lib/booking/find-times';
import { TimeGrid, type TimeGridProps } from './TimeGrid';

interface Props extends TimeGridProps {
  title: string;
  day: Day;
  /** How many to show before "All". */
  few: number;
}

/** A day's best few free times, and on request all of them. */
export function DayTimes({
  title,
  day,
  times,
  few,
  ...grid
}: Props): ReactElement {
  const [all, setAll] = useState(false);
  const count = times.length;
  const [best, rest]: [FreeTime[], FreeTime[]] = all
    ? [times.filter(({ tidy }) => tidy), times.filter(({ tidy }) => !tidy)]
    : [shortlist(times, few), []];
  return (
    <View>
      <Row spread style={styles.head}>
        <Text role="heading" aria-level={2} variant="item" style={styles.title}>
          {title}
        </Text>
        {!all && count > few && (
          <Tap
            aria-label={t('booking.find.allOn', {
              count,
              date: formatDay(day),
            })}
            onPress={() => setAll(true)}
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
