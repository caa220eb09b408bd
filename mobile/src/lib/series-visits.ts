import type { Appointment } from '@barbershop/rules/records';
import { isAwaited } from '@barbershop/rules/status';
import type { Book } from '@barbershop/sync/book';
import { visitsByClient } from '@/src/lib/lookups';

/** This visit and the following ones of its standing appointment. */
export function visitsFrom(
  book: Pick<Book, 'appointments'>,
  booking: Appointment,
): Appointment[] {
  if (!booking.seriesId) return [booking];
  const visits = visitsByClient(book.appointments).get(booking.clientId) ?? [];
  return [
    booking,
    ...visits.filter(
      ({ seriesId, start, status }) =>
        seriesId === booking.seriesId &&
        start > booking.start &&
        isAwaited(status),
    ),
  ];
}
