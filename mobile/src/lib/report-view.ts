/** Words and geometry for a report. */
import { formatDay } from '@barbershop/rules/dates';
import type { Amount, Day, Shop } from '@barbershop/rules/records';
import type { Period, Report } from '@barbershop/rules/reports';
import { addDays } from '@barbershop/rules/time';
import { formatFor } from '@/src/lib/format';

/** `first` is the period's first day. */
export function periodTitle(period: Period, first: Day): string {
  if (period === 'day') return formatDay(first, 'EEE d MMM yyyy');
  if (period === 'month') return formatDay(first, 'MMMM yyyy');
  if (period === 'year') return first.slice(0, 4);
  const last = addDays(first, 6);
  const oneMonth = first.slice(0, 7) === last.slice(0, 7);
  return `${formatDay(first, oneMonth ? 'd' : 'd MMM')} – ${formatDay(last, 'd MMM yyyy')}`;
}

export interface Bar {
  /** In full: "March", "Tue 9 Feb", "10:00". */
  name: string;
  /** Under the bar; empty where labels would collide. */
  tick: string;
  earnings: Amount;
}

const PATTERNS = {
  week: { name: 'EEEE d MMM', tick: 'EEE', every: 1 },
  month: { name: 'EEEE d MMM', tick: 'd', every: 7 },
  year: { name: 'MMMM', tick: 'MMMMM', every: 1 },
} as const;

const DAYTIME = { first: 8, last: 19 };
const HOUR_TICKS = 4;

/** The daytime hours, and as much of the night as took money. */
function hourBars(bars: Report['bars'], shop: Shop): Bar[] {
  const paid = bars.flatMap((bar, index) =>
    Number(bar.earnings) ? index : [],
  );
  const shown = bars.slice(
    Math.min(DAYTIME.first, ...paid),
    Math.max(DAYTIME.last, ...paid) + 1,
  );
  const every = Math.ceil(shown.length / HOUR_TICKS);
  return shown.map(({ start, earnings }, index) => {
    const name = formatFor(shop).time(start);
    const tick = index % every ? '' : name.replace(':00 ', ' ');
    return { name, tick, earnings };
  });
}

export function chartBars(
  period: Period,
  bars: Report['bars'],
  shop: Shop,
): Bar[] {
  if (period === 'day') return hourBars(bars, shop);
  const { date } = formatFor(shop);
  const { name, tick, every } = PATTERNS[period];
  return bars.map(({ start, earnings }, index) => ({
    name: date(start, name),
    tick: index % every ? '' : date(start, tick),
    earnings,
  }));
}

const ROUND_TOPS = [1, 2, 3, 4, 5, 6, 8, 10];

/** The round number at the top of the axis, whose half is round too. */
export function axisTop(highest: number): number {
  if (highest <= 2) return 2;
  const unit = 10 ** Math.floor(Math.log10(highest));
  return unit * (ROUND_TOPS.find((step) => step * unit >= highest) ?? 10);
}

/** `1500` reads 1.5k. Phones lack Intl's compact notation. */
export function axisLabel(value: number): string {
  if (value >= 1e9) return `${value / 1e9}B`;
  if (value >= 1e6) return `${value / 1e6}M`;
  return value >= 1e3 ? `${value / 1e3}k` : String(value);
}
