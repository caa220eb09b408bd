import type { ReactElement } from 'react';
import {
  behindGate,
  type FormProps,
} from '@/src/components/booking/behindGate';
import { CurrentBooking } from '@/src/components/booking/CurrentBooking';
import { FormScreen } from '@/src/components/booking/FormScreen';
import { FreeSoon } from '@/src/components/booking/FreeSoon';
import { SeriesDates } from '@/src/components/booking/SeriesDates';
import { SlotTaken } from '@/src/components/booking/SlotTaken';
import { WhenSection } from '@/src/components/booking/WhenSection';
import { useBookingForm } from '@/src/hooks/booking/useBookingForm';

function RescheduleForm({ route }: FormProps): ReactElement {
  const form = useBookingForm(route);
  return (
    <FormScreen form={form}>
      <CurrentBooking form={form} />
      <WhenSection form={form} />
      <SlotTaken form={form} />
      <FreeSoon form={form} />
      <SeriesDates form={form} />
    </FormScreen>
  );
}

export const RescheduleScreen = behindGate('/reschedule', RescheduleForm);
