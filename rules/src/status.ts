/** Where an appointment can go from where it is. */
import type { Actor, Appointment, Status } from './records';
import { againstRule, forbidden } from './refusal';
import { DAY, MINUTE } from './time';

export const SOON_LEAD = 15 * MINUTE;

export const isFinal = (status: Status): boolean =>
  status === 'completed' || status === 'no_show' || status === 'cancelled';

/** The client has yet to arrive. */
export const isAwaited = (status: Status): boolean =>
  status === 'booked' || status === 'confirmed';

/** A finished conflict keeps its flag, since it still holds no slot. */
export const showsConflict = (
  booking: Pick<Appointment, 'conflict' | 'status'>,
): boolean => booking.conflict && !isFinal(booking.status);

export const STATUS_WORDS: Record<Status, string> = {
  booked: 'booked',
  confirmed: 'confirmed',
  checked_in: 'checked in',
  completed: 'completed',
  no_show: 'marked as a no-show',
  cancelled: 'cancelled',
};

export function assertStatusMove(
  booking: Pick<Appointment, 'status' | 'start'>,
  to: Status,
  now: number,
): void {
  if (to === 'completed') {
    throw againstRule('status', 'An appointment is completed by charging it');
  }
  if (!isAwaited(booking.status) || to === 'booked') {
    const state = STATUS_WORDS[booking.status];
    throw againstRule('status', `This appointment is already ${state}`);
  }
  if (to === 'no_show' && now < Date.parse(booking.start)) {
    throw againstRule('too_early', 'No-show is allowed after the start time');
  }
}

/** The status that an undo returns to. */
export function statusAfterUndo(
  booking: Pick<
    Appointment,
    'status' | 'statusChangedAt' | 'statusBeforeArrival'
  >,
  actor: Actor,
  now: number,
): Status {
  const { status } = booking;
  if (status === 'checked_in') return booking.statusBeforeArrival;
  if (status !== 'completed' && status !== 'no_show') {
    throw againstRule('status', 'There is nothing to undo');
  }
  if (actor.role !== 'owner') throw forbidden('Only the owner can undo this');
  if (now - Date.parse(booking.statusChangedAt) > DAY) {
    throw againstRule('too_late', 'This can only be undone within 24 hours');
  }
  return status === 'completed' ? 'checked_in' : booking.statusBeforeArrival;
}
