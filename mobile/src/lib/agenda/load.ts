import { holdsSlot } from '@barbershop/rules/availability';
import { workingSpans } from '@barbershop/rules/hours';
import type { Day } from '@barbershop/rules/records';
import { subtractSpans, totalLength } from '@barbershop/rules/spans';
import { isFinal } from '@barbershop/rules/status';
import { daySpan, iso, spanOf } from '@barbershop/rules/time';
import type { DaySource } from './plan';

export interface DayLoad {
  /** The share of working time that is booked, or null when nobody works. */
  fullness: number | null;
  bookings: number;
  /** Neither charged, cancelled nor marked as a no-show. */
  open: number;
}

export function loadOf(source: DaySource, day: Day): DayLoad {
  const { shop, onlyId } = source;
  const whole = daySpan(day, shop.timeZone);
  const [from, to] = [iso(whole.start), iso(whole.end)];
  const shopHours = workingSpans(shop, null, whole);
  const shown = (id: string): boolean => !onlyId || id === onlyId;
  let [offered, left] = [0, 0];
  for (const member of source.barbers.filter(({ id }) => shown(id))) {
    const working = subtractSpans(
      member.workingHours ? workingSpans(shop, member, whole) : shopHours,
      source.absences
        .filter(({ memberId }) => (memberId ?? member.id) === member.id)
        .map(spanOf),
    );
    const booked = source.bookings.filter(
      (booking) => booking.memberId === member.id && holdsSlot(booking),
    );
    offered += totalLength(working);
    left += totalLength(subtractSpans(working, booked.map(spanOf)));
  }
  const starting = source.bookings.filter(
    ({ memberId, start, status }) =>
      shown(memberId) && start >= from && start < to && status !== 'cancelled',
  );
  return {
    fullness: offered ? 1 - left / offered : null,
    bookings: starting.length,
    open: starting.filter(({ status }) => !isFinal(status)).length,
  };
}
