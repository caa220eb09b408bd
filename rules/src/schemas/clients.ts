import { z } from 'zod';
import { LIMITS } from '../limits';
import { day, id, name, note } from './fields';

const clientFields = z.object({
  name,
  /** Read by `parsePhone`, which knows the shop's country. */
  phone: z.string().max(40, 'That phone number is too long').nullish(),
  birthday: day.nullish(),
  preferences: note.optional(),
  favouriteMemberId: id.nullish(),
  favouriteServiceIds: z.array(id).max(LIMITS.servicesPerBooking).optional(),
});

export const newClient = clientFields.extend({ id: id.optional() });
export type NewClient = z.output<typeof newClient>;

export const clientPatch = clientFields.partial();
export type ClientPatch = z.output<typeof clientPatch>;
