import { periodText, withBreak } from '@/src/lib/week-editing';

const afterBreak = (...periods) =>
  withBreak(
    periods.map((text) => ({ open: text.slice(0, 5), close: text.slice(6) })),
  )
    ?.map((period) => periodText(period, 'h23'))
    .join(' ');

test.each([
  [['09:00–19:00'], '09:00–13:00 14:00–19:00'],
  [['09:00–13:00', '14:00–19:00'], '09:00–13:00 14:00–16:30 17:30–19:00'],
  [['09:00–11:00'], '09:00–10:00 10:15–11:00'],
  [['14:00–24:00'], '14:00–19:00 20:00–24:00'],
  // The second part must open before midnight to stay on this weekday.
  [['20:00–04:00'], '20:00–22:00 23:00–04:00'],
  [['23:00–04:00'], undefined],
  [['09:00–09:30'], undefined],
  [[], undefined],
])('a break in %j gives %s', (periods, expected) => {
  expect(afterBreak(...periods)).toBe(expected);
});
