import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AppointmentDetail } from '@/src/components/appointment/AppointmentDetail';
import { MissingAppointment } from '@/src/components/appointment/MissingAppointment';
import { useBook } from '@/src/hooks/useBook';

export function AppointmentScreen(): ReactElement {
  const { id, text } = useLocalSearchParams<{ id: string; text?: string }>();
  const booking = useBook((book) => book.appointments.get(id));
  return booking ? (
    <AppointmentDetail
      key={id}
      booking={booking}
      reminding={text === 'reminder'}
    />
  ) : (
    <MissingAppointment id={id} />
  );
}
