/** Connects this platform's gateway to the device and the screens. */
import type { Book } from '@barbershop/sync/book';
import type { DeviceState } from '@barbershop/sync/device';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { t } from '@/src/i18n';
import { afterPaint } from '@/src/lib/after-paint';
import { appointmentHref } from '@/src/lib/appointment-href';
import { toast, useToast } from '@/src/lib/toast';
import { device, listenWhileHidden } from '@/src/services/device';
import { Announcer } from '@/src/services/push/announcer';
import type { PushPayload } from '@/src/services/push/gateway';
import { notifier } from '@/src/services/push/notifier';
import { onTextShared } from '@/src/services/texts';
import { useDevice } from '@/src/store/useDevice';
import { markReminded, useReminders } from '@/src/store/useReminders';

/** The booking may have changed since the alert was written, so sync too. */
export function openReminder({ appointmentId }: PushPayload): void {
  device.engine?.pacer.wake();
  router.push(appointmentHref(appointmentId, { text: 'reminder' }));
}

const announcer = new Announcer(notifier, (alert) => {
  // A refusal on screen matters more, and "Reminders due" has this one too.
  if (useToast.getState().current?.error) return;
  toast(alert.title, {
    action: { label: t('reminders.open'), onPress: () => openReminder(alert) },
  });
});

// Whatever the system refuses, "Reminders due" still comes from the cache.
const ignore = (): void => undefined;

function announce(options?: { rearm: boolean }): void {
  const { phase, book } = useDevice.getState();
  if (phase === 'open' && book) announcer.update(book, options).catch(ignore);
}

let registered: string | null = null;

async function register({ me }: Book): Promise<void> {
  if (!me.userId || registered === me.id) return;
  registered = me.id;
  try {
    const body = await notifier.register(me.userId);
    await device.request({ method: 'POST', path: '/devices', body });
  } catch {
    registered = null;
  }
}

const READ = ['appointments', 'notifications', 'clients', 'shop'] as const;

function follow(state: DeviceState, before: DeviceState): void {
  const { phase, book, online } = state;
  const entered = phase !== before.phase;
  if (phase === 'open' && book) {
    if (online && (entered || !before.online)) void register(book);
    if (entered || READ.some((part) => book[part] !== before.book?.[part]))
      void afterPaint().then(() => announce());
  } else if (entered && ['signedOut', 'noShop', 'ended'].includes(phase)) {
    registered = null;
    announcer.clear().catch(ignore);
  }
}

/** Runs for the life of the app. Call it before the device starts. */
export function watchReminders(): void {
  useDevice.subscribe(follow);
  onTextShared(({ kind, visits }) => {
    if (kind === 'reminder') markReminded(visits.map(({ id }) => id));
  });
  notifier.onReceive(() => device.engine?.pacer.wake());
  AppState.addEventListener('change', (state) => {
    // Permissions change in the system's settings, while the app is away.
    if (state === 'active') announce({ rearm: true });
  });
  // A browser can schedule nothing, so its notifications depend on sync.
  if (!notifier.capacity)
    useReminders.subscribe(({ permission }) =>
      listenWhileHidden(permission === 'granted'),
    );
}

export async function askForNotifications(): Promise<void> {
  useReminders.setState({ permission: await notifier.requestPermission() });
  announce({ rearm: true });
}
