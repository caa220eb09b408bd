import { z } from 'zod';
import { LIMITS } from '../limits';
import { METHODS } from '../records';
import { amount, id, instant, name, note, wholeNumber } from './fields';

export const ratingFields = z.object({
  stars: wholeNumber({ min: 1, max: 5 }, 'stars'),
  note: note.optional(),
});

export const newPayment = z.object({
  id: id.optional(),
  appointmentId: id.nullish(),
  clientId: id.nullish(),
  memberId: id,
  items: z
    .array(z.object({ serviceId: id.nullish(), name, price: amount }))
    .min(1, 'Add at least one service')
    .max(
      LIMITS.itemsPerPayment,
      `A payment has at most ${LIMITS.itemsPerPayment} items`,
    ),
  discount: amount.optional(),
  tip: amount.optional(),
  method: z.enum(METHODS, 'Choose how it was paid'),
  paidAt: instant.optional(),
  rating: ratingFields.nullish(),
});
export type NewPayment = z.output<typeof newPayment>;

export const paymentPatch = z.object({
  voided: z.literal(true, 'A payment can only be voided'),
});
export type PaymentPatch = z.output<typeof paymentPatch>;
