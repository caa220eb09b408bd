/** Moving a booking, wherever on screen that is asked for. */
import { nearestTimes, type FreeTime } from '@barbershop/rules/free-times';
import type { Appointment } from '@barbershop/rules/records';
import { DAY, iso } from '@barbershop/rules/time';
import { diaryOf, type Book } from '@barbershop/sync/book';
import type { Change } from '@barbershop/sync/change';

export interface Destination {
  memberId: string;
  start: number;
}

/** Barber and start travel together, since the client's text names both. */
export const moveChange = (
  booking: Pick<Appointment, 'id'>,
  to: Destination,
  overrideHours = false,
): Change => ({
  table: 'appointments',
  id: booking.id,
  patch: {
    memberId: to.memberId,
    start: iso(to.start),
    ...(overrideHours && { overrideHours }),
  },
});

const REACH = 14 * DAY;

/** That barber's free times nearest to the wanted one, closest first and none in the past. */
export function nearestFree(
  book: Book,
  wanted: Destination & { minutes: number; exceptId?: string },
  now: number,
  count = 4,
): FreeTime[] {
  const member = book.members.get(wanted.memberId);
  if (!member?.active) return [];
  const range = {
    start: Math.max(now, wanted.start - REACH),
    end: Math.max(now, wanted.start) + REACH,
  };
  const diary = diaryOf(book, member, {
    start: range.start - DAY,
    end: range.end + 2 * DAY,
  });
  return nearestTimes(diary, { ...wanted, range }, wanted.start, count);
}
