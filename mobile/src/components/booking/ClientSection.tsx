import type { ReactElement } from 'react';
import type { BookingForm } from '@/src/hooks/booking/useBookingForm';
import { livingClient } from '@/src/lib/booking/opening';
import { nameAndPhone } from '@/src/lib/booking/suggestions';
import { newId } from '@/src/services/device';
import { ChosenClient } from './ChosenClient';
import { ClientPicker } from './ClientPicker';
import { FormPart } from './FormPart';
import { NewClientFields } from './NewClientFields';

export function ClientSection({ form }: { form: BookingForm }): ReactElement {
  const { book, values, opening } = form;
  // A booking may keep a client who has been deleted since; a new one may not take them.
  const client =
    opening.mode === 'new'
      ? livingClient(book, values.clientId)
      : book.clients.get(values.clientId ?? '');
  const startOver = (): void => form.set({ clientId: null, newClient: false });
  const add = (typed: string): void =>
    form.set({ clientId: newId(), newClient: true, ...nameAndPhone(typed) });
  return (
    <FormPart name="client" fault={form.fault}>
      {values.newClient ? (
        <NewClientFields form={form} onCancel={startOver} />
      ) : client ? (
        <ChosenClient form={form} client={client} onChange={startOver} />
      ) : (
        <ClientPicker
          slot={values}
          error={form.errors.clientId?.message}
          onChoose={form.chooseClient}
          onAdd={add}
        />
      )}
    </FormPart>
  );
}
