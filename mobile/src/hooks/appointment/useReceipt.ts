import type { Appointment, Payment, Rating } from '@barbershop/rules/records';
import { spanOf } from '@barbershop/rules/time';
import { useBook } from '@/src/hooks/useBook';
import { useServerRead } from '@/src/hooks/useServerRead';
import { paymentByAppointment } from '@/src/lib/lookups';
import { recall } from '@/src/services/server-reads';

interface Receipt {
  payment: Payment | undefined;
  rating: Rating | undefined;
  /** It is from before the cache, and the server cannot be reached. */
  outOfReach: boolean;
}

export function useReceipt(booking: Appointment): Receipt {
  const { id, status, statusChangedAt } = booking;
  const payment = useBook((book) =>
    paymentByAppointment(book.payments).get(id),
  );
  const rating = useBook((book) => book.ratings.get(id));
  const coveredFrom = useBook((book) => book.coveredFrom);
  const charged = Date.parse(statusChangedAt);
  const older = Math.min(spanOf(booking).start, charged) < coveredFrom;
  const { isError } = useServerRead({
    queryKey: ['receipt', id],
    queryFn: () =>
      Promise.all([
        recall('payments', { appointmentId: id }),
        recall('ratings', { appointmentId: id }),
      ]),
    enabled: older && status === 'completed',
  });
  return { payment, rating, outOfReach: isError && !payment };
}
