import { useNotices } from '@/src/hooks/offline/useNotices';
import { useReminderTaps } from '@/src/hooks/reminders/useReminderTaps';

/** Listens, while a shop is open, for what may need the barber on any screen. */
export function ShopAlerts(): null {
  useNotices();
  useReminderTaps();
  return null;
}
