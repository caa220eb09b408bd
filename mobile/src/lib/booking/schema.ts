/** Checks what was typed with the server's own field rules. */
import { parsePhone } from '@barbershop/rules/phone';
import { refusalOf } from '@barbershop/rules/refusal';
import { newAppointment } from '@barbershop/rules/schemas/appointments';
import { name, note } from '@barbershop/rules/schemas/fields';
import type { Book } from '@barbershop/sync/book';
import type { FieldErrors, ResolverResult } from 'react-hook-form';
import { t } from '@/src/i18n';
import { livingClient } from './opening';
import type { BookingValues, Opening } from './values';

/** The values as they are saved, or a message for each field at fault. */
export function checkValues(
  book: Book,
  values: BookingValues,
  { mode, initial }: Opening,
): ResolverResult<BookingValues> {
  const errors: FieldErrors<BookingValues> = {};
  const fault = (field: keyof BookingValues, message?: string): void => {
    if (message) Object.assign(errors, { [field]: { type: 'rule', message } });
  };
  const clean = { ...values };

  if (values.newClient) {
    const typed = name.safeParse(values.name);
    clean.name = typed.data ?? '';
    fault('name', typed.error?.issues[0]?.message);
    const refusal = refusalOf(() => {
      clean.phone = parsePhone(values.phone, book.shop.country) ?? '';
    });
    fault('phone', refusal?.message);
  } else if (
    !livingClient(book, values.clientId) &&
    (mode === 'new' || values.clientId !== initial.clientId)
  ) {
    fault('clientId', t('booking.client.missing'));
  }
  const services = newAppointment.shape.serviceIds.safeParse(values.serviceIds);
  fault('serviceIds', services.error?.issues[0]?.message);
  const notes = note.safeParse(values.notes);
  clean.notes = notes.data ?? '';
  fault('notes', notes.error?.issues[0]?.message);

  return Object.keys(errors).length
    ? { values: {}, errors }
    : { values: clean, errors: {} };
}
