import { DEFAULT_HOURS } from '@barbershop/rules/hours';
import { LIMITS } from '@barbershop/rules/limits';
import type {
  HourCycle,
  Weekday,
  WeeklyHours,
} from '@barbershop/rules/records';
import Coffee from 'lucide-react-native/icons/coffee';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { Chip } from '@/src/components/common/Chip';
import { Row } from '@/src/components/common/Row';
import { Section } from '@/src/components/common/Section';
import { Sheet } from '@/src/components/common/Sheet';
import { Toggle } from '@/src/components/common/Toggle';
import { SPACE } from '@/src/constants/theme';
import { WEEK, weekdayName, withBreak } from '@/src/lib/week-editing';
import { PeriodRow } from './PeriodRow';

export interface HoursProps {
  value: WeeklyHours;
  onChange: (hours: WeeklyHours) => void;
  hourCycle: HourCycle;
  /** A barber works or is off; a shop is open or closed. */
  barber?: boolean;
}

interface Props extends HoursProps {
  weekday: Weekday;
  onClose: () => void;
}

export function DayHoursSheet({
  weekday,
  value,
  onChange,
  hourCycle,
  barber,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [periods, setPeriods] = useState(value[weekday] ?? []);
  const [copies, setCopies] = useState<Weekday[]>([]);
  const usual =
    [weekday, ...WEEK].map((day) => value[day]).find((day) => day?.length) ??
    DEFAULT_HOURS[1];
  const split = periods.length < LIMITS.periodsPerDay && withBreak(periods);

  // Closing keeps the edit too: the form that holds the week has the Save.
  function finish(): void {
    const days = [weekday, ...copies].map((day) => [day, periods] as const);
    onChange({ ...value, ...Object.fromEntries(days) });
    onClose();
  }

  return (
    <Sheet
      title={weekdayName(weekday)}
      onClose={finish}
      footer={<Button label={t('common.done')} onPress={finish} />}
    >
      <Card>
        <Toggle
          label={t(barber ? 'shop.hours.working' : 'shop.hours.open')}
          value={periods.length > 0}
          onChange={(open) => setPeriods((open && usual) || [])}
        />
      </Card>
      {periods.map((period, index) => (
        <PeriodRow
          key={index}
          period={period}
          hourCycle={hourCycle}
          onChange={(edited) =>
            setPeriods(
              periods.map((other, at) => (at === index ? edited : other)),
            )
          }
          onRemove={
            periods.length > 1
              ? () => setPeriods(periods.filter((_, at) => at !== index))
              : undefined
          }
        />
      ))}
      {split && (
        <Button
          small
          kind="secondary"
          icon={Coffee}
          label={t('shop.hours.addBreak')}
          onPress={() => setPeriods(split)}
        />
      )}
      <Section title={t('shop.hours.copy')}>
        <Row wrap gap={SPACE.xs}>
          {WEEK.filter((day) => day !== weekday).map((day) => (
            <Chip
              key={day}
              label={weekdayName(day, 'EEE')}
              aria-label={weekdayName(day)}
              style={styles.day}
              selected={copies.includes(day)}
              onPress={() =>
                setCopies(
                  copies.includes(day)
                    ? copies.filter((other) => other !== day)
                    : [...copies, day],
                )
              }
            />
          ))}
        </Row>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  day: { flexGrow: 1, paddingHorizontal: SPACE.xs },
});
