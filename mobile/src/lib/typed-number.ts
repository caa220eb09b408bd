import { z } from 'zod';

/** A number field holds text; anything but digits fails with the rule's own message. */
export const typedNumber = (rule: z.ZodNumber): z.ZodType<number, string> =>
  z
    .string()
    .transform((typed) => (/^\s*\d+\s*$/.test(typed) ? Number(typed) : NaN))
    .pipe(rule);
