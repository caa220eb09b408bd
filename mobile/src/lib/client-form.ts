/** The client form's values, and the fields that they become. */
import { parseBirthday, typedDate } from '@barbershop/rules/birthday';
import { formatPhone, parsePhone } from '@barbershop/rules/phone';
import type { Client, Day } from '@barbershop/rules/records';
import { refusalOf } from '@barbershop/rules/refusal';
import { newClient, type NewClient } from '@barbershop/rules/schemas/clients';
import type { Book } from '@barbershop/sync/book';
import { z } from 'zod';

export const clientForm = newClient
  .omit({ id: true })
  .required()
  .extend({
    birthday: z.object({
      day: z.string(),
      month: z.string(),
      year: z.string(),
    }),
  });
export type ClientValues = z.output<typeof clientForm>;

/** A search that found nobody starts the new client's name or number. */
export function clientValues(
  client: Client | undefined,
  country: string | null,
  searched = '',
): ClientValues {
  const isNumber = /^[\d\s()+.-]+$/.test(searched);
  return {
    name: client?.name ?? (isNumber ? '' : searched),
    phone: client?.phone
      ? formatPhone(client.phone, country)
      : isNumber
        ? searched
        : '',
    birthday: typedDate(client?.birthday ?? null),
    preferences: client?.preferences ?? '',
    favouriteMemberId: client?.favouriteMemberId ?? null,
    favouriteServiceIds: client?.favouriteServiceIds ?? [],
  };
}

export const clientFields = (
  values: ClientValues,
  country: string | null,
  today: Day,
): NewClient => ({
  ...values,
  phone: parsePhone(values.phone, country),
  birthday: parseBirthday(values.birthday, today),
});

/** The other clients who have the number being typed. */
export function sharingNumber(
  book: Pick<Book, 'clients' | 'shop'>,
  typed: string | null,
  exceptId: string,
): Client[] {
  const read = (): string | null => parsePhone(typed, book.shop.country);
  const phone = refusalOf(read) ? null : read();
  if (!phone) return [];
  return [...book.clients.values()].filter(
    (client) => client.phone === phone && client.id !== exceptId,
  );
}
