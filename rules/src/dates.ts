/** Calendar arithmetic and wording, on dates that are already the shop's. */
import { format } from 'date-fns/format';
import { startOfWeek } from 'date-fns/startOfWeek';
import type { Day, HourCycle, Shop } from './records';
import { clockOf } from './time';

/** date-fns works on local dates; noon is safe from the device's clock changes. */
export const localNoon = (day: Day): Date =>
  new Date(
    Number(day.slice(0, 4)),
    Number(day.slice(5, 7)) - 1,
    Number(day.slice(8, 10)),
    12,
  );

export const dayFrom = (date: Date): Day => format(date, 'yyyy-MM-dd');

export const mondayOf = (day: Day): Day =>
  dayFrom(startOfWeek(localNoon(day), { weekStartsOn: 1 }));

/** `pattern` is date-fns's; the default reads "Tue 9 Feb". */
export const formatDay = (day: Day, pattern = 'EEE d MMM'): string =>
  format(localNoon(day), pattern);

/** Built from numbers: Intl adds a space that triples an SMS's cost. */
export function formatClock(clock: string, hourCycle: HourCycle): string {
  if (hourCycle === 'h23') return clock;
  const hour = Number(clock.slice(0, 2)) % 24;
  return `${hour % 12 || 12}${clock.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export const formatTime = (
  at: number,
  shop: Pick<Shop, 'timeZone' | 'hourCycle'>,
): string => formatClock(clockOf(at, shop.timeZone), shop.hourCycle);
