/** The browser's gateway. It can show an alert only while the app is open. */
import type { Notifier, Permission } from './gateway';
import { Handlers } from './handlers';
import { registerInstall } from './install';

const PERMISSIONS: Record<NotificationPermission, Permission> = {
  granted: 'granted',
  default: 'unasked',
  denied: 'denied',
};

// An iPhone has notifications only in an app added to the Home Screen.
const supported = 'Notification' in window && 'serviceWorker' in navigator;

const received = new Handlers();
const opened = new Handlers();

// public/notification-tap.js passes each tap on.
if (supported) {
  navigator.serviceWorker.addEventListener('message', ({ data }) =>
    opened.tell(data),
  );
}

export const notifier: Notifier = {
  capacity: 0,
  register: registerInstall,
  onReceive: (handler) => received.add(handler),
  onOpen: (handler) => opened.add(handler),

  permission: async () =>
    supported ? PERMISSIONS[Notification.permission] : 'denied',

  requestPermission: async () =>
    supported ? PERMISSIONS[await Notification.requestPermission()] : 'denied',

  // Phones refuse `new Notification()`; only a service worker may show one.
  async show({ id, title, body, appointmentId, kind }) {
    const worker = await navigator.serviceWorker.getRegistration();
    if (!worker) throw new Error('No service worker is installed');
    const data = { appointmentId, kind };
    await worker.showNotification(title, {
      body,
      data,
      tag: id,
      icon: '/app/icon.png',
    });
    received.tell(data);
  },

  schedule: async () => [],
  waiting: async () => [],

  async clear() {
    if (!supported) return;
    const worker = await navigator.serviceWorker.getRegistration();
    for (const shown of (await worker?.getNotifications()) ?? []) shown.close();
  },
};
