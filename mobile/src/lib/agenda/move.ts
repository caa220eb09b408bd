import { slotProblem, type SlotCode } from '@barbershop/rules/availability';
import type { Appointment } from '@barbershop/rules/records';
import { spanOf, type Span } from '@barbershop/rules/time';
import { rowsWithin, type Book } from '@barbershop/sync/book';
import type { Destination } from '@/src/lib/moves';
import { bookingsWithin } from './bookings';

export function movedSpan(booking: Appointment, to: Destination): Span {
  const { start, end } = spanOf(booking);
  return { start: to.start, end: to.start + end - start };
}

export const staysPut = (booking: Appointment, to: Destination): boolean =>
  to.memberId === booking.memberId && to.start === Date.parse(booking.start);

/** What is in the way. It runs at every step of a drag, so it reads the date index. */
export function moveProblem(
  book: Book,
  booking: Appointment,
  to: Destination,
): SlotCode | null {
  const member = book.members.get(to.memberId);
  if (!member) return 'outside_hours';
  const span = movedSpan(booking, to);
  const diary = {
    shop: book.shop,
    member,
    absences: rowsWithin(book.absences, span),
    appointments: bookingsWithin(book.appointments, span),
  };
  return slotProblem(diary, { ...span, id: booking.id });
}
