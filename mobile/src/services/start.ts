import { startDevice } from '@/src/services/device';
import { watchReminders } from '@/src/services/reminders';

export function startApp(): Promise<void> {
  watchReminders();
  return startDevice();
}

/** After the storage could not be read. */
export const restartApp = (): Promise<void> => startDevice();
