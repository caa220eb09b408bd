import type { Payment } from '@barbershop/rules/records';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useBook } from '@/src/hooks/useBook';
import type { Sale } from '@/src/lib/charge-form';
import { newId } from '@/src/services/device';

interface Charge {
  sale: Sale;
  /** The link names an appointment that this phone does not hold. */
  missing: boolean;
  paymentId: string;
  /** This screen's payment, from the moment that it is stored. */
  payment: Payment | undefined;
}

export function useCharge(): Charge {
  const { appointmentId, memberId, clientId } = useLocalSearchParams<{
    appointmentId?: string;
    memberId?: string;
    clientId?: string;
  }>();
  const [paymentId] = useState(newId);
  const live = useBook((book) => book.appointments.get(appointmentId ?? ''));
  const payment = useBook((book) => book.payments.get(paymentId));
  // What was typed stays on screen even if the booking leaves this phone.
  const [opened] = useState(live);
  const booking = live ?? opened;
  return {
    sale: { booking, memberId, clientId },
    missing: !!appointmentId && !booking,
    paymentId,
    payment,
  };
}
