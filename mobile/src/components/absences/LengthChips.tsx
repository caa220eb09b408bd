import { MINUTE, addDays } from '@barbershop/rules/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/src/components/common/Chip';
import { Row } from '@/src/components/common/Row';
import { SPACE } from '@/src/constants/theme';
import { t } from '@/src/i18n';
import {
  spanOfPeriod,
  timedPeriod,
  type Period,
} from '@/src/lib/absence-times';

interface Props {
  period: Period;
  zone: string;
  onChange: (period: Period) => void;
}

const MINUTES = [10, 30, 60, 120];
const DAYS = [1, 3, 7, 14];

function lengthsFrom(period: Period, zone: string): [string, Period][] {
  if (period.allDay) {
    return DAYS.map((days) => [
      days % 7
        ? t('absences.days', { count: days })
        : t('absences.weeks', { count: days / 7 }),
      { ...period, untilDay: addDays(period.fromDay, days - 1) },
    ]);
  }
  const { start } = spanOfPeriod(period, zone);
  return MINUTES.map((minutes) => [
    minutes % 60
      ? t('absences.minutes', { count: minutes })
      : t('absences.hours', { count: minutes / 60 }),
    timedPeriod({ start, end: start + minutes * MINUTE }, zone),
  ]);
}

/** The usual lengths, each of which sets the end in one tap. */
export function LengthChips({ period, zone, onChange }: Props): ReactElement {
  return (
    <Row wrap gap={6} role="radiogroup" aria-label={t('absences.form.length')}>
      {lengthsFrom(period, zone).map(([label, option]) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          selected={
            option.untilDay === period.untilDay &&
            option.untilTime === period.untilTime
          }
          onPress={() => onChange(option)}
          style={styles.chip}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: SPACE.xs },
});
