import type { ReactElement } from 'react';
import { Banner } from '@/src/components/common/Banner';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { Section } from '@/src/components/common/Section';
import type { BookingForm } from '@/src/hooks/booking/useBookingForm';
import { t } from '@/src/i18n';
import type { Visit } from '@/src/lib/booking/plan';
import type { Remedy } from '@/src/lib/booking/values';
import { FormPart } from './FormPart';
import { SeriesDate } from './SeriesDate';

/** Every date of a series, checked before anything is saved. */
export function SeriesDates({
  form,
}: {
  form: BookingForm;
}): ReactElement | null {
  const { book, values, plan } = form;
  if (!plan.later.length) return null;
  const taken = plan.later.filter(({ problem }) => problem);

  const settle = (visits: Visit[], remedy?: Remedy): void => {
    const indexes = visits.map(({ index }) => index);
    form.set({
      remedies: [
        ...values.remedies.filter(({ index }) => !indexes.includes(index)),
        ...(remedy ? indexes.map((index) => ({ index, remedy })) : []),
      ],
    });
  };

  return (
    <FormPart name="series" fault={form.fault}>
      <Section title={t('booking.series.dates')}>
        {taken.length > 0 && (
          <Banner
            wrap
            tone="bad"
            text={t('booking.series.unsettled', { count: taken.length })}
          />
        )}
        <Card flush role="list" aria-label={t('booking.series.dates')}>
          {[plan.first, ...plan.later].map((visit) => (
            <SeriesDate
              key={visit.index}
              book={book}
              visit={visit}
              open={visit === taken[0]}
              onSettle={(remedy) => settle([visit], remedy)}
            />
          ))}
        </Card>
        {taken.length > 1 && (
          <Button
            small
            kind="secondary"
            label={t('booking.series.skipAll')}
            onPress={() => settle(taken, 'skip')}
          />
        )}
      </Section>
    </FormPart>
  );
}
