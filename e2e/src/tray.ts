/** The notifications that a phone's service worker has shown. */
import type { Phone } from './phone';

export const inTray = ({ page }: Phone): Promise<string[]> =>
  page.evaluate(`navigator.serviceWorker.ready
    .then((worker) => worker.getNotifications())
    .then((all) => all.map(({ title }) => title))`);

/** No test can reach the system's tray, so the worker is handed the tap. */
export async function tapNotification({ context }: Phone): Promise<void> {
  const [worker] = context.serviceWorkers();
  await worker?.evaluate(`registration.getNotifications().then(([notification]) => {
    const tap = new NotificationEvent('notificationclick', { notification });
    tap.waitUntil = (work) => work.catch(() => undefined);
    dispatchEvent(tap);
  })`);
}
