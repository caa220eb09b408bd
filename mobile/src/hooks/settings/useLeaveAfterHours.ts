import { router } from 'expo-router';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { t } from '@/src/i18n';
import { affectedBookings } from '@/src/lib/affected';
import { toast } from '@/src/lib/toast';
import { currentBook, now } from '@/src/services/device';

/** Leaves a saved form: for the bookings that no longer fit, if new hours left any. */
export function useLeaveAfterHours(
  dirty: boolean,
): (hoursChanged: boolean) => void {
  const leave = useLeaveGuard(dirty);
  return (hoursChanged) => {
    if (hoursChanged && affectedBookings(currentBook(), now(), {}).length > 0)
      return leave(() => router.replace('/affected'));
    toast(t('settings.saved'));
    leave();
  };
}
