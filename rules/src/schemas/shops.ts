import { z } from 'zod';
import { LIMITS } from '../limits';
import { PLACEHOLDERS, unknownPlaceholders } from '../messages';
import { isCurrency } from '../money';
import { isCountry } from '../phone';
import { isTimeZone } from '../time';
import { id, name, text, weeklyHours, wholeNumber } from './fields';

export const template = text(LIMITS.templateLength)
  .min(1, 'Enter the text')
  .refine((typed) => unknownPlaceholders(typed).length === 0, {
    error: ({ input }) =>
      `${unknownPlaceholders(String(input))[0]} is not a placeholder. Use ${PLACEHOLDERS.map((known) => `{${known}}`).join(', ')}`,
  });

const code = z.string().trim().toUpperCase();

const shopFields = z.object({
  name,
  timeZone: z
    .string('Choose a time zone')
    .trim()
    .max(64)
    .refine(isTimeZone, 'Choose a time zone from the list'),
  currency: code.refine(isCurrency, 'Choose a currency, such as USD'),
  openingHours: weeklyHours,
  reminderLeadHours: wholeNumber(LIMITS.leadHours, 'hours').optional(),
  country: code.refine(isCountry, 'Choose a country from the list').nullish(),
  hourCycle: z
    .union(
      [
        z.enum(['h12', 'h23']),
        z
          .literal([12, 24, '12', '24', 'h24'])
          .transform((hours) => (Number(hours) === 12 ? 'h12' : 'h23')),
      ],
      'Choose h12 or h23',
    )
    .optional(),
  confirmTemplate: template.optional(),
  reminderTemplate: template.optional(),
  cancelTemplate: template.optional(),
});

export const newShop = shopFields.extend({
  id: id.optional(),
  displayName: name.optional(),
  /** False if the owner does not cut hair. */
  bookable: z.boolean().optional(),
});
export type NewShop = z.output<typeof newShop>;

export const shopPatch = shopFields.partial();
export type ShopPatch = z.output<typeof shopPatch>;

export const memberPatch = z
  .object({
    displayName: name,
    colour: z.string().regex(/^#[0-9a-f]{6}$/i, 'Give a colour as #rrggbb'),
    bookable: z.boolean(),
    workingHours: weeklyHours.nullable(),
  })
  .partial();
export type MemberPatch = z.output<typeof memberPatch>;

export const inviteRedemption = z.object({
  code: z
    .string('Enter the code')
    .max(64, 'Code not valid')
    .overwrite((typed) => typed.replace(/[^a-z0-9]/gi, '').toUpperCase()),
  displayName: name,
});
export type InviteRedemption = z.output<typeof inviteRedemption>;
