import type { Appointment } from '@barbershop/rules/records';
import { Refusal } from '@barbershop/rules/refusal';
import { haptics } from '@/src/lib/haptics';
import { moveChange, type Destination } from '@/src/lib/moves';
import { save } from '@/src/services/device';
import { offerText } from '@/src/services/texts';

/**
 * Moves a booking, waits for the server's verdict and offers the new text.
 * After a refusal, the phone's or the server's, the booking is where it was.
 */
export async function moveAndText(
  booking: Pick<Appointment, 'id'>,
  to: Destination,
  { overrideHours = false } = {},
): Promise<Refusal | null> {
  try {
    const saved = await save([moveChange(booking, to, overrideHours)], {
      awaitVerdict: true,
    });
    haptics.success();
    const refusal = await saved.verdict;
    if (refusal) throw refusal;
    offerText({ kind: 'confirmation', appointmentIds: [booking.id] });
    return null;
  } catch (error) {
    haptics.refuse();
    if (error instanceof Refusal) return error;
    throw error;
  }
}
