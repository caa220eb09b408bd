import { HOUR, MINUTE, dayOf, instantFrom, iso } from '@barbershop/rules/time';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Dimensions, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { AgendaScreen } from '@/src/screens/AgendaScreen';
import { currentBook, device, now, startDevice } from '@/src/services/device';
import { setServerAddress } from '@/src/services/server-address';
import { OWNER, createShop, startServer } from './support/server';

jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));
jest.mock('expo-haptics');
jest.mock('@/src/components/banners/AgendaBanners', () => ({
  AgendaBanners: ({ children }) => children,
}));

const PATIENTLY = { timeout: 60_000 };
const find = (name) => screen.findByRole('button', { name }, PATIENTLY);

let server;
afterAll(async () => {
  await device.signOut();
  await server?.stop();
});

test('with text at 200% the timeline doubles, and a drag still lands on its time', async () => {
  for (const feel of [
    Haptics.impactAsync,
    Haptics.selectionAsync,
    Haptics.notificationAsync,
  ]) {
    jest.mocked(feel).mockResolvedValue();
  }
  Dimensions.set({
    window: { width: 390, height: 844, scale: 3, fontScale: 2 },
  });
  server = await startServer();
  const api = await createShop(server.url);
  await startDevice();
  await setServerAddress(server.url);
  await device.signIn('login', OWNER);
  await waitFor(() => currentBook(), PATIENTLY);
  const { shop, me, clients, services } = currentBook();
  const start = instantFrom(
    dayOf(now(), shop.timeZone),
    '09:30',
    shop.timeZone,
  );
  const { data } = await api.post('/appointments', {
    memberId: me.id,
    clientId: [...clients.keys()][0],
    serviceIds: [...services.keys()],
    start: iso(start),
  });

  render(<AgendaScreen />);
  // Real replies and timers update the screen at any moment, outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const block = StyleSheet.flatten(
    (await find(/^Ben Carter, 09:30/)).props.style,
  );
  expect(block.height).toBe(120);
  const [x, y] = [block.left + 20, block.top + 20];
  fireGestureHandler(getByGestureTestId('hold'), [
    { state: State.BEGAN, x, y },
    { state: State.ACTIVE, x, y },
    { x, y: y + 2.5 * block.height },
    { state: State.END },
  ]);
  expect(Haptics.selectionAsync).toHaveBeenCalled();
  fireEvent.press(await find('Move'));

  await waitFor(async () => {
    const stored = await api.get(`/appointments/${data.id}`);
    expect(stored.data.start).toBe(iso(start + HOUR + 15 * MINUTE));
  }, PATIENTLY);
}, 300_000);
