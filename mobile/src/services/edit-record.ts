import type { Change } from '@barbershop/sync/change';
import { haptics } from '@/src/lib/haptics';
import { save } from '@/src/services/device';

/** Saves a form's change, unless it is a patch of nothing. */
export async function saveEdit(change: Change): Promise<void> {
  if ('patch' in change && Object.keys(change.patch).length === 0) return;
  await save([change]);
  haptics.success();
}
