import {
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { sendSMSAsync } from 'expo-sms';
import { join } from 'node:path';
import { Linking } from 'react-native';
import { appointmentHref } from '@/src/lib/appointment-href';
import { device } from '@/src/services/device';
import { setServerAddress } from '@/src/services/server-address';
import { OWNER, createShop, startServer } from './support/server';

jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));
jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn() }));
jest.mock('@/src/lib/haptics');
jest.mock(
  'expo-notifications/build/NotificationsEmitterModule',
  () => jest.requireActual('./support/notification-system').nativeModule,
);
jest.mock(
  'expo-notifications/build/NotificationChannelManager',
  () => jest.requireActual('./support/notification-system').nativeModule,
);

const SLOW = { timeout: 60_000 };
const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }, SLOW));
const see = (words) => screen.findByText(words, {}, SLOW);

let server;
afterAll(async () => {
  await device.signOut();
  await server?.stop();
});

test('a booking is called, texted by SMS and cancelled on a sick day', async () => {
  server = await startServer();
  const api = await createShop(server.url);
  const first = async (table) => (await api.get(`/${table}`)).data.items[0];
  const { data: booking } = await api.post('/appointments', {
    memberId: (await first('members')).id,
    clientId: (await first('clients')).id,
    serviceIds: [(await first('services')).id],
    start: new Date(Date.now() + 4 * 3_600_000).toISOString(),
  });
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  sendSMSAsync.mockResolvedValue({ result: 'sent' });
  await setServerAddress(server.url);
  render(
    <ExpoRoot
      context={getMockContext(join(__dirname, '../app'))}
      location="/"
    />,
  );
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await screen.findByLabelText('E-mail', {}, SLOW);
  await device.signIn('login', OWNER);
  await screen.findByRole('button', { name: /^Ben Carter/ }, SLOW);

  router.push(appointmentHref(booking.id));
  await press('Call');
  expect(dial).toHaveBeenCalledWith('tel:+12125550143');
  await press('Always use SMS', 'switch');
  await press('Send');
  await see('Send again');
  expect(sendSMSAsync).toHaveBeenCalledWith(
    '+12125550143',
    expect.stringContaining('you are booked'),
  );

  router.push('/settings/texts');
  await press('Insert {shop}');
  await see(/Reply YES to confirm\.\s?Test Cuts$/);
  await press('Save');
  await see('Templates saved');

  router.push('/absence');
  await press('All day', 'switch');
  await see('1 booking affected');
  await press('Save');
  await press('Cancel booking');
  await press('Send 1 text');
  await press('Send to Ben Carter');
  await see('No texts waiting');
  await waitFor(async () => {
    expect((await first('appointments')).cancellationSentAt).not.toBeNull();
  }, SLOW);
}, 300_000);
