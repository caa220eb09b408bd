import type { ReactElement } from 'react';
import {
  behindGate,
  type FormProps,
} from '@/src/components/booking/behindGate';
import { ClientSection } from '@/src/components/booking/ClientSection';
import { FormScreen } from '@/src/components/booking/FormScreen';
import { NextVisit } from '@/src/components/booking/NextVisit';
import { NotesField } from '@/src/components/booking/NotesField';
import { RepeatSection } from '@/src/components/booking/RepeatSection';
import { SeriesDates } from '@/src/components/booking/SeriesDates';
import { ServicesSection } from '@/src/components/booking/ServicesSection';
import { SlotTaken } from '@/src/components/booking/SlotTaken';
import { WhenSection } from '@/src/components/booking/WhenSection';
import { useBookingForm } from '@/src/hooks/booking/useBookingForm';

function BookAgainForm({ route }: FormProps): ReactElement {
  const form = useBookingForm(route);
  const visit = form.book.appointments.get(route.params.id ?? '');
  return (
    <FormScreen form={form}>
      <ClientSection form={form} />
      {visit && <NextVisit form={form} after={visit} />}
      <SlotTaken form={form} />
      <WhenSection form={form} />
      <ServicesSection form={form} />
      <RepeatSection form={form} />
      <SeriesDates form={form} />
      <NotesField form={form} />
    </FormScreen>
  );
}

export const BookAgainScreen = behindGate('/book-again', BookAgainForm);
