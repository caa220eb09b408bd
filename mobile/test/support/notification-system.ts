/**
 * Stands in for the native side of expo-notifications, and throws where a phone
 * would fail in silence: over 64 pending, a past date, a channel that is missing.
 */
import { Platform } from 'react-native';

const android = Platform.OS === 'android';

const listeners = new Map();
const events = {
  __expo_module_name__: 'Fake',
  addListener(name, listener) {
    listeners.set(name, [...(listeners.get(name) ?? []), listener]);
    const others = () => listeners.get(name).filter((one) => one !== listener);
    return { remove: () => listeners.set(name, others()) };
  },
  emit: (name, event) =>
    listeners.get(name)?.forEach((listener) => listener(event)),
};

const fresh = () => ({
  pending: new Map(),
  /** Every notification that was ever shown, and those still in the tray. */
  shown: [],
  tray: [],
  channels: new Map(),
  permission: { status: 'granted', granted: true, canAskAgain: true },
  lastResponse: null,
  writes: 0,
});

export const system = {
  ...fresh(),
  reset: () => Object.assign(system, fresh()),

  present(request) {
    const notification = { request, date: Date.now() };
    system.shown.push(request.content.title);
    system.tray.push(notification);
    events.emit('onDidReceiveNotification', notification);
  },

  fireDue() {
    for (const request of [...system.pending.values()]) {
      if (request.trigger.timestamp > Date.now()) continue;
      system.pending.delete(request.identifier);
      system.present(request);
    }
  },

  tap(notification) {
    system.lastResponse = { notification };
    events.emit('onDidReceiveNotificationResponse', { notification });
  },
};

export const nativeModule = {
  ...events,
  async scheduleNotificationAsync(identifier, content, trigger) {
    if (android && !system.channels.has(trigger?.channelId))
      throw new Error('No such channel');
    const request = { identifier, content, trigger };
    if (trigger?.type !== 'date') return system.present(request);
    if (trigger.timestamp <= Date.now()) throw new Error('The date is past');
    if (system.pending.size >= 64 && !system.pending.has(identifier))
      throw new Error('Over 64 pending notifications');
    system.pending.set(identifier, request);
    system.writes += 1;
    return identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...system.pending.values()],
  cancelScheduledNotificationAsync: async (id) => system.pending.delete(id),
  cancelAllScheduledNotificationsAsync: async () => system.pending.clear(),
  dismissAllNotificationsAsync: async () => (system.tray = []),
  setNotificationChannelAsync: async (id, channel) =>
    system.channels.set(id, channel),
  getPermissionsAsync: async () => system.permission,
  async requestPermissionsAsync() {
    const prompts =
      system.permission.canAskAgain && (!android || system.channels.size > 0);
    if (prompts) system.permission = fresh().permission;
    return system.permission;
  },
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse: () => (system.lastResponse = null),
};
