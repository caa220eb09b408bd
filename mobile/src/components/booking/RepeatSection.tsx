import { LIMITS } from '@barbershop/rules/limits';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/src/components/common/Card';
import { Stepper } from '@/src/components/common/Stepper';
import { Toggle } from '@/src/components/common/Toggle';
import { SPACE } from '@/src/constants/theme';
import type { BookingForm } from '@/src/hooks/booking/useBookingForm';
import { t } from '@/src/i18n';

export function RepeatSection({ form }: { form: BookingForm }): ReactElement {
  const { series, everyWeeks, visits } = form.values;
  return (
    <Card style={styles.card}>
      <Toggle
        label={t('booking.series.repeat')}
        hint={t('booking.series.repeatHint')}
        value={series}
        onChange={(on) => form.set({ series: on, remedies: [] })}
      />
      {series && (
        <>
          <Stepper
            label={t('booking.series.every')}
            text={t('booking.series.weeks', { count: everyWeeks })}
            value={everyWeeks}
            min={1}
            max={LIMITS.seriesWeeks}
            onChange={(next) => form.set({ everyWeeks: next, remedies: [] })}
          />
          <Stepper
            label={t('booking.series.visits')}
            value={visits}
            min={2}
            max={LIMITS.seriesVisits}
            onChange={(next) => form.set({ visits: next })}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: SPACE.md },
});
