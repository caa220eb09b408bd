import { createCharge } from '@barbershop/rules/payments';
import type { Payment } from '@barbershop/rules/records';
import { notFound } from '@barbershop/rules/refusal';
import { type Scene, touched } from '@barbershop/rules/scene';
import {
  type NewPayment,
  newPayment,
  type PaymentPatch,
  paymentPatch,
} from '@barbershop/rules/schemas/payments';
import { findAppointment, saveChange } from '../appointments/save';
import { refreshFigures } from '../clients/figures';
import { saveRating } from '../ratings/commands';
import type { Commands } from '../records/commands';
import { sceneFor } from '../shops/scene';
import type { Session } from '../shops/session';
import { paymentRows, soldItemsOf, toPayment, toPaymentRow } from './rows';

/** The appointment's payment that is not voided. */
export async function findPaymentFor(
  { db, shop }: Session,
  appointmentId: string,
): Promise<Payment | undefined> {
  const row = await db
    .selectFrom('payments')
    .selectAll()
    .where('shop_id', '=', shop.id)
    .where('appointment_id', '=', appointmentId)
    .where('voided', '=', 0)
    .executeTakeFirst();
  return row && toPayment(row, shop);
}

export async function voidPayment(
  session: Session,
  payment: Payment,
): Promise<Payment> {
  if (payment.voided) return payment;
  const { db, shop } = session;
  const updatedAt = touched(payment, await sceneFor(session));
  const voided = { ...payment, voided: true, updatedAt };
  await paymentRows.save(db, toPaymentRow(voided, shop, session));
  const serviceIds = soldItemsOf(payment, shop).map((item) => item.service_id);
  await db
    .deleteFrom('sold_items')
    .where('shop_id', '=', shop.id)
    .where('service_id', 'in', serviceIds)
    .where('paid_at', '=', Date.parse(payment.paidAt))
    .where('payment_id', '=', payment.id)
    .execute();
  await refreshFigures(session, [payment.clientId]);
  return voided;
}

/** A late charge keeps an item whose service was never stored, by its name. */
const knownItems = (items: NewPayment['items'], scene: Scene) =>
  items.map((item) => {
    if (!item.serviceId || scene.service(item.serviceId)) return item;
    if (!scene.late) throw notFound('Service');
    return { ...item, serviceId: null };
  });

async function charge(
  session: Session,
  input: NewPayment & { id: string },
): Promise<Payment> {
  const { db, shop, at } = session;
  const scene = await sceneFor(session, {
    services: input.items.map((item) => item.serviceId),
    members: [input.memberId],
    clients: [input.clientId],
  });
  const booking = input.appointmentId
    ? await findAppointment(session, input.appointmentId)
    : undefined;
  const paid = booking && (await findPaymentFor(session, booking.record.id));
  const { payment, appointment, rating } = createCharge(
    { ...input, items: knownItems(input.items, scene) },
    { appointment: booking?.record, paid: paid !== undefined },
    scene,
  );

  await paymentRows.save(db, toPaymentRow(payment, shop, session));
  await db
    .insertInto('sold_items')
    .values(soldItemsOf(payment, shop))
    .execute();
  if (booking && appointment) {
    const status = Math.max(at, booking.times.status ?? 0);
    await saveChange(session, booking.record, {
      record: appointment,
      times: { ...booking.times, status },
    });
  }
  if (rating) await saveRating(session, rating);
  await refreshFigures(session, [payment.clientId, booking?.record.clientId]);
  return payment;
}

export const paymentCommands: Commands<Payment, NewPayment, PaymentPatch> = {
  table: 'payments',
  noun: 'Payment',
  async find(reader, id) {
    const row = await paymentRows.find(reader, id);
    return row && { record: toPayment(row, reader.shop), times: {} };
  },
  create: {
    schema: newPayment,
    run: async (session, input) => ({ record: await charge(session, input) }),
  },
  update: {
    schema: paymentPatch,
    run: async (session, current) => ({
      record: await voidPayment(session, current),
    }),
  },
};
