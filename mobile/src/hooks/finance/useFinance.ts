import { earningsOf } from '@barbershop/rules/payments';
import {
  METHODS,
  type Amount,
  type Day,
  type Member,
  type Method,
  type Payment,
} from '@barbershop/rules/records';
import type { Book } from '@barbershop/sync/book';
import { useState } from 'react';
import { useFocusedBook } from '@/src/hooks/useFocusedBook';
import { useToday } from '@/src/hooks/useNow';
import { bookableBarbers } from '@/src/lib/lookups';
import { paymentsOn } from '@/src/lib/takings';

export interface Finance {
  book: Book;
  today: Day;
  /** Those who work now, and anyone else who took money today. */
  barbers: Member[];
  /** The filter, which the totals follow too. */
  barber: Member | undefined;
  filterBy: (memberId: string | null) => void;
  payments: Payment[];
  total: Amount;
  count: number;
  byMethod: { method: Method; total: Amount }[];
}

export function useFinance(): Finance {
  const book = useFocusedBook();
  const today = useToday();
  const [memberId, filterBy] = useState<string | null>(null);
  const { timeZone, currency } = book.shop;

  const all = paymentsOn(book.payments, today, timeZone);
  const barbers = [
    ...new Set([
      ...bookableBarbers(book),
      ...all.flatMap((payment) => book.members.get(payment.memberId) ?? []),
    ]),
  ];
  const barber = barbers.find(({ id }) => id === memberId);
  const payments = barber
    ? all.filter((payment) => payment.memberId === barber.id)
    : all;

  return {
    book,
    today,
    barbers,
    barber,
    filterBy,
    payments,
    total: earningsOf(payments, currency),
    count: payments.filter((payment) => !payment.voided).length,
    byMethod: METHODS.map((method) => ({
      method,
      total: earningsOf(
        payments.filter((payment) => payment.method === method),
        currency,
      ),
    })),
  };
}
