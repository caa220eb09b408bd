import type { Day } from '@barbershop/rules/records';
import { instantOf } from '@barbershop/rules/time';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { DateField } from '@/src/components/common/DateField';
import { Labelled } from '@/src/components/common/Labelled';
import { Row } from '@/src/components/common/Row';
import { TimeField } from '@/src/components/common/TimeField';
import { Toggle } from '@/src/components/common/Toggle';
import type { AbsenceValues } from '@/src/hooks/absences/useAbsenceForm';
import { useBook } from '@/src/hooks/useBook';
import { useToday } from '@/src/hooks/useNow';
import { t } from '@/src/i18n';
import { startingAt, withAllDay, type Period } from '@/src/lib/absence-times';
import { LengthChips } from './LengthChips';

export function PeriodField({
  control,
}: {
  control: Control<AbsenceValues>;
}): ReactElement {
  const { timeZone: zone, hourCycle } = useBook((book) => book.shop);
  const today = useToday();
  const { field, fieldState } = useController({ control, name: 'period' });
  const period = field.value;
  const set: (period: Period) => void = field.onChange;
  const skippedOn = (day: Day) => (clock: string) =>
    instantOf(day, clock, zone) === null;

  const from = (
    <DateField
      label={t(`absences.form.${period.allDay ? 'firstDay' : 'from'}`)}
      value={period.fromDay}
      today={today}
      onChange={(fromDay) => set(startingAt(period, { fromDay }, zone))}
      style={styles.half}
    />
  );
  const until = (
    <DateField
      label={t(`absences.form.${period.allDay ? 'lastDay' : 'until'}`)}
      value={period.untilDay}
      today={today}
      min={period.fromDay}
      onChange={(untilDay) => set({ ...period, untilDay })}
      style={styles.half}
    />
  );

  return (
    <>
      <Toggle
        label={t('absences.form.allDay')}
        value={period.allDay}
        onChange={(allDay) => set(withAllDay(period, allDay))}
      />
      <Row wrap>
        {from}
        {period.allDay ? (
          until
        ) : (
          <TimeField
            label={t('absences.form.fromTime')}
            value={period.fromTime}
            hourCycle={hourCycle}
            isDisabled={skippedOn(period.fromDay)}
            onChange={(fromTime) => set(startingAt(period, { fromTime }, zone))}
            style={styles.half}
          />
        )}
      </Row>
      {!period.allDay && (
        <Row wrap>
          {until}
          <TimeField
            label={t('absences.form.untilTime')}
            value={period.untilTime}
            hourCycle={hourCycle}
            isDisabled={skippedOn(period.untilDay)}
            onChange={(untilTime) => set({ ...period, untilTime })}
            style={styles.half}
          />
        </Row>
      )}
      <Labelled
        hideLabel
        label={t('absences.form.length')}
        error={fieldState.error?.message}
      >
        <LengthChips period={period} zone={zone} onChange={set} />
      </Labelled>
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 140 } });
