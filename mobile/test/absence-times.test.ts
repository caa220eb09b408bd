import { HOUR, instantOf } from '@barbershop/rules/time';
import {
  periodOf,
  spanInWords,
  spanOfPeriod,
  startingAt,
  wholeDays,
  withAllDay,
} from '@/src/lib/absence-times';
import { formatFor } from '@/src/lib/format';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
}));

const ZONE = 'America/New_York';
const format = formatFor({ timeZone: ZONE, hourCycle: 'h23', currency: 'USD' });
const ms = (wall) => instantOf(`2027-${wall.slice(0, 5)}`, wall.slice(6), ZONE);
const span = (from, until) => ({ start: ms(from), end: ms(until) });

test.each([
  ['02-09 13:00', '02-09 13:10', 'Tue 9 Feb, 13:00–13:10'],
  ['02-09 11:20', '02-10 00:00', 'Tue 9 Feb, from 11:20'],
  ['02-09 00:00', '02-10 00:00', 'Tue 9 Feb, all day'],
  ['03-08 00:00', '03-22 00:00', 'Mon 8 Mar – Sun 21 Mar'],
  ['08-02 13:00', '08-05 12:00', 'Mon 2 Aug, 13:00 – Thu 5 Aug, 12:00'],
])(
  '%s to %s reads "%s", and comes out of the form unchanged',
  (from, until, words) => {
    const away = span(from, until);
    expect(spanInWords(away, ZONE, format)).toBe(words);
    expect(spanOfPeriod(periodOf(away, ZONE), ZONE)).toEqual(away);
  },
);

test.each([
  [ZONE, '2027-03-14', 23],
  [ZONE, '2027-11-07', 25],
  ['America/Santiago', '2026-09-06', 23],
])('in %s all of %s is %d hours', (zone, day, hours) => {
  const away = spanOfPeriod(wholeDays(day, day), zone);
  expect(away.end - away.start).toBe(hours * HOUR);
  expect(periodOf(away, zone)).toEqual(wholeDays(day, day));
});

test('a new start keeps the length, past midnight too', () => {
  const lunch = periodOf(span('02-09 13:00', '02-09 13:45'), ZONE);
  const moved = (start) => spanOfPeriod(startingAt(lunch, start, ZONE), ZONE);
  expect(moved({ fromDay: '2027-03-15' })).toEqual(
    span('03-15 13:00', '03-15 13:45'),
  );
  expect(moved({ fromTime: '23:30' })).toEqual(
    span('02-09 23:30', '02-10 00:15'),
  );
});

test('the rest of a day becomes that one whole day', () => {
  const sick = periodOf(span('02-09 11:20', '02-10 00:00'), ZONE);
  expect(spanOfPeriod(withAllDay(sick, true), ZONE)).toEqual(
    span('02-09 00:00', '02-10 00:00'),
  );
});
