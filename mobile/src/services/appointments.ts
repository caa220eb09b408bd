/** Changes to where a booking stands. */
import type { Appointment } from '@barbershop/rules/records';
import type { Change } from '@barbershop/sync/change';
import { haptics } from '@/src/lib/haptics';
import { toastError } from '@/src/lib/toast';
import { save } from '@/src/services/device';

/** Whether the changes hold. If not, the person has been told why. */
export async function saveOrExplain(changes: Change[]): Promise<boolean> {
  try {
    const saved = await save(changes, { awaitVerdict: true });
    haptics.success();
    const refusal = await saved.verdict;
    if (refusal) throw refusal;
    return true;
  } catch (error) {
    haptics.refuse();
    toastError(error);
    return false;
  }
}

/** Unless the text is skipped, it is then owed. */
export const cancellation = (
  { id }: Pick<Appointment, 'id'>,
  textSkipped = false,
): Change => ({
  table: 'appointments',
  id,
  patch: { status: 'cancelled', ...(textSkipped && { textSkipped }) },
});
