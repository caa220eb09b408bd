import { z } from 'zod';
import { LIMITS } from '../limits';
import { amount, id, name, wholeNumber } from './fields';

const serviceFields = z.object({
  name,
  price: amount,
  durationMin: wholeNumber(LIMITS.durationMin, 'minutes'),
  archived: z.boolean().optional(),
});

export const newService = serviceFields.extend({ id: id.optional() });
export type NewService = z.output<typeof newService>;

export const servicePatch = serviceFields.partial();
export type ServicePatch = z.output<typeof servicePatch>;
