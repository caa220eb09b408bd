import { useEffect } from 'react';
import { notifier } from '@/src/services/push/notifier';
import { openReminder } from '@/src/services/reminders';

/** Inside the shop only: the tap that launched the app waits until it can be followed. */
export function useReminderTaps(): void {
  useEffect(() => notifier.onOpen(openReminder), []);
}
