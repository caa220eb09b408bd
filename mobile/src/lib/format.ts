import { formatDay, formatTime } from '@barbershop/rules/dates';
import { decimalsOf } from '@barbershop/rules/money';
import type { Amount, Day, Instant, Shop } from '@barbershop/rules/records';
import { dayOf } from '@barbershop/rules/time';
import { getLocales } from 'expo-localization';
import { memoizeOn } from '@/src/lib/memoize';

type Moment = Instant | number;

/** Times and amounts as the shop reads them, wherever the phone is. */
export interface Format {
  money(amount: Amount): string;
  time(at: Moment): string;
  /** `10:00–10:30` */
  times(span: { start: Moment; end: Moment }): string;
  dayOf(at: Moment): Day;
  /** `Tue 9 Feb`, or by a date-fns pattern. */
  date(at: Moment, pattern?: string): string;
}

const msOf = (at: Moment): number =>
  typeof at === 'number' ? at : Date.parse(at);

export const formatFor = memoizeOn((shop: Shop): Format => {
  const decimals = decimalsOf(shop.currency);
  const money = new Intl.NumberFormat(getLocales()[0].languageTag, {
    style: 'currency',
    currency: shop.currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
  const time = (at: Moment): string => formatTime(msOf(at), shop);
  const day = (at: Moment): Day => dayOf(msOf(at), shop.timeZone);
  return {
    money: (amount) => money.format(Number(amount)),
    time,
    times({ start, end }) {
      const [from, to] = [time(start), time(end)];
      const sameHalf =
        shop.hourCycle === 'h12' && from.slice(-2) === to.slice(-2);
      return `${sameHalf ? from.slice(0, -3) : from}–${to}`;
    },
    dayOf: day,
    date: (at, pattern) => formatDay(day(at), pattern),
  };
});
