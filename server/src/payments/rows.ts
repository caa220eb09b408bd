import { fromMinor, toMinor } from '@barbershop/rules/money';
import type { Payment, PaymentItem } from '@barbershop/rules/records';
import { iso } from '@barbershop/rules/time';
import { flag, type PaymentRow, type SoldItemRow } from '../db/tables';
import { type Priced, rowsOf, type Stamp } from '../records/rows';

export const paymentRows = rowsOf('payments');

/** The `service_id` of a sold item that is not one of the shop's services. */
export const NO_SERVICE = '';

export const toPayment = (row: PaymentRow, { currency }: Priced): Payment => ({
  id: row.id,
  shopId: row.shop_id,
  appointmentId: row.appointment_id,
  clientId: row.client_id,
  memberId: row.member_id,
  items: JSON.parse(row.items) as PaymentItem[],
  discount: fromMinor(row.discount, currency),
  tip: fromMinor(row.tip, currency),
  total: fromMinor(row.total, currency),
  method: row.method,
  paidAt: iso(row.paid_at),
  voided: row.voided === 1,
  updatedAt: iso(row.updated_at),
});

export const toPaymentRow = (
  payment: Payment,
  { currency }: Priced,
  { rev }: Stamp,
): PaymentRow => ({
  shop_id: payment.shopId,
  id: payment.id,
  rev,
  appointment_id: payment.appointmentId,
  client_id: payment.clientId,
  member_id: payment.memberId,
  items: JSON.stringify(payment.items),
  discount: toMinor(payment.discount, currency),
  tip: toMinor(payment.tip, currency),
  total: toMinor(payment.total, currency),
  method: payment.method,
  paid_at: Date.parse(payment.paidAt),
  voided: flag(payment.voided),
  updated_at: Date.parse(payment.updatedAt),
});

export const soldItemsOf = (
  payment: Payment,
  { currency }: Priced,
): SoldItemRow[] =>
  (payment.voided ? [] : payment.items).map((item, position) => ({
    shop_id: payment.shopId,
    service_id: item.serviceId ?? NO_SERVICE,
    paid_at: Date.parse(payment.paidAt),
    payment_id: payment.id,
    position,
    member_id: payment.memberId,
    name: item.name,
    price: toMinor(item.price, currency),
  }));
