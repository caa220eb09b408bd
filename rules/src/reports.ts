/** Earnings reports. The phone tallies its cache; the server tallies in SQL. */
import { addMonths } from 'date-fns/addMonths';
import { dayFrom, localNoon, mondayOf } from './dates';
import { fromMinor, toMinor } from './money';
import type {
  Amount,
  Appointment,
  Day,
  Instant,
  Payment,
  Status,
} from './records';
import { HOUR, addDays, dayStart, daysBetween, iso, type Span } from './time';

export const PERIODS = ['day', 'week', 'month', 'year'] as const;
export type Period = (typeof PERIODS)[number];

const TOP_SERVICES = 5;

export interface Report {
  earnings: Amount;
  bars: { start: Instant; earnings: Amount }[];
  appointmentCount: number;
  noShowRate: number | null;
  topServices: {
    serviceId: string | null;
    name: string;
    count: number;
    earnings: Amount;
  }[];
  /** For the owner only. */
  byBarber?: {
    memberId: string;
    displayName: string;
    earnings: Amount;
    count: number;
  }[];
}

export function firstDayOf(period: Period, day: Day): Day {
  if (period === 'day') return day;
  if (period === 'week') return mondayOf(day);
  return period === 'month'
    ? `${day.slice(0, 7)}-01`
    : `${day.slice(0, 4)}-01-01`;
}

/** The first day of the period `count` periods from the one that holds `day`. */
export function shiftPeriod(period: Period, day: Day, count: number): Day {
  const first = firstDayOf(period, day);
  if (period === 'day') return addDays(first, count);
  if (period === 'week') return addDays(first, 7 * count);
  return dayFrom(
    addMonths(localNoon(first), period === 'month' ? count : 12 * count),
  );
}

export interface ReportPeriod extends Span {
  /** Hours of a day, days of a week or month, months of a year. */
  bars: Span[];
}

export function reportPeriod(
  period: Period,
  day: Day,
  zone: string,
): ReportPeriod {
  const first = firstDayOf(period, day);
  const next = shiftPeriod(period, day, 1);
  const start = dayStart(first, zone);
  const end = dayStart(next, zone);
  const starts =
    period === 'day'
      ? Array.from(
          { length: Math.ceil((end - start) / HOUR) },
          (_, hour) => start + hour * HOUR,
        )
      : Array.from(
          { length: period === 'year' ? 12 : daysBetween(first, next) },
          (_, index) =>
            dayStart(
              shiftPeriod(period === 'year' ? 'month' : 'day', first, index),
              zone,
            ),
        );
  return {
    start,
    end,
    bars: starts.map((at, index) => ({
      start: at,
      end: starts[index + 1] ?? end,
    })),
  };
}

/** Sums over one period, in minor units, of payments that are not voided. */
export interface Tally {
  /** One sum for each of the period's bars. */
  bars: number[];
  /** Appointments that start in the period. */
  statuses: Partial<Record<Status, number>>;
  /** Item prices by service, or by name for items without one. */
  services: {
    serviceId: string | null;
    name: string;
    count: number;
    minor: number;
  }[];
  /** `count` is the number of payments. */
  barbers: { memberId: string; count: number; minor: number }[];
}

export interface ReportSetting {
  currency: string;
  forOwner: boolean;
  serviceName(id: string): string | undefined;
  barberName(id: string): string;
}

const byText = (a: string, b: string): number => Number(a > b) - Number(a < b);

export function finishReport(
  period: ReportPeriod,
  tally: Tally,
  setting: ReportSetting,
): Report {
  const amount = (minor: number): Amount => fromMinor(minor, setting.currency);
  const {
    completed = 0,
    no_show = 0,
    booked = 0,
    confirmed = 0,
    checked_in = 0,
  } = tally.statuses;
  const report: Report = {
    earnings: amount(tally.bars.reduce((sum, minor) => sum + minor, 0)),
    bars: period.bars.map((bar, index) => ({
      start: iso(bar.start),
      earnings: amount(tally.bars[index] ?? 0),
    })),
    appointmentCount: completed + no_show + booked + confirmed + checked_in,
    noShowRate: completed + no_show ? no_show / (completed + no_show) : null,
    topServices: tally.services
      .map((row) => ({
        ...row,
        name: (row.serviceId && setting.serviceName(row.serviceId)) || row.name,
      }))
      .sort(
        (a, b) =>
          b.count - a.count || b.minor - a.minor || byText(a.name, b.name),
      )
      .slice(0, TOP_SERVICES)
      .map(({ minor, ...row }) => ({ ...row, earnings: amount(minor) })),
  };
  if (setting.forOwner) {
    report.byBarber = [...tally.barbers]
      .sort((a, b) => b.minor - a.minor || byText(a.memberId, b.memberId))
      .map(({ memberId, count, minor }) => ({
        memberId,
        displayName: setting.barberName(memberId),
        earnings: amount(minor),
        count,
      }));
  }
  return report;
}

/** The report from records at hand, which may reach beyond the period. */
export function buildReport(
  period: ReportPeriod,
  records: { payments: Iterable<Payment>; appointments: Iterable<Appointment> },
  setting: ReportSetting,
): Report {
  const [from, to] = [iso(period.start), iso(period.end)];
  const bars = period.bars.map(() => 0);
  const statuses: Tally['statuses'] = {};
  const services = new Map<string, Tally['services'][number]>();
  const barbers = new Map<string, Tally['barbers'][number]>();
  // A shop's amounts repeat, so each is converted once.
  const minors = new Map<Amount, number>();
  const minorOf = (amount: Amount): number => {
    const minor = minors.get(amount) ?? toMinor(amount, setting.currency);
    minors.set(amount, minor);
    return minor;
  };

  for (const { start, status } of records.appointments) {
    if (start >= from && start < to)
      statuses[status] = (statuses[status] ?? 0) + 1;
  }
  for (const { paidAt, voided, total, memberId, items } of records.payments) {
    if (voided || paidAt < from || paidAt >= to) continue;
    const at = Date.parse(paidAt);
    const bar = period.bars.findIndex(({ end }) => at < end);
    bars[bar] = (bars[bar] ?? 0) + minorOf(total);
    const { count = 0, minor = 0 } = barbers.get(memberId) ?? {};
    barbers.set(memberId, {
      memberId,
      count: count + 1,
      minor: minor + minorOf(total),
    });
    for (const { serviceId, name, price } of items) {
      const row = services.get(serviceId ?? name) ?? {
        serviceId,
        name,
        count: 0,
        minor: 0,
      };
      services.set(serviceId ?? name, {
        ...row,
        count: row.count + 1,
        minor: row.minor + minorOf(price),
      });
    }
  }
  return finishReport(
    period,
    {
      bars,
      statuses,
      services: [...services.values()],
      barbers: [...barbers.values()],
    },
    setting,
  );
}
