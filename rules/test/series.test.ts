import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  clash,
  followMove,
  followingVisits,
  inSafeOrder,
  seriesStarts,
} from '../src/series';
import {
  DAY,
  HOUR,
  addDays,
  clockOf,
  dayOf,
  instantOf,
  iso,
} from '../src/time';
import { ZONES, at, ms, shop } from './support';

const zone = shop.timeZone;

describe('the dates of a standing appointment', () => {
  test('17:30 in London stays 17:30 when the clocks go back', () => {
    const first = ms('2027-10-07 17:30', 'Europe/London');
    const rhythm = { everyWeeks: 2, visits: 3 };
    expect(seriesStarts(first, rhythm, 'Europe/London').map(iso)).toEqual([
      '2027-10-07T16:30:00.000Z',
      '2027-10-21T16:30:00.000Z',
      '2027-11-04T17:30:00.000Z',
    ]);
  });

  test('a time that the clocks skip bends that visit only', () => {
    const rhythm = { everyWeeks: 1, visits: 3 };
    const starts = seriesStarts(ms('2027-03-07 02:30'), rhythm, zone);
    expect(starts.map((start) => clockOf(start, zone))).toEqual([
      '02:30',
      '03:00',
      '02:30',
    ]);
  });

  test('every visit keeps the weekday and the wall time, in any zone', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...ZONES),
        fc.integer({ min: 0, max: 365 * 96 }),
        fc.integer({ min: 1, max: 8 }),
        fc.integer({ min: 2, max: 26 }),
        (where, quarters, everyWeeks, visits) => {
          const first = Date.UTC(2027, 0) + (quarters * HOUR) / 4;
          const clock = clockOf(first, where);
          const starts = seriesStarts(first, { everyWeeks, visits }, where);
          expect(starts).toHaveLength(visits);
          expect(starts[0]).toBe(first);
          starts.forEach((start, index) => {
            const day = addDays(dayOf(first, where), index * everyWeeks * 7);
            expect(dayOf(start, where)).toBe(day);
            if (instantOf(day, clock, where) !== null)
              expect(clockOf(start, where)).toBe(clock);
          });
        },
      ),
    );
  });
});

describe('moving a visit and the following', () => {
  const visit = (day, status = 'booked', seriesId = 's') => ({
    seriesId,
    status,
    start: at(`${day} 17:00`),
  });

  test('takes the later visits of that series that are still to happen', () => {
    const all = [
      visit('2027-05-28', 'confirmed'),
      visit('2027-04-02'),
      visit('2027-04-16'),
      visit('2027-04-30', 'cancelled'),
      visit('2027-05-14'),
      visit('2027-05-21', 'booked', 'another'),
    ];
    expect(followingVisits(all, all[2])).toEqual([all[4], all[0]]);
  });

  test('single bookings follow nothing', () => {
    const all = ['2027-04-02', '2027-04-09'].map((day) =>
      visit(day, 'booked', null),
    );
    expect(followingVisits(all, all[0])).toEqual([]);
  });

  test('a visit once moved by a day rejoins the rhythm, across a clock change', () => {
    const move = { from: ms('2027-03-05 17:00'), to: ms('2027-03-04 10:00') };
    for (const later of ['2027-03-19 17:00', '2027-03-20 09:00'])
      expect(followMove(ms(later), move, zone)).toBe(ms('2027-03-18 10:00'));
  });

  test('no move lands on a visit that has yet to leave', () => {
    const place = (start) => ({ memberId: 'marco', start, end: start + HOUR });
    fc.assert(
      fc.property(
        fc.uniqueArray(fc.integer({ min: 0, max: 30 }), { maxLength: 26 }),
        fc.integer({ min: -4, max: 4 }),
        (weeks, shift) => {
          const moves = weeks.map((week) => ({
            from: place(week * 7 * DAY),
            ...place((week + shift) * 7 * DAY),
          }));
          const ordered = inSafeOrder(moves);
          expect(new Set(ordered)).toEqual(new Set(moves));
          ordered.forEach((move, index) => {
            const waiting = ordered.slice(index + 1);
            expect(waiting.filter(({ from }) => clash(from, move))).toEqual([]);
          });
        },
      ),
    );
  });
});
