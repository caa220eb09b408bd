import { reportPeriod } from '@barbershop/rules/reports';
import { iso } from '@barbershop/rules/time';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { BarChart } from '@/src/components/reports/BarChart';
import { oneDecimal, percent } from '@/src/lib/figures';
import {
  axisLabel,
  axisTop,
  chartBars,
  periodTitle,
} from '@/src/lib/report-view';
import { useDevice } from '@/src/store/useDevice';

const shop = {
  timeZone: 'America/New_York',
  hourCycle: 'h23',
  currency: 'USD',
};

/** `earned` maps a bar's index to its amount. */
const barsFor = (period, day, earned) =>
  chartBars(
    period,
    reportPeriod(period, day, shop.timeZone).bars.map(({ start }, index) => ({
      start: iso(start),
      earnings: earned[index] ?? '0.00',
    })),
    shop,
  );

test('a day shows the daytime, and every hour that took money', () => {
  const names = (day, earned) =>
    barsFor('day', day, earned).map((bar) => bar.name);
  expect(names('2027-02-09', {})).toHaveLength(12);
  expect(names('2027-02-09', { 23: '5.00' }).at(-1)).toBe('23:00');
  expect(names('2027-03-14', { 1: '5.00' }).slice(0, 2)).toEqual([
    '01:00',
    '03:00',
  ]);
});

test('a week is titled across a month and a year', () => {
  expect(periodTitle('week', '2027-02-08')).toBe('8 – 14 Feb 2027');
  expect(periodTitle('week', '2026-12-28')).toBe('28 Dec – 3 Jan 2027');
});

test('the axis clears the highest bar with short, round labels', () => {
  for (let highest = 0.5; highest < 1e11; highest *= 1.37) {
    const top = axisTop(highest);
    expect(top).toBeGreaterThanOrEqual(highest);
    expect(top).toBeLessThanOrEqual(Math.max(2, 2 * highest));
    for (const level of [top, top / 2])
      expect(axisLabel(level).length).toBeLessThanOrEqual(4);
  }
});

test('rates and ratings round half up, and nothing is a dash', () => {
  expect([percent(2 / 3), percent(0), percent(null)]).toEqual([
    '66.7%',
    '0%',
    '–',
  ]);
  expect([5, 4.35, null].map(oneDecimal)).toEqual(['5.0', '4.4', '–']);
});

test('the chart names its best bar, then the one under the finger', () => {
  useDevice.setState({ book: { shop } });
  render(
    <BarChart
      bars={barsFor('year', '2027-02-09', { 0: '15.00', 2: '40.00' })}
    />,
  );
  expect(screen.getByText('Best: March · $40.00')).toBeOnTheScreen();

  const plot = screen.getByLabelText('Earnings chart');
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 240 } } });
  fireEvent(plot, 'responderGrant', { nativeEvent: { locationX: 19 } });
  expect(screen.getByText('January · $15.00')).toBeOnTheScreen();
  fireEvent(plot, 'responderMove', { nativeEvent: { locationX: 300 } });
  expect(screen.getByText('December · $0.00')).toBeOnTheScreen();
});
