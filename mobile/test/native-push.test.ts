import { HOUR, MINUTE } from '@barbershop/rules/time';
import { Platform } from 'react-native';
import { device } from '@/src/services/device';
import { Announcer } from '@/src/services/push/announcer';
import { notifier } from '@/src/services/push/notifier';
import { system } from './support/notification-system';
import { at, bookWith, booking, fromServer } from './support/reminder-book';

function mockNative() {
  return jest.requireActual('./support/notification-system').nativeModule;
}
jest.mock('expo-notifications/build/NotificationScheduler', () => mockNative());
jest.mock('expo-notifications/build/NotificationPresenterModule', () =>
  mockNative(),
);
jest.mock('expo-notifications/build/NotificationChannelManager', () =>
  mockNative(),
);
jest.mock('expo-notifications/build/NotificationPermissionsModule', () =>
  mockNative(),
);
jest.mock('expo-notifications/build/NotificationsEmitterModule', () =>
  mockNative(),
);
jest.mock('expo-notifications/build/NotificationsHandlerModule', () =>
  mockNative(),
);
jest.mock('expo-notifications/build/warnOfExpoGoPushUsage', () => {
  throw new Error('This import leads to push tokens, and throws in Expo Go');
});
jest.mock('@/src/services/device', () => {
  const device = { behind: 0 };
  return { device, now: () => Date.now() + device.behind };
});

const ten = booking('ten', at('10:00'));
const fallback = jest.fn();
const launch = () => new Announcer(notifier, fallback);
let announcer;

const pending = () =>
  [...system.pending.values()].map(({ content, trigger }) => [
    content.title,
    trigger.timestamp,
  ]);

function passTo(time) {
  jest.setSystemTime(time);
  system.fireDue();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: at('08:00') });
  device.behind = 0;
  announcer = launch();
  await announcer.clear();
  system.reset();
  fallback.mockReset();
});

test('a booking gets its reminder and its 15-minute alert with the app closed', async () => {
  await announcer.update(bookWith([ten]));
  expect(pending()).toEqual([
    ['Remind Ben – 10:00', at('09:00')],
    ['Next up: Ben – 10:00', at('09:45')],
  ]);
  passTo(at('09:00'));
  expect(system.tray[0].request.content).toMatchObject({
    body: 'Tue 9 Feb · Fade',
    data: { appointmentId: 'ten', kind: 'reminder' },
  });
});

test('the window holds the soonest 60, and rolls on as they fire', async () => {
  const book = bookWith(
    Array.from({ length: 100 }, (_, n) =>
      booking(`b${n}`, at('10:00') + (99 - n) * HOUR),
    ),
  );
  await announcer.update(book);
  expect(pending()).toHaveLength(60);
  expect(Math.max(...pending().map(([, time]) => time))).toBe(
    at('09:45') + 29 * HOUR,
  );

  passTo(at('18:50'));
  await announcer.update(book);
  expect(system.shown).toHaveLength(20);
  expect(pending()).toHaveLength(60);
  expect(Math.max(...pending().map(([, time]) => time))).toBe(
    at('09:45') + 39 * HOUR,
  );
});

test('a reminder whose time is past is not scheduled, and shows when the server sends it', async () => {
  const soon = booking('soon', at('08:30'));
  await announcer.update(bookWith([soon]));
  expect(pending()).toEqual([['Next up: Ben – 08:30', at('08:15')]]);
  await announcer.update(bookWith([soon], [fromServer(soon)]));
  expect(system.shown).toEqual(['Remind Ben – 08:30']);
  expect(fallback).not.toHaveBeenCalled();
});

test('one date that the system refuses costs no other alert', async () => {
  const alert = {
    appointmentId: 'ten',
    kind: 'reminder',
    title: 'T',
    body: '',
  };
  await notifier.permission();
  const held = await notifier.schedule(
    [
      { ...alert, id: 'past', at: at('07:59') },
      { ...alert, id: 'next', at: at('09:00') },
    ],
    false,
  );
  expect(held).toEqual(['next']);
});

test('the server’s twin of a fired alert is not shown, also after a relaunch', async () => {
  await announcer.update(bookWith([ten]));
  passTo(at('09:01'));
  await launch().update(bookWith([ten], [fromServer(ten)]));
  passTo(at('09:46'));
  await launch().update(
    bookWith([ten], [fromServer(ten), fromServer(ten, 'soon')]),
  );
  expect(system.shown).toEqual(['Remind Ben – 10:00', 'Next up: Ben – 10:00']);
});

test('when the server is first, the local twin is withdrawn', async () => {
  await announcer.update(bookWith([ten]));
  await announcer.update(bookWith([ten], [fromServer(ten)]));
  passTo(at('09:10'));
  await announcer.update(bookWith([ten], [fromServer(ten)]));
  expect(system.shown).toEqual(['Remind Ben – 10:00']);
});

test('an alarm that the system is sitting on shows as the app opens, once', async () => {
  await announcer.update(bookWith([ten]));
  jest.setSystemTime(at('09:20'));
  await launch().update(bookWith([ten]));
  system.fireDue();
  expect(system.shown).toEqual(['Remind Ben – 10:00']);
});

test('a move replaces the alerts, and a cancellation removes them', async () => {
  await announcer.update(bookWith([ten]));
  await announcer.update(bookWith([booking('ten', at('09:30'))]));
  expect(pending()).toEqual([
    ['Remind Ben – 09:30', at('08:30')],
    ['Next up: Ben – 09:30', at('09:15')],
  ]);
  await announcer.update(bookWith([ten]));
  expect(pending()[0]).toEqual(['Remind Ben – 10:00', at('09:00')]);
  await announcer.update(bookWith([{ ...ten, status: 'cancelled' }]));
  expect(pending()).toEqual([]);
});

test('nothing unchanged is set again, except at a launch or on coming back', async () => {
  await announcer.update(bookWith([ten]));
  await announcer.update(bookWith([{ ...ten, notes: 'Fringe' }]));
  expect(system.writes).toBe(2);
  await announcer.update(bookWith([ten]), { rearm: true });
  await launch().update(bookWith([ten]));
  expect(system.writes).toBe(6);
  expect(pending()).toHaveLength(2);
});

test('a phone whose clock is wrong still fires at the shop’s time', async () => {
  device.behind = 20 * MINUTE;
  await announcer.update(bookWith([ten]));
  expect(pending()[0]).toEqual(['Remind Ben – 10:00', at('08:40')]);
});

test('signing out leaves nothing scheduled or shown', async () => {
  await announcer.update(bookWith([ten]));
  passTo(at('09:00'));
  await announcer.clear();
  expect([pending(), system.tray]).toEqual([[], []]);
});

test('the tap that launched the app is followed once, and later taps too', async () => {
  await announcer.update(bookWith([ten]));
  passTo(at('09:45'));
  const [reminder, soon] = system.tray;
  system.tap(reminder);
  const opened = jest.fn();
  notifier.onOpen(opened)();
  const stop = notifier.onOpen(opened);
  system.tap(reminder);
  system.tap(soon);
  system.tap({ request: { identifier: 'other', content: { data: {} } } });
  stop();
  expect(opened.mock.calls).toEqual([
    [{ appointmentId: 'ten', kind: 'reminder' }],
    [{ appointmentId: 'ten', kind: 'soon' }],
  ]);
});

test('an alert that fires in the open app is heard', async () => {
  const received = jest.fn();
  const stop = notifier.onReceive(received);
  await announcer.update(bookWith([ten]));
  passTo(at('09:00'));
  stop();
  passTo(at('09:45'));
  expect(received.mock.calls).toEqual([
    [{ appointmentId: 'ten', kind: 'reminder' }],
  ]);
});

test.each([
  ['unasked', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['unasked', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['denied', { status: 'denied', granted: true, canAskAgain: true }],
])(
  'permission is %s for %j, and nothing is scheduled',
  async (expected, permission) => {
    system.permission = permission;
    await announcer.update(bookWith([ten]));
    expect([await notifier.permission(), pending()]).toEqual([expected, []]);
  },
);

test('asking makes Android’s channel first, and the alerts follow', async () => {
  system.permission = {
    status: 'undetermined',
    granted: false,
    canAskAgain: true,
  };
  expect(await notifier.requestPermission()).toBe('granted');
  expect(system.channels.size).toBe(Platform.OS === 'android' ? 1 : 0);
  await announcer.update(bookWith([ten]));
  expect(pending()).toHaveLength(2);
});

test('the push id names the install', async () => {
  const first = await notifier.register('user-marco');
  expect(first).toEqual({
    pushId: expect.stringMatching(/^[\da-f-]{36}$/),
    platform: Platform.OS,
  });
  expect(await notifier.register('user-dee')).toEqual(first);
});
