import { router } from 'expo-router';
import { remindersDue } from '@/src/lib/reminders';
import { useToast } from '@/src/lib/toast';
import { device } from '@/src/services/device';
import { notifier } from '@/src/services/push/notifier';
import { openReminder, watchReminders } from '@/src/services/reminders';
import { useDevice } from '@/src/store/useDevice';
import { markReminded, useReminders } from '@/src/store/useReminders';
import { at, bookWith, booking, fromServer } from './support/reminder-book';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('@/src/services/push/notifier', () => {
  const { MemoryGateway } = jest.requireActual('@/src/services/push/memory');
  return { notifier: new MemoryGateway() };
});
jest.mock('@/src/services/device', () => ({
  device: {
    state: {},
    request: jest.fn(),
    engine: { pacer: { wake: jest.fn() } },
  },
  now: () => Date.now(),
}));

const ten = booking('ten', at('10:00'));
const titles = (alerts) => alerts.map(({ title }) => title);

async function become(state) {
  useDevice.setState(state);
  device.state = useDevice.getState();
  await jest.advanceTimersByTimeAsync(0);
}
const open = (book) => become({ phase: 'open', book });

beforeAll(watchReminders);
beforeEach(async () => {
  jest.useFakeTimers({ now: at('09:05') });
  jest.clearAllMocks();
  await become({ phase: 'signedOut', book: null, online: true });
  notifier.allowed = 'granted';
  useToast.setState({ current: null });
});

test('the device is registered once, and again after a failure', async () => {
  device.request.mockRejectedValueOnce(new Error('Unreachable'));
  await open(bookWith([]));
  for (const online of [false, true, false, true]) await become({ online });
  const body = { pushId: 'memory-user-marco', platform: 'memory' };
  const call = [{ method: 'POST', path: '/devices', body }];
  expect(device.request.mock.calls).toEqual([call, call]);
});

test('a fired payload makes the app sync, and an opened one leads to its text', () => {
  const payload = { appointmentId: 'ten', kind: 'reminder' };
  notifier.fire(payload);
  expect(device.engine.pacer.wake).toHaveBeenCalledTimes(1);
  const stop = notifier.onOpen(openReminder);
  notifier.open(payload);
  stop();
  expect(router.push).toHaveBeenCalledWith({
    pathname: '/(shop)/appointment/[id]',
    params: { id: 'ten', text: 'reminder' },
  });
});

test('only the barber’s own live bookings are announced, and all barbers’ are due', async () => {
  const bookings = Object.entries({
    own: {},
    dees: { memberId: 'dee' },
    former: { memberId: 'former' },
    conflict: { conflict: true },
    arrived: { status: 'checked_in' },
    cancelled: { status: 'cancelled' },
    deleted: { clientId: 'gone' },
  }).map(([id, fields]) => booking(id, at('10:00'), fields));
  bookings.push(booking('started', at('09:00')));
  const book = bookWith(
    bookings,
    bookings.map((one) => fromServer(one)),
  );
  await open(book);
  expect(notifier.shown).toMatchObject([{ appointmentId: 'own' }]);
  expect(notifier.scheduled).toMatchObject([
    { appointmentId: 'own', kind: 'soon' },
  ]);
  expect(remindersDue(book, Date.now(), []).map(({ id }) => id)).toEqual([
    'own',
    'dees',
  ]);
});

test('a notification for the time before a move is not shown', async () => {
  await open(bookWith([booking('ten', at('15:00'))], [fromServer(ten)]));
  expect(notifier.shown).toEqual([]);
});

test('a backlog shows its three most urgent, the soonest on top, and never the rest', async () => {
  const late = ['09:50', '09:30', '10:00', '09:40', '09:55'].map((time) =>
    booking(time, at(time)),
  );
  const notifications = late.map((one) => fromServer(one));
  await open(bookWith(late, notifications));
  await open(bookWith(late, notifications));
  expect(titles(notifier.shown)).toEqual([
    'Remind Ben – 09:50',
    'Remind Ben – 09:40',
    'Remind Ben – 09:30',
  ]);
});

test('without permission a new notification shows inside the app', async () => {
  notifier.allowed = 'denied';
  await open(bookWith([ten]));
  await open(bookWith([ten], [fromServer(ten)]));
  expect(notifier.shown).toEqual([]);
  expect(useToast.getState().current?.message).toBe('Remind Ben – 10:00');
});

test('a new lead time counts before the server has heard of it', async () => {
  const noon = booking('noon', at('12:00'));
  await open(bookWith([noon]));
  await open(bookWith([noon], [], { reminderLeadHours: 2 }));
  expect(notifier.scheduled[0].at).toBe(at('10:00'));
});

test('a sent reminder is not announced, but one sent early still falls due', async () => {
  const noon = booking('noon', at('12:00'));
  await open(bookWith([ten, noon]));
  markReminded(['ten', 'noon']);
  const book = bookWith([ten, noon], [fromServer(ten)]);
  await open(book);
  const due = (time) =>
    remindersDue(book, at(time), useReminders.getState().done);
  expect([notifier.shown, due('09:10'), due('11:00')]).toEqual([
    [],
    [],
    [noon],
  ]);
});
