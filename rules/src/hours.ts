import type { Day, Member, Shop, WeeklyHours } from './records';
import { intersectSpans, joinSpans } from './spans';
import { addDays, dayOf, instantFrom, weekdayOf, type Span } from './time';

const NINE_TO_SEVEN = [{ open: '09:00', close: '19:00' }];

export const DEFAULT_HOURS: WeeklyHours = {
  0: [],
  1: NINE_TO_SEVEN,
  2: NINE_TO_SEVEN,
  3: NINE_TO_SEVEN,
  4: NINE_TO_SEVEN,
  5: NINE_TO_SEVEN,
  6: NINE_TO_SEVEN,
};

/** The periods that open on `day`; one may close on the next. */
export const periodsOn = (hours: WeeklyHours, day: Day, zone: string): Span[] =>
  (hours[weekdayOf(day)] ?? []).map(({ open, close }) => ({
    start: instantFrom(day, open, zone),
    end: instantFrom(close <= open ? addDays(day, 1) : day, close, zone),
  }));

function openWithin(hours: WeeklyHours, range: Span, zone: string): Span[] {
  const periods: Span[] = [];
  const last = dayOf(range.end, zone);
  let day = addDays(dayOf(range.start, zone), -1);
  for (; day <= last; day = addDays(day, 1)) {
    periods.push(...periodsOn(hours, day, zone));
  }
  return joinSpans(periods);
}

/** The parts of `range` when the shop is open and the barber works. */
export function workingSpans(
  shop: Pick<Shop, 'openingHours' | 'timeZone'>,
  member: Pick<Member, 'workingHours'> | null,
  range: Span,
): Span[] {
  const zone = shop.timeZone;
  const open = intersectSpans(
    [range],
    openWithin(shop.openingHours, range, zone),
  );
  return member?.workingHours
    ? intersectSpans(open, openWithin(member.workingHours, range, zone))
    : open;
}
