/** Time off as a form holds it and as a list words it, on the shop's clock. */
import type { Day } from '@barbershop/rules/records';
import {
  HOUR,
  addDays,
  clockOf,
  dayOf,
  dayStart,
  daysBetween,
  instantFrom,
  type Span,
} from '@barbershop/rules/time';
import { t } from '@/src/i18n';
import type { Format } from '@/src/lib/format';

export interface Period {
  /** Whole days, `untilDay` included. The clock times are then ignored. */
  allDay: boolean;
  fromDay: Day;
  fromTime: string;
  untilDay: Day;
  untilTime: string;
}

export function spanOfPeriod(period: Period, zone: string): Span {
  const { allDay, fromDay, fromTime, untilDay, untilTime } = period;
  return allDay
    ? {
        start: dayStart(fromDay, zone),
        end: dayStart(addDays(untilDay, 1), zone),
      }
    : {
        start: instantFrom(fromDay, fromTime, zone),
        end: instantFrom(untilDay, untilTime, zone),
      };
}

export const timedPeriod = ({ start, end }: Span, zone: string): Period => ({
  allDay: false,
  fromDay: dayOf(start, zone),
  fromTime: clockOf(start, zone),
  untilDay: dayOf(end, zone),
  untilTime: clockOf(end, zone),
});

/** The times wait for "All day" to be switched off. */
export const wholeDays = (fromDay: Day, untilDay: Day): Period => ({
  allDay: true,
  fromDay,
  fromTime: '12:00',
  untilDay,
  untilTime: '13:00',
});

const startsADay = (at: number, zone: string): boolean =>
  dayStart(dayOf(at, zone), zone) === at;

export const periodOf = (span: Span, zone: string): Period =>
  startsADay(span.start, zone) && startsADay(span.end, zone)
    ? wholeDays(dayOf(span.start, zone), dayOf(span.end - 1, zone))
    : timedPeriod(span, zone);

/** A new start carries the end along, so that the length stays. */
export function startingAt(
  period: Period,
  start: Partial<Pick<Period, 'fromDay' | 'fromTime'>>,
  zone: string,
): Period {
  const next = { ...period, ...start };
  const days = daysBetween(period.fromDay, period.untilDay);
  if (!start.fromTime)
    return { ...next, untilDay: addDays(next.fromDay, Math.max(days, 0)) };
  const before = spanOfPeriod(period, zone);
  // Over several days, the time of coming back has nothing to do with leaving.
  const length = before.end - before.start;
  if (length <= 0 || (days > 0 && length > 12 * HOUR)) return next;
  const at = spanOfPeriod(next, zone).start;
  return timedPeriod({ start: at, end: at + length }, zone);
}

export function spanInWords(span: Span, zone: string, format: Format): string {
  const { start, end } = span;
  const [first, last] = [format.date(start), format.date(end - 1)];
  const oneDay = dayOf(start, zone) === dayOf(end - 1, zone);
  if (periodOf(span, zone).allDay) {
    return oneDay
      ? t('absences.allDay', { date: first })
      : t('absences.range', { from: first, until: last });
  }
  const from = `${first}, ${format.time(start)}`;
  if (!oneDay) {
    const until = `${format.date(end)}, ${format.time(end)}`;
    return t('absences.range', { from, until });
  }
  return startsADay(end, zone)
    ? t('absences.restOfDay', { date: first, time: format.time(start) })
    : `${first}, ${format.times(span)}`;
}

/** Time off that ends at midnight does not take in the day that starts then. */
export const withAllDay = (period: Period, allDay: boolean): Period =>
  allDay && period.untilTime === '00:00' && period.untilDay > period.fromDay
    ? wholeDays(period.fromDay, addDays(period.untilDay, -1))
    : { ...period, allDay };
