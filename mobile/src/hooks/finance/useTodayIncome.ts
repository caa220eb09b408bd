import { earningsOf } from '@barbershop/rules/payments';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { useToday } from '@/src/hooks/useNow';
import { paymentsOn } from '@/src/lib/takings';

/** Today's income in words, pending payments included. A barber's is their own. */
export function useTodayIncome(): string {
  const payments = useBook((book) => book.payments);
  const { timeZone, currency } = useBook((book) => book.shop);
  const today = useToday();
  const format = useFormat();
  return format.money(
    earningsOf(paymentsOn(payments, today, timeZone), currency),
  );
}
