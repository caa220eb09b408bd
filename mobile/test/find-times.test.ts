import { freeTimes } from '@barbershop/rules/free-times';
import { DEFAULT_HOURS } from '@barbershop/rules/hours';
import {
  MINUTE,
  addDays,
  daySpan,
  dayStart,
  iso,
} from '@barbershop/rules/time';
import fc from 'fast-check';
import { freeDays } from '@/src/lib/booking/find-times';

const DAYS = 16;
const barbers = ['marco', 'dee'].map((id) => ({
  id,
  active: true,
  bookable: true,
  workingHours: null,
}));

const inFives = (least, most) =>
  fc.integer({ min: least / 5, max: most / 5 }).map((n) => 5 * n);
const spans = (longest, maxLength) =>
  fc.array(
    fc.record({
      memberId: fc.constantFrom('marco', 'dee'),
      after: inFives(0, DAYS * 1440),
      minutes: inFives(5, longest),
    }),
    { maxLength, size: 'max' },
  );

// Each search runs over a clock change.
test.each([
  ['America/New_York', '2027-03-08'],
  ['America/Santiago', '2027-03-28'],
])(
  'in %s, weeks read at once give the times of days read one by one',
  (timeZone, first) => {
    const origin = dayStart(first, timeZone);
    const shop = { timeZone, openingHours: DEFAULT_HOURS };
    const rowsOf = (list) =>
      list.map(({ memberId, after, minutes }, n) => ({
        id: `${n}`,
        memberId,
        serviceIds: [],
        status: 'booked',
        conflict: false,
        start: iso(origin + after * MINUTE),
        end: iso(origin + (after + minutes) * MINUTE),
      }));
    const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

    fc.assert(
      fc.property(
        spans(240, 80).map(rowsOf),
        spans(4 * 1440, 4).map(rowsOf),
        inFives(15, 120),
        inFives(0, 2880),
        (appointments, absences, minutes, wait) => {
          const notBefore = origin + wait * MINUTE;
          const expected = Array.from({ length: DAYS }, (_, n) => {
            const day = addDays(first, n);
            const wish = { minutes, range: daySpan(day, timeZone) };
            const starts = barbers
              .flatMap((member) =>
                freeTimes({ shop, member, appointments, absences }, wish),
              )
              .map(({ start }) => start)
              .filter((start) => start >= notBefore);
            return [day, [...new Set(starts)].sort((a, b) => a - b)];
          }).filter(([, starts]) => starts.length);

          const book = {
            shop,
            services: new Map(),
            appointments: byId(appointments),
            absences: byId(absences),
          };
          const search = { barbers, minutes, notBefore, part: 'any' };
          expect(
            freeDays(book, first, search, expected.length).map(
              ({ day, times }) => [day, times.map(({ start }) => start)],
            ),
          ).toEqual(expected);
        },
      ),
      { seed: 7, numRuns: 20 },
    );
  },
);
