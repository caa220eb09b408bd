/**
 * The phone's gateway, on local notifications. The package's index throws in
 * Expo Go on Android, so each function comes from its own file.
 */
import { MINUTE } from '@barbershop/rules/time';
import { cancelAllScheduledNotificationsAsync } from 'expo-notifications/build/cancelAllScheduledNotificationsAsync';
import { cancelScheduledNotificationAsync } from 'expo-notifications/build/cancelScheduledNotificationAsync';
import { dismissAllNotificationsAsync } from 'expo-notifications/build/dismissAllNotificationsAsync';
import { getAllScheduledNotificationsAsync } from 'expo-notifications/build/getAllScheduledNotificationsAsync';
import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import {
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications/build/NotificationPermissions';
import type { NotificationPermissionsStatus } from 'expo-notifications/build/NotificationPermissions.types';
import {
  SchedulableTriggerInputTypes,
  type Notification,
  type NotificationResponse,
  type NotificationTriggerInput,
} from 'expo-notifications/build/Notifications.types';
import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from 'expo-notifications/build/NotificationsEmitter';
import { setNotificationHandler } from 'expo-notifications/build/NotificationsHandler';
import { scheduleNotificationAsync } from 'expo-notifications/build/scheduleNotificationAsync';
import { setNotificationChannelAsync } from 'expo-notifications/build/setNotificationChannelAsync';
import { Platform } from 'react-native';
import { t } from '@/src/i18n';
import {
  payloadIn,
  type Alert,
  type Notifier,
  type Permission,
  type PushHandler,
} from './gateway';
import { registerInstall } from './install';

const channelId = 'reminders';

// Without a handler, nothing shows while the app is in front.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows its permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(channelId, {
    name: t('reminders.channel'),
    importance: AndroidImportance.HIGH,
  });
}

/** Android can hold the permission with notifications off; no prompt mends that. */
function permissionOf({
  status,
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): Permission {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'unasked' : 'denied';
}

const post = (
  { id, title, body, appointmentId, kind }: Alert,
  trigger: NotificationTriggerInput,
): Promise<string> =>
  scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { appointmentId, kind } },
    trigger,
  });

function tell(handler: PushHandler, { request }: Notification): void {
  const payload = payloadIn(request.content.data);
  if (payload) handler(payload);
}

/** What this run has scheduled. The system's list does not prove an alarm is set. */
const armed = new Map<string, string>();
let lastTap = '';

export const notifier: Notifier = {
  // iOS keeps 64 and drops the rest without a word.
  capacity: 60,

  register: registerInstall,

  onReceive(handler) {
    const listener = addNotificationReceivedListener((notification) =>
      tell(handler, notification),
    );
    return () => listener.remove();
  },

  onOpen(handler) {
    // The tap that launched the app can be both read and heard.
    const tapped = ({ notification }: NotificationResponse): void => {
      const tap = `${notification.request.identifier} ${notification.date}`;
      clearLastNotificationResponse();
      if (tap === lastTap) return;
      lastTap = tap;
      tell(handler, notification);
    };
    const listener = addNotificationResponseReceivedListener(tapped);
    const launch = getLastNotificationResponse();
    if (launch) tapped(launch);
    return () => listener.remove();
  },

  async permission() {
    await createChannel();
    return permissionOf(await getPermissionsAsync());
  },

  async requestPermission() {
    await createChannel();
    return permissionOf(await requestPermissionsAsync());
  },

  async show(alert) {
    await post(alert, { channelId });
  },

  async schedule(alerts, rearm) {
    const wanted = new Set(alerts.map(({ id }) => id));
    const kept = new Set<string>();
    for (const id of await notifier.waiting()) {
      if (wanted.has(id)) kept.add(id);
      else await cancelScheduledNotificationAsync(id);
    }
    for (const id of armed.keys()) {
      if (rearm || !wanted.has(id)) armed.delete(id);
    }
    for (const alert of alerts) {
      const version = [Math.round(alert.at / MINUTE), alert.title, alert.body];
      if (armed.get(alert.id) === version.join()) continue;
      try {
        const type = SchedulableTriggerInputTypes.DATE;
        await post(alert, { type, date: alert.at, channelId });
        armed.set(alert.id, version.join());
        kept.add(alert.id);
      } catch {
        // Its time passed just now. The server's twin will announce it.
      }
    }
    return [...kept];
  },

  async waiting() {
    const requests = await getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },

  async clear() {
    armed.clear();
    clearLastNotificationResponse();
    await cancelAllScheduledNotificationsAsync();
    await dismissAllNotificationsAsync();
  },
};
