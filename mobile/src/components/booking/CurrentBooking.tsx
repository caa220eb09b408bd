import { followingVisits } from '@barbershop/rules/series';
import type { ReactElement } from 'react';
import { Avatar } from '@/src/components/common/Avatar';
import { Card } from '@/src/components/common/Card';
import { ListRow } from '@/src/components/common/ListRow';
import { Segmented } from '@/src/components/common/Segmented';
import type { BookingForm } from '@/src/hooks/booking/useBookingForm';
import { t } from '@/src/i18n';
import { timesWithBarber } from '@/src/lib/booking/wording';
import { formatFor } from '@/src/lib/format';
import { clientName, serviceNames } from '@/src/lib/lookups';

/** What is being moved and, for a standing appointment, how much of it. */
export function CurrentBooking({
  form,
}: {
  form: BookingForm;
}): ReactElement | null {
  const { book, values, plan } = form;
  const booking = book.appointments.get(values.id);
  const { from } = plan.first;
  if (!booking || !from) return null;
  const name = clientName(book, booking.clientId);
  const where = t('booking.move.now', {
    date: formatFor(book.shop).date(from.start),
    when: timesWithBarber(book, from),
  });
  return (
    <>
      <Card flush>
        <ListRow
          title={name}
          subtitle={`${serviceNames(book, booking.serviceIds)}\n${where}`}
          leading={<Avatar name={name} />}
        />
      </Card>
      {followingVisits(book.appointments.values(), booking).length > 0 && (
        <Segmented
          label={t('booking.move.scope')}
          options={[
            { value: 'one', label: t('booking.move.one') },
            { value: 'following', label: t('booking.move.following') },
          ]}
          value={values.series ? 'following' : 'one'}
          onChange={(scope) =>
            form.set({ series: scope === 'following', remedies: [] })
          }
        />
      )}
    </>
  );
}
