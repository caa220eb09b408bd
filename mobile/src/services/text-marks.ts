/** Records on the bookings whether their client has been told. */
import type { Appointment } from '@barbershop/rules/records';
import type { AppointmentPatch } from '@barbershop/rules/schemas/appointments';
import { isFinal } from '@barbershop/rules/status';
import { SENT_MARK, newsOf } from '@barbershop/rules/texts';
import { iso } from '@barbershop/rules/time';
import type { ClientText, TextRequest } from '@/src/lib/owed-texts';
import { toastError } from '@/src/lib/toast';
import { device, now, save } from '@/src/services/device';

/**
 * Whether anything was marked. A share sheet can stay open while the booking
 * ends or its barber signs out, so each booking is looked up afresh.
 */
async function mark(
  requests: TextRequest[],
  patchFor: (booking: Appointment) => AppointmentPatch | null,
): Promise<boolean> {
  const changes = requests.flatMap(({ kind, appointmentIds }) =>
    appointmentIds.flatMap((id) => {
      const booking = device.state.book?.appointments.get(id);
      const open =
        booking &&
        newsOf(booking) === kind &&
        (kind === 'cancellation' || !isFinal(booking.status));
      const patch = open && patchFor(booking);
      return patch ? [{ table: 'appointments' as const, id, patch }] : [];
    }),
  );
  return changes.length > 0 && !!(await save(changes).catch(toastError));
}

export const requestOf = ({ kind, visits }: ClientText): TextRequest => ({
  kind,
  appointmentIds: visits.map(({ id }) => id),
});

/** The mark names what the text said, so that it never covers a later move. */
export function markShared(text: ClientText): Promise<boolean> {
  const at = iso(now());
  return mark([requestOf(text)], ({ id, clientId, start, memberId }) => {
    if (text.kind === 'cancellation') return { cancellationSentAt: at };
    const told = text.visits.find((visit) => visit.id === id);
    const stillSo =
      told?.clientId === clientId &&
      told.start === start &&
      told.memberId === memberId;
    return stillSo
      ? { confirmationSentAt: at, sharedFor: { start, memberId } }
      : null;
  });
}

/** "No text needed". */
export const skipTexts = (requests: TextRequest[]): Promise<boolean> =>
  mark(requests, () => ({ textSkipped: true }));

/** "Not sent?", or a skip undone: the texts are owed again. */
export const requeueTexts = (requests: TextRequest[]): Promise<boolean> =>
  mark(requests, (booking) => {
    const sent = SENT_MARK[newsOf(booking)];
    return { ...(booking[sent] && { [sent]: null }), textSkipped: false };
  });
