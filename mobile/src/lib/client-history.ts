import type { Appointment, Payment, Rating } from '@barbershop/rules/records';
import type { Book } from '@barbershop/sync/book';
import { compareText, paymentByAppointment } from '@/src/lib/lookups';

export interface Visit {
  booking: Appointment;
  payment: Payment | undefined;
  rating: Rating | undefined;
}

/** A booking, or a payment with no booking that this member can see. */
export type HistoryEntry = { id: string; at: string } & (
  { visit: Visit } | { sale: Payment }
);

/** Latest first, so upcoming bookings lead. */
export function historyOf(
  book: Pick<Book, 'appointments' | 'payments' | 'ratings'>,
  clientId: string,
): HistoryEntry[] {
  const paid = paymentByAppointment(book.payments);
  const entries: HistoryEntry[] = [];
  for (const booking of book.appointments.values()) {
    if (booking.clientId !== clientId) continue;
    const { id, start: at } = booking;
    const visit = {
      booking,
      payment: paid.get(id),
      rating: book.ratings.get(id),
    };
    entries.push({ id, at, visit });
  }
  for (const sale of book.payments.values()) {
    if (
      sale.clientId === clientId &&
      !book.appointments.has(sale.appointmentId ?? '')
    ) {
      entries.push({ id: sale.id, at: sale.paidAt, sale });
    }
  }
  return entries.sort((a, b) => compareText(b.at, a.at));
}
