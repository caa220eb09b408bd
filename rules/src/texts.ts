/** Which texts a booking can have, and which one its client is still owed. */
import type { TemplateName } from './messages';
import type { Appointment } from './records';
import { isAwaited } from './status';

export type OwedKind = 'confirmation' | 'cancellation';
export type TextKind = OwedKind | 'reminder';

export const TEMPLATE_OF: Record<TextKind, TemplateName> = {
  confirmation: 'confirmTemplate',
  reminder: 'reminderTemplate',
  cancellation: 'cancelTemplate',
};

export const SENT_MARK = {
  confirmation: 'confirmationSentAt',
  cancellation: 'cancellationSentAt',
} as const satisfies Record<OwedKind, keyof Appointment>;

/** Whether the text would tell the client the truth. A conflict holds no slot. */
export const textIsTrue = (
  kind: TextKind,
  booking: Pick<Appointment, 'status' | 'conflict'>,
): boolean =>
  kind === 'cancellation'
    ? booking.status === 'cancelled'
    : isAwaited(booking.status) && !booking.conflict;

/** The text that tells the client where their booking stands. */
export const newsOf = (booking: Pick<Appointment, 'status'>): OwedKind =>
  booking.status === 'cancelled' ? 'cancellation' : 'confirmation';

export function owedText(booking: Appointment, now: number): OwedKind | null {
  const kind = newsOf(booking);
  const owed =
    !booking[SENT_MARK[kind]] &&
    !booking.textSkipped &&
    textIsTrue(kind, booking) &&
    Date.parse(booking.start) > now;
  return owed ? kind : null;
}
