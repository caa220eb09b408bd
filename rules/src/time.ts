/**
 * The shop's clock. Dates are strings and instants are epoch milliseconds, so
 * the device's own zone never enters a result.
 */
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import type { Day, Instant, Weekday } from './records';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** From `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

export const iso = (at: number): Instant => new Date(at).toISOString();

export const spanOf = (row: { start: Instant; end: Instant }): Span => ({
  start: Date.parse(row.start),
  end: Date.parse(row.end),
});

/** Touching spans do not overlap. */
export const overlaps = (a: Span, b: Span): boolean =>
  a.start < b.end && b.start < a.end;

/** The offset pattern is the one date-fns-tz output that no device zone skews. */
function lookUpOffset(at: number, zone: string): number {
  const text = formatInTimeZone(at, zone, 'xxx');
  return (text.startsWith('-') ? -1 : 1) * minutesOf(text.slice(1)) * MINUTE;
}

interface DayOffsets {
  before: number;
  after: number;
  changeAt: number;
}

function lookUpDay(utcDay: number, zone: string): DayOffsets {
  let low = utcDay * DAY;
  let high = low + DAY;
  const before = lookUpOffset(low, zone);
  const after = lookUpOffset(high, zone);
  while (before !== after && high - low > MINUTE) {
    const middle = low + Math.floor((high - low) / 2 / MINUTE) * MINUTE;
    if (lookUpOffset(middle, zone) === before) low = middle;
    else high = middle;
  }
  return { before, after, changeAt: high };
}

// Asking Intl is slow on phones, so each day is asked about once.
const REMEMBERED_DAYS = 4000;
const knownOffsets = new Map<string, Map<number, DayOffsets>>();

function offsetsAround(at: number, zone: string): DayOffsets {
  let days = knownOffsets.get(zone);
  if (!days || days.size > REMEMBERED_DAYS) {
    days = new Map();
    knownOffsets.set(zone, days);
  }
  const utcDay = Math.floor(at / DAY);
  let offsets = days.get(utcDay);
  if (!offsets) {
    offsets = lookUpDay(utcDay, zone);
    days.set(utcDay, offsets);
  }
  return offsets;
}

function offsetAt(at: number, zone: string): number {
  const { before, after, changeAt } = offsetsAround(at, zone);
  return at < changeAt ? before : after;
}

const wallOf = (at: number, zone: string): number => at + offsetAt(at, zone);

// Writing a date is slow too, and a screen names the same few again and again.
const knownDates = new Map<number, Day>();

function utcDateOf(at: number): Day {
  const utcDay = Math.floor(at / DAY);
  let date = knownDates.get(utcDay);
  if (!date) {
    if (knownDates.size > REMEMBERED_DAYS) knownDates.clear();
    knownDates.set(utcDay, (date = iso(at).slice(0, 10)));
  }
  return date;
}

export const dayOf = (at: number, zone: string): Day =>
  utcDateOf(wallOf(at, zone));

/** The shop's wall time, `HH:mm`. */
export const clockOf = (at: number, zone: string): string =>
  clockFrom(Math.floor(wallOf(at, zone) / MINUTE));

export const minutesOf = (clock: string): number =>
  Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3, 5));

const MINUTES_A_DAY = DAY / MINUTE;
const twoDigits = (count: number): string => String(count).padStart(2, '0');

/** Minutes past a midnight as `HH:mm`. */
export function clockFrom(minutes: number): string {
  const past = Math.floor(
    minutes - Math.floor(minutes / MINUTES_A_DAY) * MINUTES_A_DAY,
  );
  return `${twoDigits(Math.floor(past / 60))}:${twoDigits(past % 60)}`;
}

function firstShowing(wall: number, zone: string): number | null {
  for (const near of [wall - DAY, wall + DAY]) {
    const at = wall - offsetAt(near, zone);
    if (wallOf(at, zone) === wall) return at;
  }
  return null;
}

/**
 * When the shop's clock shows this time: the first of a repeated time, and
 * null for one that a clock change skips.
 */
export const instantOf = (
  day: Day,
  clock: string,
  zone: string,
): number | null =>
  firstShowing(Date.parse(day) + minutesOf(clock) * MINUTE, zone);

/** A wall time names only whole minutes, and not the second pass of a repeated hour. */
export const canBePicked = (at: number, zone: string): boolean =>
  at % MINUTE === 0 && firstShowing(wallOf(at, zone), zone) === at;

/** Like `instantOf`, but a skipped time gives the moment of the clock change. */
export function instantFrom(day: Day, clock: string, zone: string): number {
  const exact = instantOf(day, clock, zone);
  if (exact !== null) return exact;
  const wall = Date.parse(day) + minutesOf(clock) * MINUTE;
  const earliest = wall - offsetAt(wall + DAY, zone);
  const { before, after, changeAt } = offsetsAround(earliest, zone);
  return before === after ? offsetsAround(changeAt, zone).changeAt : changeAt;
}

export const dayStart = (day: Day, zone: string): number =>
  instantFrom(day, '00:00', zone);

/** A day of the shop: 23 or 25 hours when the clocks change. */
export const daySpan = (day: Day, zone: string): Span => ({
  start: dayStart(day, zone),
  end: dayStart(addDays(day, 1), zone),
});

export const addDays = (day: Day, count: number): Day =>
  utcDateOf(Date.parse(day) + count * DAY);

export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / DAY;

export const weekdayOf = (day: Day): Weekday =>
  String(new Date(day).getUTCDay()) as Weekday;

export function isTimeZone(zone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: zone });
    return /^[A-Za-z]/.test(zone);
  } catch {
    return false;
  }
}
