/** The stretch of time that a day's page draws. */
import { periodsOn, workingSpans } from '@barbershop/rules/hours';
import type { Day, Shop } from '@barbershop/rules/records';
import {
  DAY,
  HOUR,
  MINUTE,
  clockOf,
  daySpan,
  instantFrom,
  minutesOf,
  weekdayOf,
  type Span,
} from '@barbershop/rules/time';

type Hours = Pick<Shop, 'openingHours' | 'timeZone'>;

const MARGIN = 30 * MINUTE;

/** Hours and bookings can run past midnight, but never past this. */
export function reachOf(day: Day, zone: string): Span {
  const { start, end } = daySpan(day, zone);
  return { start, end: end + DAY };
}

/** The day's opening periods. A closed day borrows another's, to have a shape. */
export function usualPeriods(shop: Hours, day: Day): Span[] {
  const weekday = weekdayOf(day);
  const periods = [
    shop.openingHours[weekday],
    ...Object.values(shop.openingHours),
  ].find((list) => list?.length);
  if (periods) return periodsOn({ [weekday]: periods }, day, shop.timeZone);
  const at = (clock: string): number => instantFrom(day, clock, shop.timeZone);
  return [{ start: at('09:00'), end: at('19:00') }];
}

const pastTheHour = (at: number, zone: string): number =>
  (minutesOf(clockOf(at, zone)) % 60) * MINUTE;

/** Whole hours around the opening hours and `booked`, with a margin inside the day. */
export function windowOf(shop: Hours, day: Day, booked: Span[]): Span {
  const zone = shop.timeZone;
  const whole = daySpan(day, zone);
  const spans = [
    ...usualPeriods(shop, day),
    ...workingSpans(shop, null, whole),
    ...booked.filter((span) => span.start < whole.end),
  ];
  const first = Math.min(...spans.map((span) => span.start));
  const last = Math.max(...spans.map((span) => span.end));
  const lastHour = last + ((HOUR - pastTheHour(last, zone)) % HOUR);
  return {
    start: Math.max(whole.start, first - pastTheHour(first, zone) - MARGIN),
    end: Math.min(
      whole.end + DAY,
      lastHour + (lastHour < whole.end ? MARGIN : 0),
    ),
  };
}

/** Each full hour of the shop's clock, which a clock change skips or repeats. */
export function hoursIn(window: Span, zone: string): number[] {
  const hours: number[] = [];
  for (let at = window.start; at <= window.end; at += HOUR / 2) {
    if (pastTheHour(at, zone) === 0) hours.push(at);
  }
  return hours;
}
