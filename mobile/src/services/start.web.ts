import {
  switchToWaitingRelease,
  watchReleases,
} from '@/src/services/browser/releases';
import { claimTab, takeOver } from '@/src/services/browser/tab-lock';
import { device, startDevice } from '@/src/services/device';
import { watchReminders } from '@/src/services/reminders';
import { useBrowser } from '@/src/store/useBrowser';
import { useDevice } from '@/src/store/useDevice';

function standAside(): void {
  void device.stop();
  useBrowser.setState({ takeOver });
}

/** Asks the browser not to clear the outbox when the disk runs short. */
function keepStorage(): void {
  const stop = useDevice.subscribe(({ phase }) => {
    if (phase !== 'open') return;
    stop();
    void navigator.storage.persist();
  });
}

export async function startApp(): Promise<void> {
  // Plain HTTP has no locks, and private windows may have no service worker.
  const installable = !__DEV__ && 'serviceWorker' in navigator;
  if (window.isSecureContext) {
    if (!(await claimTab(standAside))) return standAside();
    if (installable && (await switchToWaitingRelease())) return;
    keepStorage();
  }
  // Both are only hints: the engine's next request tells what is true.
  for (const event of ['online', 'offline'])
    window.addEventListener(event, () => device.engine?.pacer.wake());
  watchReminders();
  await startDevice();
  // Without it the app still runs, but cannot start offline.
  if (installable) watchReleases().catch(() => undefined);
}

/** After the storage could not be read. A reload also brings a newer release. */
export const restartApp = async (): Promise<void> => location.reload();
