import type { Appointment } from '@barbershop/rules/records';
import type { ReactElement } from 'react';
import { Card } from '@/src/components/common/Card';
import { ListRow } from '@/src/components/common/ListRow';
import { Sheet } from '@/src/components/common/Sheet';
import { StatusBadge } from '@/src/components/common/StatusBadge';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { standingOf } from '@/src/lib/agenda/words';
import { barberName, clientName } from '@/src/lib/lookups';
import { openAppointment } from '@/src/lib/navigation';
import { closeSheet } from '@/src/store/useAgenda';

interface Props {
  title: string;
  subtitle: string;
  bookings: Appointment[];
}

/** Bookings as full-size rows: cancelled ones, and those too short for a thumb. */
export function BookingList({
  title,
  subtitle,
  bookings,
}: Props): ReactElement {
  const book = useBook((whole) => whole);
  const format = useFormat();
  return (
    <Sheet title={title} subtitle={subtitle} onClose={closeSheet}>
      <Card flush>
        {bookings.map((booking) => (
          <ListRow
            key={booking.id}
            title={clientName(book, booking.clientId)}
            subtitle={`${format.times(booking)} · ${barberName(book, booking.memberId)}`}
            trailing={<StatusBadge status={standingOf(booking)} />}
            onPress={() => {
              closeSheet();
              openAppointment(booking.id);
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
