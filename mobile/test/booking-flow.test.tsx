import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { join } from 'node:path';
import { Share } from 'react-native';
import { device } from '@/src/services/device';
import { OWNER, createShop, startServer } from './support/server';

// A phone's XMLHttpRequest has no network under jest, so axios goes through Node.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));
jest.mock('expo-haptics');
function mockNotifications() {
  return jest.requireActual('./support/notification-system').nativeModule;
}
jest.mock('expo-notifications/build/NotificationsEmitterModule', () =>
  mockNotifications(),
);
jest.mock('expo-notifications/build/NotificationChannelManager', () =>
  mockNotifications(),
);

const PATIENTLY = { timeout: 60_000 };
const find = (name) => screen.findByRole('button', { name }, PATIENTLY);
const tap = async (name) => fireEvent.press(await find(name));
const type = async (label, text) =>
  fireEvent.changeText(
    await screen.findByLabelText(label, {}, PATIENTLY),
    text,
  );

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(async () => {
  await device.signOut();
  await server?.stop();
});

test('sign in, slot, client, Save: the booking is stored and its text is shared', async () => {
  const api = await createShop(server.url);
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: Share.sharedAction });
  const felt = jest.mocked(Haptics.notificationAsync).mockResolvedValue();
  jest.mocked(Haptics.selectionAsync).mockResolvedValue();
  render(
    <ExpoRoot
      context={getMockContext(join(__dirname, '../app'))}
      location="/"
    />,
  );

  // Real replies and timers update the screen at any moment, outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await type('Server address', server.url);
  await type('E-mail', OWNER.email);
  await type('Password', OWNER.password);
  await tap('Sign in');
  await tap('Book Olga at 10:00');
  await tap(/Ben Carter/);
  await tap('Save');

  await waitFor(() => expect(share).toHaveBeenCalledTimes(1), PATIENTLY);
  expect(share.mock.calls[0][0].message).toMatch(
    /^Hi Ben Carter, .* at 10:00 with Olga/,
  );
  expect(felt).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
  expect(await find(/Ben Carter.*10:00–10:30/)).toBeOnTheScreen();
  await waitFor(async () => {
    const { data } = await api.get('/appointments');
    expect(data.items).toMatchObject([
      { confirmationSentAt: expect.any(String) },
    ]);
  }, PATIENTLY);
}, 300_000);
