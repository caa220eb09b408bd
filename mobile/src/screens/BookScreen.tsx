import { isFinal } from '@barbershop/rules/status';
import { type ReactElement, useDeferredValue } from 'react';
import {
  behindGate,
  type FormProps,
} from '@/src/components/booking/behindGate';
import { ClientSection } from '@/src/components/booking/ClientSection';
import { FormScreen } from '@/src/components/booking/FormScreen';
import { NotesField } from '@/src/components/booking/NotesField';
import { RepeatSection } from '@/src/components/booking/RepeatSection';
import { SeriesDates } from '@/src/components/booking/SeriesDates';
import { ServicesSection } from '@/src/components/booking/ServicesSection';
import { SlotTaken } from '@/src/components/booking/SlotTaken';
import { WhenSection } from '@/src/components/booking/WhenSection';
import { Banner } from '@/src/components/common/Banner';
import { useBookingForm } from '@/src/hooks/booking/useBookingForm';
import { t } from '@/src/i18n';

function BookForm({ route }: FormProps): ReactElement {
  const form = useBookingForm(route);
  const edited = form.book.appointments.get(route.params.edit ?? '');
  // Below a list of clients the rest is out of sight, and can follow a frame later.
  const settled = useDeferredValue(true, form.values.clientId !== null);
  return (
    <FormScreen form={form}>
      {edited && isFinal(edited.status) ? (
        <Banner wrap text={t('booking.notesFinal')} />
      ) : (
        <>
          <ClientSection form={form} />
          <ServicesSection form={form} />
          <SlotTaken form={form} />
          {settled && <WhenSection form={form} />}
        </>
      )}
      {settled && (
        <>
          {!edited && <RepeatSection form={form} />}
          <SeriesDates form={form} />
          <NotesField form={form} />
        </>
      )}
    </FormScreen>
  );
}

export const BookScreen = behindGate('/book', BookForm);
