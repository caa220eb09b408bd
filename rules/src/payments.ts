/** Charging: the payment, and what it does to its appointment. */
import { maySee } from './access';
import { withStatus } from './appointments';
import { compareAmounts, negate, parseAmount, sumAmounts } from './money';
import type { Appointment, Payment, Rating } from './records';
import { Refusal, againstRule, notFound } from './refusal';
import type { Scene } from './scene';
import type { NewPayment } from './schemas/payments';
import { STATUS_WORDS } from './status';
import { iso } from './time';

export type Bill = Pick<Payment, 'items' | 'discount' | 'tip' | 'total'>;

/** Reads the amounts as typed and adds them up. A blank discount or tip is 0. */
export function addUp(
  input: Pick<NewPayment, 'items' | 'discount' | 'tip'>,
  currency: string,
): Bill {
  const items = input.items.map(({ serviceId, name, price }, index) => ({
    serviceId: serviceId ?? null,
    name,
    price: parseAmount(price, currency, `items.${index}.price`),
  }));
  const discount = parseAmount(
    input.discount?.trim() || '0',
    currency,
    'discount',
  );
  const tip = parseAmount(input.tip?.trim() || '0', currency, 'tip');
  const sum = sumAmounts(
    items.map((item) => item.price),
    currency,
  );
  if (compareAmounts(discount, sum) > 0) {
    throw againstRule(
      'discount',
      `The discount cannot be more than ${sum}`,
      'discount',
    );
  }
  return {
    items,
    discount,
    tip,
    total: sumAmounts([sum, negate(discount), tip], currency),
  };
}

/** What this shop holds under the charge's `appointmentId`, seen by the actor or not. */
export interface Charged {
  appointment: Appointment | undefined;
  /** It has a payment that is not voided. */
  paid: boolean;
}

export interface Charge {
  payment: Payment;
  /** The appointment as completed, if the charge changes it. */
  appointment: Appointment | null;
  /** Replaces the appointment's rating, if it has one. */
  rating: Rating | null;
}

/** Someone at the screen can still put these right; a late charge is money already taken. */
function assertChargeable(
  input: NewPayment,
  booking: Appointment | undefined,
  scene: Scene,
): void {
  if (input.clientId && !scene.client(input.clientId)) throw notFound('Client');
  if (!input.appointmentId) {
    if (input.rating)
      throw againstRule('rating', 'A walk-in sale cannot be rated');
    return;
  }
  if (!booking || !maySee(scene.actor, booking)) throw notFound('Appointment');
  if (booking.status === 'cancelled' || booking.status === 'no_show') {
    throw againstRule(
      'final',
      `This appointment was ${STATUS_WORDS[booking.status]}`,
    );
  }
}

export function createCharge(
  input: NewPayment & { id: string },
  { appointment: booking, paid }: Charged,
  scene: Scene,
): Charge {
  const { memberId, rating } = input;
  if (!scene.member(memberId) || !maySee(scene.actor, { memberId })) {
    throw notFound('Barber');
  }
  const bill = addUp(input, scene.shop.currency);
  if (!scene.late) assertChargeable(input, booking, scene);
  if (booking && paid) {
    throw new Refusal(409, 'already_paid', 'This appointment is already paid');
  }
  const named =
    input.clientId && scene.client(input.clientId) ? input.clientId : null;
  const common = { shopId: scene.shop.id, memberId, updatedAt: iso(scene.at) };
  const served =
    booking?.status === 'cancelled' || booking?.status === 'no_show'
      ? undefined
      : booking;
  return {
    payment: {
      id: input.id,
      ...common,
      appointmentId: booking?.id ?? null,
      clientId: scene.late
        ? (named ?? booking?.clientId ?? null)
        : (booking?.clientId ?? named),
      ...bill,
      method: input.method,
      paidAt: input.paidAt ?? iso(scene.at),
      voided: false,
    },
    appointment:
      served && served.status !== 'completed'
        ? withStatus(served, 'completed', scene)
        : null,
    rating:
      served && rating
        ? {
            id: served.id,
            ...common,
            appointmentId: served.id,
            clientId: served.clientId,
            stars: rating.stars,
            note: rating.note ?? '',
          }
        : null,
  };
}

/** Only payments that are not voided count. */
export const earningsOf = (payments: Payment[], currency: string): string =>
  sumAmounts(
    payments
      .filter((payment) => !payment.voided)
      .map((payment) => payment.total),
    currency,
  );
