/** Bookings that a change to the team, the hours or a client has left stranded. */
import { minutesLong } from '@barbershop/rules/appointments';
import { slotProblem } from '@barbershop/rules/availability';
import type { FreeTime } from '@barbershop/rules/free-times';
import type { Appointment, Member } from '@barbershop/rules/records';
import { isAwaited } from '@barbershop/rules/status';
import { iso, spanOf, type Span } from '@barbershop/rules/time';
import { diaryOf, rowsWithin, type Book } from '@barbershop/sync/book';
import { bookableBarbers, byStart } from '@/src/lib/lookups';
import { nearestFree } from '@/src/lib/moves';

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

/** The other barbers who could take the booking as it stands. */
export function barbersFreeFor(book: Book, booking: Appointment): Member[] {
  const span = spanOf(booking);
  return bookableBarbers(book).filter(
    (member) =>
      member.id !== booking.memberId &&
      !slotProblem(diaryOf(book, member, span), span),
  );
}

/** The nearest free time with its own barber; if they are going, with any other. */
export function nearestHome(
  book: Book,
  booking: Appointment,
  now: number,
  barberGoes: boolean,
): FreeTime | undefined {
  const { start } = spanOf(booking);
  const wanted = { start, minutes: minutesLong(booking), exceptId: booking.id };
  const barbers = barberGoes
    ? bookableBarbers(book)
        .map(({ id }) => id)
        .filter((id) => id !== booking.memberId)
    : [booking.memberId];
  return barbers
    .flatMap((memberId) => nearestFree(book, { ...wanted, memberId }, now, 1))
    .sort((a, b) => Math.abs(a.start - start) - Math.abs(b.start - start))[0];
}
