/** Find a time: free starts by day, across barbers. */
import { freeTimesByPart, type FreeTime } from '@barbershop/rules/free-times';
import { LIMITS } from '@barbershop/rules/limits';
import type { Day, Member } from '@barbershop/rules/records';
import {
  DAY,
  MINUTE,
  addDays,
  daySpan,
  dayStart,
  instantFrom,
  type Span,
} from '@barbershop/rules/time';
import { rowsWithin, type Book } from '@barbershop/sync/book';
import { bookingsWithin } from '@/src/lib/agenda/bookings';
import { popularServices } from './suggestions';

export const DAY_PARTS = ['any', 'morning', 'afternoon', 'evening'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

export interface TimeSearch {
  /** Where several are free at once, the earlier in this list gets the booking. */
  barbers: Member[];
  minutes: number;
  part: DayPart;
  notBefore: number;
  exceptId?: string;
}

export interface FreeDay {
  day: Day;
  /** In time order, each start once. */
  times: FreeTime[];
}

function partOf(day: Day, part: DayPart, zone: string): Span {
  const { start, end } = daySpan(day, zone);
  const noon = instantFrom(day, '12:00', zone);
  const five = instantFrom(day, '17:00', zone);
  return {
    any: { start, end },
    morning: { start, end: noon },
    afternoon: { start: noon, end: five },
    evening: { start: five, end },
  }[part];
}

/** The days with room among the seven from `first`. The book is read once for them all. */
function* freeWeek(
  book: Book,
  first: Day,
  search: TimeSearch,
): Generator<FreeDay> {
  const zone = book.shop.timeZone;
  const range = {
    start: dayStart(first, zone),
    end: dayStart(addDays(first, 7), zone),
  };
  // A gap is worth keeping if the shop's most booked service fits in it.
  const usableMinutes = popularServices(book)[0]?.durationMin;
  const around = { start: range.start - DAY, end: range.end + DAY };
  const nearby = {
    shop: book.shop,
    absences: rowsWithin(book.absences, around),
    appointments: bookingsWithin(book.appointments, around),
  };
  const barbers = search.barbers.map((member) =>
    freeTimesByPart({ ...nearby, member }, { ...search, range, usableMinutes }),
  );
  for (let n = 0; n < 7; n++) {
    const day = addDays(first, n);
    const { start, end } = partOf(day, search.part, zone);
    const part = { start: Math.max(start, search.notBefore), end };
    const byStart = new Map<number, FreeTime>();
    for (const time of barbers.flatMap((timesIn) => timesIn(part))) {
      const rival = byStart.get(time.start);
      if (!rival || (time.tidy && !rival.tidy)) byStart.set(time.start, time);
    }
    const times = [...byStart.values()].sort((a, b) => a.start - b.start);
    if (times.length) yield { day, times };
  }
}

/** The first `count` days with room. Weeks beyond them cost nothing. */
export function freeDays(
  book: Book,
  from: Day,
  search: TimeSearch,
  count: number,
): FreeDay[] {
  const days: FreeDay[] = [];
  for (let week = 0; week < LIMITS.searchWeeks; week++) {
    for (const day of freeWeek(book, addDays(from, 7 * week), search)) {
      if (days.push(day) === count) return days;
    }
  }
  return days;
}

/** A few to read out, from across the day. One that leaves an unusable gap is a last resort. */
export function shortlist(times: FreeTime[], count: number): FreeTime[] {
  const tidy = times.filter((time) => time.tidy);
  const pool = tidy.length ? tidy : times;
  const step = Math.max(1, pool.length / count);
  const picks = Array.from({ length: count }, (_, n) => Math.floor(n * step));
  return picks.flatMap((index) => pool[index] ?? []);
}

/** The first `count` that are half an hour apart: 10:30 and 10:45 are hardly a choice. */
export function wellApart(times: FreeTime[], count: number): FreeTime[] {
  const kept: FreeTime[] = [];
  for (const time of times) {
    const apart = kept.every(
      ({ start }) => Math.abs(start - time.start) >= 30 * MINUTE,
    );
    if (apart && kept.length < count) kept.push(time);
  }
  return kept;
}
