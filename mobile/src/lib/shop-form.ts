import { newShop } from '@barbershop/rules/schemas/shops';
import { z } from 'zod';
import { typedNumber } from '@/src/lib/typed-number';

const { shape } = newShop;

/** One form creates a shop and edits it; only creating shows the owner's two fields. */
export const shopForm = newShop
  .pick({
    name: true,
    timeZone: true,
    currency: true,
    country: true,
    openingHours: true,
    displayName: true,
    bookable: true,
  })
  .extend({
    hourCycle: z.enum(['h12', 'h23']),
    reminderLeadHours: typedNumber(shape.reminderLeadHours.unwrap()),
  });

export type ShopValues = z.input<typeof shopForm>;
export type ParsedShop = z.output<typeof shopForm>;
