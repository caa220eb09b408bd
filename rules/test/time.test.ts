import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatClock, formatDay, mondayOf } from '../src/dates';
import { workingSpans } from '../src/hours';
import {
  HOUR,
  MINUTE,
  addDays,
  clockOf,
  dayOf,
  daySpan,
  dayStart,
  instantOf,
  isTimeZone,
  iso,
} from '../src/time';
import { ZONES, ms, shop } from './support';

test.each([
  ['2027-11-09 10:00', 'America/New_York', '2027-11-09T15:00:00.000Z'],
  ['2027-03-14 13:00', 'America/New_York', '2027-03-14T17:00:00.000Z'],
  ['2027-06-08 09:00', 'Europe/Berlin', '2027-06-08T07:00:00.000Z'],
  ['2026-10-25 02:30', 'Europe/Berlin', '2026-10-25T00:30:00.000Z'],
  ['2026-03-08 02:30', 'Europe/London', '2026-03-08T02:30:00.000Z'],
])('%s in %s is %s', (wall, zone, instant) => {
  expect(iso(ms(wall, zone))).toBe(instant);
  expect(clockOf(Date.parse(instant), zone)).toBe(wall.slice(11));
});

test('a skipped time cannot be picked, and a skipped midnight starts the day late', () => {
  expect(instantOf('2027-03-14', '02:30', 'America/New_York')).toBeNull();
  expect(iso(dayStart('2026-09-06', 'America/Santiago'))).toBe(
    '2026-09-06T04:00:00.000Z',
  );
  expect(iso(dayStart('2026-04-24', 'Africa/Cairo'))).toBe(
    '2026-04-23T22:00:00.000Z',
  );
});

test('the wall clock agrees with Intl, and each instant lies in its own day', () => {
  const minutes = fc.integer({
    min: Date.UTC(2026, 0) / MINUTE,
    max: Date.UTC(2029, 0) / MINUTE,
  });
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), minutes, (timeZone, minute) => {
      const now = minute * MINUTE;
      const day = dayOf(now, timeZone);
      const expected = new Date(now)
        .toLocaleString('sv-SE', { timeZone })
        .slice(0, 16);
      expect(`${day} ${clockOf(now, timeZone)}`).toBe(expected);
      const { start, end } = daySpan(day, timeZone);
      expect(start <= now && now < end).toBe(true);
    }),
  );
});

test.each(ZONES)(
  'every day of a year in %s begins where the last one ends',
  (zone) => {
    for (let day = '2027-01-01'; day < '2028'; day = addDays(day, 1)) {
      const start = dayStart(day, zone);
      expect([dayOf(start - 1, zone), dayOf(start, zone)]).toEqual([
        addDays(day, -1),
        day,
      ]);
    }
  },
);

test('hours join when they touch and may close on the next day', () => {
  const openingHours = {
    5: [
      { open: '18:00', close: '22:00' },
      { open: '22:00', close: '02:00' },
    ],
  };
  const range = { start: ms('2027-02-12 00:00'), end: ms('2027-02-14 00:00') };
  const [night, ...others] = workingSpans(
    { ...shop, openingHours },
    null,
    range,
  );
  expect([night.start, night.end - night.start, others]).toEqual([
    ms('2027-02-12 18:00'),
    8 * HOUR,
    [],
  ]);
});

test('dates and clocks read the same on every device', () => {
  expect(formatDay('2027-03-14')).toBe('Sun 14 Mar');
  expect(mondayOf('2027-03-14')).toBe('2027-03-08');
  expect(
    ['00:05', '12:00', '13:30'].map((clock) => formatClock(clock, 'h12')),
  ).toEqual(['12:05 AM', '12:00 PM', '1:30 PM']);
  expect(
    ['Asia/Kolkata', 'UTC', 'Mars/Base', '+02:00'].map(isTimeZone),
  ).toEqual([true, true, false, false]);
});
