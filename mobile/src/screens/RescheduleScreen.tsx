import type { ReactElement } from 'react';
import {
  behindGate,
  type FormProps,
} from '@/src/components/booking/behindGate';
import { CurrentBooking } from '@/src/components/booking/CurrentBooking';
import { FormScreen } from '@/src/components/booking/FormScreen';
import { FreeThatDay } from '@/src/components/booking/FreeThatDay';
import { SeriesDates } from '@/src/components/booking/SeriesDates';
import { SlotTaken } from '@/src/components/booking/SlotTaken';
import { WhenSection } from '@/src/components/booking/WhenSection';
import { useBookingForm } from '@/src/hooks/booking/useBookingForm';

function RescheduleForm({ route }: FormProps): ReactElement {
  const form = useBookingForm(route);
  return (
    <FormScreen route={route} form={form}>
      <CurrentBooking form={form} />
      <WhenSection form={form} />
      <SlotTaken form={form} />
      <FreeThatDay form={form} />
      <SeriesDates form={form} />
    </FormScreen>
  );
}

export const RescheduleScreen = behindGate('/reschedule', RescheduleForm);
