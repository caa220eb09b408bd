/** Fields that several request bodies share. Messages are for the user. */
import { z } from 'zod';
import { LIMITS } from '../limits';

export const id = z.guid('That is not an id').toLowerCase();

const inLivingYears = (text: string): boolean =>
  text >= '1900' && text < '2200';
const OUT_OF_YEARS = 'The year must be between 1900 and 2199';

export const instant = z.iso
  .datetime({
    offset: true,
    error: 'Give a date and time in ISO 8601',
    abort: true,
  })
  .refine(inLivingYears, OUT_OF_YEARS)
  .overwrite((text) =>
    Number.isNaN(Date.parse(text)) ? text : new Date(text).toISOString(),
  );

export const day = z.iso
  .date('Give a date as YYYY-MM-DD')
  .refine(inLivingYears, OUT_OF_YEARS);

/** Control characters and half emoji cannot be stored in every database. */
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff]/gu;

export const text = (max: number): z.ZodString =>
  z
    .string('Enter some text')
    .overwrite((typed) => typed.replace(UNSTORABLE, '').normalize('NFC').trim())
    .max(max, `Use at most ${max} characters`);

export const name = z
  .string('Enter a name')
  .overwrite((typed) => typed.replace(/\s+/g, ' '))
  .pipe(text(LIMITS.nameLength).min(1, 'Enter a name'));

export const note = text(LIMITS.noteLength);

/** Read by `parseAmount`, which knows the shop's currency. */
export const amount = z
  .string('Give the amount as text, such as "15.00"')
  .max(32, 'That amount is too large');

export const wholeNumber = (
  { min, max }: { min: number; max: number },
  unit: string,
): z.ZodNumber => {
  const message = `Enter ${min} to ${max} ${unit}`;
  return z.number(message).int(message).min(min, message).max(max, message);
};

const clock = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Give a time as HH:mm');

export const weeklyHours = z.partialRecord(
  z.enum(['0', '1', '2', '3', '4', '5', '6']),
  z
    .array(
      z.object({ open: clock, close: z.union([clock, z.literal('24:00')]) }),
    )
    .max(
      LIMITS.periodsPerDay,
      `A day has at most ${LIMITS.periodsPerDay} periods`,
    ),
);
