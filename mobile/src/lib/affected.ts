/** Bookings that a change to the team, the hours or a client has left stranded. */
import { minutesLong } from '@barbershop/rules/appointments';
import { slotProblem } from '@barbershop/rules/availability';
import type { FreeTime } from '@barbershop/rules/free-times';
import type { Appointment } from '@barbershop/rules/records';
import { isAwaited } from '@barbershop/rules/status';
import { iso, spanOf, type Span } from '@barbershop/rules/time';
import { diaryOf, rowsWithin, type Book } from '@barbershop/sync/book';
import { bookableBarbers, byStart } from '@/src/lib/lookups';
import { nearestFree, type Destination } from '@/src/lib/moves';

/** With no filter: every booking that no longer fits the hours or an absence. */
export interface AffectedFilter {
  absenceId?: string;
  /** All of this client's bookings. */
  clientId?: string;
  /** This barber's only; with `leaving`, all of theirs. */
  memberId?: string;
  leaving?: boolean;
}

export type Misfit = 'former_barber' | 'outside_hours' | 'absence';

export function misfitOf(book: Book, booking: Appointment): Misfit | null {
  const member = book.members.get(booking.memberId);
  if (!member?.active) return 'former_barber';
  const span = spanOf(booking);
  const absences = rowsWithin(book.absences, span);
  const diary = { shop: book.shop, member, absences, appointments: [] };
  const problem = slotProblem(diary, span);
  return problem === 'overlap' ? null : problem;
}

/** Soonest first; only those whose client has yet to come. */
function upcoming(
  book: Book,
  now: number,
  matches: (booking: Appointment) => boolean,
): Appointment[] {
  const from = iso(now);
  return [...book.appointments.values()]
    .filter((row) => row.end > from && isAwaited(row.status) && matches(row))
    .sort(byStart);
}

/** The bookings that fall in one barber's time off, or with null in a closure. */
export function bookingsDuring(
  book: Book,
  now: number,
  away: Span & { memberId: string | null },
): Appointment[] {
  const [from, to] = [iso(away.start), iso(away.end)];
  return upcoming(
    book,
    now,
    ({ memberId, start, end }) =>
      (away.memberId ?? memberId) === memberId && start < to && end > from,
  );
}

export function affectedBookings(
  book: Book,
  now: number,
  { absenceId, clientId, memberId, leaving }: AffectedFilter = {},
): Appointment[] {
  if (absenceId) {
    const absence = book.absences.get(absenceId);
    if (!absence) return [];
    return bookingsDuring(book, now, { ...absence, ...spanOf(absence) });
  }
  return upcoming(book, now, (booking) => {
    if (clientId) return booking.clientId === clientId;
    if (memberId && booking.memberId !== memberId) return false;
    return (!!memberId && !!leaving) || misfitOf(book, booking) !== null;
  });
}

function nearestWith(
  book: Book,
  booking: Appointment,
  memberIds: string[],
  now: number,
): FreeTime[] {
  const { start } = spanOf(booking);
  const wanted = { start, minutes: minutesLong(booking), exceptId: booking.id };
  return memberIds
    .flatMap((memberId) => nearestFree(book, { ...wanted, memberId }, now, 1))
    .sort((a, b) => Math.abs(a.start - start) - Math.abs(b.start - start))
    .slice(0, 1);
}

/**
 * Where the booking could go: each other barber who is free then, or else the
 * nearest time with one of them; then the nearest time with its own barber.
 */
export function homesFor(
  book: Book,
  booking: Appointment,
  now: number,
  barberLeaving: boolean,
): Destination[] {
  const span = spanOf(booking);
  const others = bookableBarbers(book).filter(
    ({ id }) => id !== booking.memberId,
  );
  const free = others
    .filter((member) => !slotProblem(diaryOf(book, member, span), span))
    .map(({ id }) => ({ memberId: id, start: span.start }));
  const otherIds = others.map(({ id }) => id);
  return [
    ...(free.length ? free : nearestWith(book, booking, otherIds, now)),
    ...nearestWith(book, booking, barberLeaving ? [] : [booking.memberId], now),
  ];
}
