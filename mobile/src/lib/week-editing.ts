/** What the hours editor does to a week. */
import { formatClock, formatDay } from '@barbershop/rules/dates';
import type { HourCycle, OpenPeriod, Weekday } from '@barbershop/rules/records';
import { addDays, clockFrom, minutesOf } from '@barbershop/rules/time';

export const WEEK: Weekday[] = ['1', '2', '3', '4', '5', '6', '0'];

const A_SUNDAY = '2023-01-01';
const DAY_MINUTES = 24 * 60;
const LUNCH = 13 * 60;

export const weekdayName = (weekday: Weekday, pattern = 'EEEE'): string =>
  formatDay(addDays(A_SUNDAY, Number(weekday)), pattern);

export const periodText = (
  { open, close }: OpenPeriod,
  cycle: HourCycle,
): string => `${formatClock(open, cycle)}–${formatClock(close, cycle)}`;

const lengthOf = ({ open, close }: OpenPeriod): number =>
  minutesOf(close) - minutesOf(open) + (close <= open ? DAY_MINUTES : 0);

/** Cuts a break into the longest period: lunch where it fits, else its middle. Null if it is too short. */
export function withBreak(periods: OpenPeriod[]): OpenPeriod[] | null {
  const length = Math.max(0, ...periods.map(lengthOf));
  const longest = periods.find((period) => lengthOf(period) === length);
  if (!longest || length < 60) return null;
  const open = minutesOf(longest.open);
  const pause = length >= 5 * 60 ? 60 : 15;
  const coversLunch = open < LUNCH && LUNCH + pause < open + length;
  const start = coversLunch ? LUNCH : open + Math.floor(length / 30) * 15;
  // A period that opened after midnight would belong to the start of this day.
  const resume = Math.min(start + pause, DAY_MINUTES - 60);
  if (resume - pause <= open) return null;
  return periods.flatMap((period) =>
    period === longest
      ? [
          { open: period.open, close: clockFrom(resume - pause) },
          { open: clockFrom(resume), close: period.close },
        ]
      : period,
  );
}
