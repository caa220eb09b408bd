/** The Charge form's values, and the payment that they become. */
import { addUp } from '@barbershop/rules/payments';
import type {
  Amount,
  Appointment,
  PaymentItem,
  Service,
} from '@barbershop/rules/records';
import { refusalOf, type Refusal } from '@barbershop/rules/refusal';
import { note } from '@barbershop/rules/schemas/fields';
import {
  newPayment,
  ratingFields,
  type NewPayment,
} from '@barbershop/rules/schemas/payments';
import { iso } from '@barbershop/rules/time';
import type { Book } from '@barbershop/sync/book';
import type { z } from 'zod';
import { bookableBarbers } from '@/src/lib/lookups';

export const chargeForm = newPayment
  .omit({ id: true, paidAt: true, rating: true })
  .extend({ stars: ratingFields.shape.stars.nullable(), note });
export type ChargeValues = z.output<typeof chargeForm>;

export type Amounts = Pick<ChargeValues, 'items' | 'discount' | 'tip'>;

/** A booking, or what is already known of a walk-in. */
export interface Sale {
  booking?: Appointment;
  memberId?: string;
  clientId?: string;
}

export const itemFor = ({ id, name, price }: Service): PaymentItem => ({
  serviceId: id,
  name,
  price,
});

function walkInBarber(book: Book, wanted: string | undefined): string {
  const ids = bookableBarbers(book).map(({ id }) => id);
  return (
    [wanted, book.me.id].find((id) => id && ids.includes(id)) ??
    ids[0] ??
    book.me.id
  );
}

/** A booking's services come at today's prices. */
export const startingValues = (
  book: Book,
  { booking, memberId, clientId }: Sale,
): ChargeValues => ({
  appointmentId: booking?.id ?? null,
  clientId: booking?.clientId ?? book.clients.get(clientId ?? '')?.id ?? null,
  memberId: booking?.memberId ?? walkInBarber(book, memberId),
  items: (booking?.serviceIds ?? [])
    .flatMap((id) => book.services.get(id) ?? [])
    .map(itemFor),
  discount: '',
  tip: '',
  method: 'cash',
  stars: null,
  note: '',
});

export type Running =
  { total: Amount; fault: null } | { total: null; fault: Refusal };

/** The total of what is typed so far, or the first thing wrong with it. */
export function runningTotal(amounts: Amounts, currency: string): Running {
  const fault = refusalOf(() => addUp(amounts, currency));
  return fault
    ? { total: null, fault }
    : { total: addUp(amounts, currency).total, fault };
}

export function paymentFrom(
  { stars, note: remark, ...values }: ChargeValues,
  currency: string,
  paidAt: number,
): NewPayment {
  const { items, discount, tip } = addUp(values, currency);
  return {
    ...values,
    items,
    discount,
    tip,
    paidAt: iso(paidAt),
    ...(stars !== null && { rating: { stars, note: remark } }),
  };
}
