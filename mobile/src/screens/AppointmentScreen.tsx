import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AppointmentDetail } from '@/src/components/appointment/AppointmentDetail';
import { MissingAppointment } from '@/src/components/appointment/MissingAppointment';
import { useAppointment } from '@/src/hooks/appointment/useAppointment';

export function AppointmentScreen(): ReactElement {
  const { id, text } = useLocalSearchParams<{ id: string; text?: string }>();
  const { booking, missing, retry } = useAppointment(id);
  return booking ? (
    <AppointmentDetail
      key={id}
      booking={booking}
      reminding={text === 'reminder'}
    />
  ) : (
    <MissingAppointment reason={missing} onRetry={retry} />
  );
}
