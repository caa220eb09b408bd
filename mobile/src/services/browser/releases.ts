/**
 * The service worker keeps a whole release, so a running page always finds its
 * own files. A newer one waits for the next start, or for a tap on the Agenda.
 */
import { HOUR } from '@barbershop/rules/time';
import { useBrowser } from '@/src/store/useBrowser';

const SWITCH_MS = 3000;

/** Resolves with whether the waiting worker took over in time. */
function activate(worker: ServiceWorker): Promise<boolean> {
  return new Promise((answer) => {
    navigator.serviceWorker.addEventListener('controllerchange', () =>
      answer(true),
    );
    setTimeout(() => answer(false), SWITCH_MS);
    worker.postMessage({ type: 'SKIP_WAITING' });
  });
}

/** Before any form can be open. True if the page is now reloading. */
export async function switchToWaitingRelease(): Promise<boolean> {
  if (!navigator.serviceWorker.controller) return false;
  const waiting = (await navigator.serviceWorker.getRegistration())?.waiting;
  if (!waiting || !(await activate(waiting))) return false;
  location.reload();
  return true;
}

/** Before reloading: a worker that is busy loading a page is slow to hand over. */
async function updateNow(): Promise<void> {
  if (!(await switchToWaitingRelease())) location.reload();
}

export async function watchReleases(): Promise<void> {
  const registration = await navigator.serviceWorker.register('/app/sw.js', {
    scope: '/app',
  });
  const offer = (): void => {
    if (registration.waiting && navigator.serviceWorker.controller)
      useBrowser.setState({ update: () => void updateNow() });
  };
  const follow = (): void =>
    registration.installing?.addEventListener('statechange', offer);
  offer();
  follow();
  registration.addEventListener('updatefound', follow);

  // An installed app can stay open for weeks. Offline, the next look will do.
  const look = (): void => {
    if (!document.hidden) registration.update().catch(() => undefined);
  };
  document.addEventListener('visibilitychange', look);
  window.addEventListener('online', look);
  setInterval(look, HOUR);
}
