/** Which bookings call for a reminder, and when. */
import { reminderTime } from '@barbershop/rules/appointments';
import { LIMITS } from '@barbershop/rules/limits';
import type { Appointment, NotificationKind } from '@barbershop/rules/records';
import { SOON_LEAD, isAwaited } from '@barbershop/rules/status';
import { DAY, HOUR, iso } from '@barbershop/rules/time';
import type { Book } from '@barbershop/sync/book';
import { byStart } from '@/src/lib/lookups';

const YEAR = 366 * DAY;

export type ReminderBook = Pick<
  Book,
  'shop' | 'appointments' | 'clients' | 'members'
>;

/** The start leads, so that past ids sort first. A move makes a new id. */
export const alertId = (booking: Appointment, kind: NotificationKind): string =>
  `${booking.start}/${booking.id}/${booking.clientId}/${kind}`;

/** Worked out here, since a new lead time may still be in the outbox. */
export const alertTime = (
  book: Pick<Book, 'shop'>,
  booking: Appointment,
  kind: NotificationKind,
): number =>
  kind === 'soon'
    ? Date.parse(booking.start) - SOON_LEAD
    : Date.parse(
        booking.reminderSent
          ? booking.reminderAt
          : reminderTime(booking.start, book.shop),
      );

/** The bookings still to come that get reminders, in no order. */
export function remindable(
  book: ReminderBook,
  now: number,
  within = YEAR,
): Appointment[] {
  const [from, to] = [iso(now), iso(now + within)];
  const found: Appointment[] = [];
  for (const booking of book.appointments.values()) {
    if (
      booking.start > from &&
      booking.start <= to &&
      isAwaited(booking.status) &&
      !booking.conflict &&
      book.members.get(booking.memberId)?.active &&
      book.clients.get(booking.clientId)?.deletedAt === null
    ) {
      found.push(booking);
    }
  }
  return found;
}

/** Soonest first. The owner's book holds every barber's. */
export const remindersDue = (
  book: ReminderBook,
  now: number,
  done: readonly string[],
): Appointment[] =>
  remindable(book, now, LIMITS.leadHours.max * HOUR)
    .filter(
      (booking) =>
        (booking.reminderSent || alertTime(book, booking, 'reminder') <= now) &&
        !done.includes(alertId(booking, 'reminder')),
    )
    .sort(byStart);
