import type { Appointment, Status } from '@barbershop/rules/records';
import type { Refusal } from '@barbershop/rules/refusal';
import type { Book } from '@barbershop/sync/book';
import { router } from 'expo-router';
import { useState } from 'react';
import { useBook } from '@/src/hooks/useBook';
import { useNow } from '@/src/hooks/useNow';
import { t } from '@/src/i18n';
import {
  objectionTo,
  stepsFor,
  type Situation,
  type Step,
} from '@/src/lib/appointment-steps';
import { confirm } from '@/src/lib/dialog';
import { formatFor } from '@/src/lib/format';
import { haptics } from '@/src/lib/haptics';
import { paymentByAppointment } from '@/src/lib/lookups';
import { canText } from '@/src/lib/owed-texts';
import { toastError } from '@/src/lib/toast';
import { saveOrExplain } from '@/src/services/appointments';
import { now } from '@/src/services/device';
import { sendText } from '@/src/services/texts';

export interface Offer {
  step: Step;
  /** In a few words, why it is not allowed. A tap gives the whole reason. */
  notYet?: string;
}

export interface StepControls {
  main: Step | undefined;
  others: Offer[];
  unpaid: boolean;
  take: (step: Step) => void;
  cancelling: boolean;
  stopCancelling: () => void;
}

const isUnpaid = ({ payments }: Book, { id, status }: Appointment): boolean =>
  status === 'completed' &&
  !paymentByAppointment(payments).has(id) &&
  [...payments.values()].some(({ appointmentId }) => appointmentId === id);

function inShort(refusal: Refusal, book: Book, at: Situation): string {
  if (refusal.code === 'forbidden') return t('appointment.notYet.ownerOnly');
  if (refusal.code === 'too_late') return t('appointment.notYet.tooLate');
  const format = formatFor(book.shop);
  const { start } = at.booking;
  return format.dayOf(start) === format.dayOf(at.now)
    ? t('appointment.notYet.afterStart', { time: format.time(start) })
    : t('appointment.notYet.onTheDay');
}

function actionsOn(
  { id, memberId, status }: Appointment,
  cancel: () => void,
): Record<Step, () => unknown> {
  const becomes = (next: Status) => () =>
    saveOrExplain([{ table: 'appointments', id, patch: { status: next } }]);
  const undo = (): Promise<boolean> =>
    saveOrExplain([{ table: 'appointments', id, undo: status }]);
  const charge = (): void =>
    router.navigate({ pathname: '/charge', params: { appointmentId: id } });
  return {
    confirm: becomes('confirmed'),
    checkIn: becomes('checked_in'),
    noShow: becomes('no_show'),
    cancel,
    charge,
    chargeAgain: charge,
    remind: () => sendText({ kind: 'reminder', appointmentIds: [id] }),
    reschedule: () =>
      router.navigate({ pathname: '/reschedule', params: { id } }),
    bookAgain: () =>
      router.navigate({ pathname: '/book-again', params: { id } }),
    walkIn: () =>
      router.navigate({ pathname: '/charge', params: { memberId } }),
    undoCheckIn: undo,
    undoNoShow: undo,
    undoCharge: async () =>
      (await confirm({
        title: t('appointment.undoCharge.title'),
        message: t('appointment.undoCharge.message'),
        confirmLabel: t('appointment.undoCharge.confirm'),
        danger: true,
      })) && undo(),
  };
}

export function useSteps(
  booking: Appointment,
  reminding: boolean,
): StepControls {
  const book = useBook((whole) => whole);
  const [cancelling, setCancelling] = useState(false);
  const situation: Situation = {
    booking,
    actor: book.me,
    now: useNow(),
    reminding,
    remindable: canText(book, 'reminder', booking),
    rebookable: book.clients.get(booking.clientId)?.deletedAt === null,
    unpaid: isUnpaid(book, booking),
  };
  const { main, others } = stepsFor(situation);
  return {
    main,
    others: others.map((step) => {
      const refusal = objectionTo(step, situation);
      return refusal
        ? { step, notYet: inShort(refusal, book, situation) }
        : { step };
    }),
    unpaid: situation.unpaid,
    take(step) {
      const refusal = objectionTo(step, { ...situation, now: now() });
      if (!refusal)
        return void actionsOn(booking, () => setCancelling(true))[step]();
      haptics.refuse();
      toastError(refusal);
    },
    cancelling,
    stopCancelling: () => setCancelling(false),
  };
}
