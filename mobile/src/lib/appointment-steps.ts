/** What can be done with an appointment now, and which of it is likeliest. */
import type { Actor, Appointment } from '@barbershop/rules/records';
import { refusalOf, type Refusal } from '@barbershop/rules/refusal';
import {
  assertStatusMove,
  isAwaited,
  showsConflict,
  statusAfterUndo,
} from '@barbershop/rules/status';
import { HOUR, spanOf } from '@barbershop/rules/time';

export type Step =
  | 'confirm'
  | 'checkIn'
  | 'charge'
  | 'chargeAgain'
  | 'remind'
  | 'reschedule'
  | 'noShow'
  | 'bookAgain'
  | 'walkIn'
  | 'cancel'
  | 'undoCheckIn'
  | 'undoNoShow'
  | 'undoCharge';

export interface Situation {
  booking: Appointment;
  actor: Actor;
  now: number;
  /** The client can be texted about it. */
  remindable: boolean;
  /** It was opened from a reminder. */
  reminding: boolean;
  /** The client has not been deleted. */
  rebookable: boolean;
  /** Its payment was voided, and no other has been taken. */
  unpaid: boolean;
}

/** From this long before the start, the client may walk in. */
const ARRIVING = HOUR;

function candidates({ booking, unpaid }: Situation): Step[] {
  const rest: Step[] = ['reschedule', 'remind', 'noShow', 'bookAgain'];
  switch (booking.status) {
    case 'booked':
      return ['confirm', 'charge', 'checkIn', ...rest, 'cancel'];
    case 'confirmed':
      return ['charge', 'checkIn', ...rest, 'cancel'];
    case 'checked_in':
      return ['charge', 'reschedule', 'bookAgain', 'undoCheckIn'];
    case 'completed':
      return unpaid
        ? ['chargeAgain', 'bookAgain', 'undoCharge']
        : ['bookAgain', 'undoCharge'];
    case 'no_show':
      return ['walkIn', 'bookAgain', 'undoNoShow'];
    case 'cancelled':
      return ['bookAgain'];
  }
}

function likeliest({ booking, now, reminding, remindable }: Situation): Step {
  const { start, end } = spanOf(booking);
  if (booking.status === 'completed') return 'chargeAgain';
  if (booking.status === 'checked_in') return 'charge';
  if (!isAwaited(booking.status)) return now < end ? 'walkIn' : 'bookAgain';
  if (now >= (start + end) / 2) return 'charge';
  if (showsConflict(booking)) return 'reschedule';
  if (reminding && remindable) return 'remind';
  if (now >= start - ARRIVING) return 'checkIn';
  if (booking.status === 'booked') return 'confirm';
  return remindable && now >= Date.parse(booking.reminderAt)
    ? 'remind'
    : 'reschedule';
}

export interface Steps {
  main: Step | undefined;
  others: Step[];
}

export function stepsFor(situation: Situation): Steps {
  const steps = candidates(situation).filter(
    (step) =>
      (step !== 'remind' || situation.remindable) &&
      (step !== 'bookAgain' || situation.rebookable),
  );
  const main = [likeliest(situation), 'bookAgain' as const].find((step) =>
    steps.includes(step),
  );
  return { main, others: steps.filter((step) => step !== main) };
}

/** Why the rules would refuse the step at this moment. */
export function objectionTo(
  step: Step,
  { booking, actor, now }: Situation,
): Refusal | null {
  if (step === 'noShow')
    return refusalOf(() => assertStatusMove(booking, 'no_show', now));
  if (step === 'undoNoShow' || step === 'undoCharge')
    return refusalOf(() => statusAfterUndo(booking, actor, now));
  return null;
}
