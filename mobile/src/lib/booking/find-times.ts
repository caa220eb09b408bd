/** Find a time: free starts by day, across barbers. */
import { freeTimes, type FreeTime } from '@barbershop/rules/free-times';
import { LIMITS } from '@barbershop/rules/limits';
import type { Day, Member } from '@barbershop/rules/records';
import {
  DAY,
  MINUTE,
  addDays,
  daySpan,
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

function timesOn(book: Book, day: Day, search: TimeSearch): FreeTime[] {
  const { start, end } = partOf(day, search.part, book.shop.timeZone);
  const range = { start: Math.max(start, search.notBefore), end };
  if (range.start >= end) return [];
  // A gap is worth keeping if the shop's most booked service fits in it.
  const usableMinutes = popularServices(book)[0]?.durationMin;
  const around = { start: start - DAY, end: end + DAY };
  const nearby = {
    shop: book.shop,
    absences: rowsWithin(book.absences, around),
    appointments: bookingsWithin(book.appointments, around),
  };
  const byStart = new Map<number, FreeTime>();
  for (const barber of search.barbers) {
    const diary = { ...nearby, member: barber };
    for (const time of freeTimes(diary, { ...search, range, usableMinutes })) {
      const rival = byStart.get(time.start);
      if (!rival || (time.tidy && !rival.tidy)) byStart.set(time.start, time);
    }
  }
  return [...byStart.values()].sort((a, b) => a.start - b.start);
}

/** The first `count` days with room. Days beyond them cost nothing. */
export function freeDays(
  book: Book,
  from: Day,
  search: TimeSearch,
  count: number,
): FreeDay[] {
  const days: FreeDay[] = [];
  for (let n = 0; n < LIMITS.searchWeeks * 7 && days.length < count; n++) {
    const day = addDays(from, n);
    const times = timesOn(book, day, search);
    if (times.length) days.push({ day, times });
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
