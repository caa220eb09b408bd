import { negate } from '@barbershop/rules/money';
import type { Amount, Day, Payment } from '@barbershop/rules/records';
import { daySpan, iso } from '@barbershop/rules/time';
import type { Book } from '@barbershop/sync/book';
import { t } from '@/src/i18n';
import { clientName, compareText } from '@/src/lib/lookups';

/** The payments of one of the shop's days, voided ones too, latest first. */
export function paymentsOn(
  payments: Book['payments'],
  day: Day,
  zone: string,
): Payment[] {
  const { start, end } = daySpan(day, zone);
  const [from, to] = [iso(start), iso(end)];
  const found: Payment[] = [];
  for (const payment of payments.values()) {
    if (payment.paidAt >= from && payment.paidAt < to) found.push(payment);
  }
  return found.sort((a, b) => compareText(b.paidAt, a.paidAt));
}

export const itemNames = (payment: Payment): string =>
  payment.items.map((item) => item.name).join(' + ');

/** The items, then the discount and the tip if there were any. */
export const paidLines = ({
  items,
  discount,
  tip,
}: Payment): { name: string; price: Amount }[] => [
  ...items,
  ...[
    { name: t('finance.discount'), price: negate(discount) },
    { name: t('finance.tip'), price: tip },
  ].filter(({ price }) => Number(price) !== 0),
];

export const payerName = (book: Book, { clientId }: Payment): string =>
  clientId ? clientName(book, clientId) : t('finance.walkIn');
