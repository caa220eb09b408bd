import type { ReactElement } from 'react';
import { FormField } from '@/src/components/common/FormField';
import type { BookingForm } from '@/src/hooks/booking/useBookingForm';
import { t } from '@/src/i18n';
import { FormPart } from './FormPart';

export function NotesField({ form }: { form: BookingForm }): ReactElement {
  return (
    <FormPart name="notes" fault={form.fault}>
      <FormField
        multiline
        control={form.control}
        name="notes"
        label={t('booking.notes')}
      />
    </FormPart>
  );
}
