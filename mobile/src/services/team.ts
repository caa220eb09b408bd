import type { Member } from '@barbershop/rules/records';
import { router } from 'expo-router';
import { t } from '@/src/i18n';
import { affectedBookings } from '@/src/lib/affected';
import { confirm } from '@/src/lib/dialog';
import { toast } from '@/src/lib/toast';
import { currentBook, now, save } from '@/src/services/device';

/** A barber with bookings ahead is removed from the list that rehomes them. */
export async function removeBarber({
  id,
  displayName: name,
}: Member): Promise<void> {
  const ahead = affectedBookings(currentBook(), now(), {
    memberId: id,
    leaving: true,
  });
  if (ahead.length > 0)
    return router.push(`/affected?memberId=${id}&leaving=1`);
  const agreed = await confirm({
    title: t('team.removal.title', { name }),
    message: t('team.removal.message'),
    confirmLabel: t('team.removal.confirm'),
    danger: true,
  });
  if (!agreed) return;
  await save([{ table: 'members', id, remove: true }]);
  toast(t('team.removal.done', { name }));
  router.dismissTo('/team');
}
