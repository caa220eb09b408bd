/** Bookings that a change to the team, the hours or a client has left stranded. */
import { slotProblem } from '@barbershop/rules/availability';
import type { Appointment, Member } from '@barbershop/rules/records';
import { isAwaited } from '@barbershop/rules/status';
import { iso, overlaps, spanOf } from '@barbershop/rules/time';
import { diaryOf, rowsWithin, type Book } from '@barbershop/sync/book';
import { bookableBarbers, byStart } from '@/src/lib/lookups';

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

function isAffected(
  book: Book,
  booking: Appointment,
  { absenceId, clientId, memberId, leaving }: AffectedFilter,
): boolean {
  if (clientId) return booking.clientId === clientId;
  if (absenceId) {
    const absence = book.absences.get(absenceId);
    return (
      !!absence &&
      (absence.memberId ?? booking.memberId) === booking.memberId &&
      overlaps(spanOf(absence), spanOf(booking))
    );
  }
  if (memberId && booking.memberId !== memberId) return false;
  return (!!memberId && !!leaving) || misfitOf(book, booking) !== null;
}

/** Soonest first; only those whose client has yet to come. */
export function affectedBookings(
  book: Book,
  now: number,
  filter: AffectedFilter = {},
): Appointment[] {
  const from = iso(now);
  return [...book.appointments.values()]
    .filter(
      (booking) =>
        booking.end > from &&
        isAwaited(booking.status) &&
        isAffected(book, booking, filter),
    )
    .sort(byStart);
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
