import { setStringAsync } from 'expo-clipboard';
import { sendSMSAsync } from 'expo-sms';
import { Platform, Share } from 'react-native';
import { useToast } from '@/src/lib/toast';
import { device, save } from '@/src/services/device';
import { openShareSheet, openSms } from '@/src/services/share';
import { offerText, sendText } from '@/src/services/texts';
import { loadAlwaysSms, setAlwaysSms, useTexts } from '@/src/store/useTexts';

jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('@/src/services/device', () => ({
  device: { state: {} },
  save: jest.fn(),
  now: () => Date.parse('2027-02-08T12:00:00.000Z'),
}));

const ios = Platform.OS === 'ios';
const share = jest.spyOn(Share, 'share');
const START = '2027-02-09T10:00:00.000Z';
const WORDS = 'Ben, 10:00 with Marco';
const request = { kind: 'confirmation', appointmentIds: ['visit'] };
const byId = (row) => new Map([[row.id, row]]);

function holdBook({ phone = '+12125550143', ...booking } = {}) {
  device.state.book = {
    shop: {
      timeZone: 'UTC',
      hourCycle: 'h23',
      confirmTemplate: '{client}, {time} with {barber}',
    },
    members: byId({ id: 'marco', displayName: 'Marco', active: true }),
    clients: byId({ id: 'ben', name: 'Ben', phone }),
    appointments: byId({
      id: 'visit',
      clientId: 'ben',
      memberId: 'marco',
      start: START,
      status: 'booked',
      ...booking,
    }),
  };
}

const wait = (ms = 5000) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => {
  jest.useFakeTimers();
  share.mockReset().mockResolvedValue({ action: Share.sharedAction });
  sendSMSAsync
    .mockReset()
    .mockResolvedValue({ result: ios ? 'sent' : 'unknown' });
  setStringAsync.mockReset().mockResolvedValue(true);
  save.mockReset().mockResolvedValue({});
  useTexts.setState({ shown: null, holds: 0, alwaysSms: false });
  useToast.setState({ current: null });
  holdBook();
});
afterEach(() => jest.useRealTimers());

describe('the adapters', () => {
  test('only iOS can say that a text was shared', async () => {
    expect(await openShareSheet(WORDS)).toBe(ios ? 'shared' : 'opened');
    expect(share).toHaveBeenCalledWith({ message: WORDS });
  });

  test('a dismissed sheet is cancelled, and a failing one unavailable', async () => {
    share.mockResolvedValueOnce({ action: Share.dismissedAction });
    expect(await openShareSheet(WORDS)).toBe('cancelled');
    share.mockRejectedValueOnce(new Error('No activity'));
    expect(await openShareSheet(WORDS)).toBe('unavailable');
  });

  test.each([
    ['sent', 'shared'],
    ['unknown', 'opened'],
    ['cancelled', 'cancelled'],
  ])('the composer’s %s is %s', async (result, outcome) => {
    sendSMSAsync.mockResolvedValue({ result });
    expect(await openSms('+12125550143', WORDS)).toBe(outcome);
    expect(sendSMSAsync).toHaveBeenCalledWith('+12125550143', WORDS);
  });
});

describe('sending', () => {
  test('marks the booking with what the text said', async () => {
    sendText(request);
    await wait();
    expect(save.mock.calls).toEqual([
      [
        [
          {
            table: 'appointments',
            id: 'visit',
            patch: {
              confirmationSentAt: '2027-02-08T12:00:00.000Z',
              sharedFor: { start: START, memberId: 'marco' },
            },
          },
        ],
      ],
    ]);
    expect(useToast.getState().current?.action?.label).toBe(
      ios ? undefined : 'Not sent?',
    );
  });

  test('a double tap opens one sheet, and one that never answers blocks nothing', async () => {
    share.mockReturnValue(new Promise(() => undefined));
    sendText(request);
    sendText(request);
    await wait();
    expect(share).toHaveBeenCalledTimes(1);
    sendText(request);
    await wait();
    expect(share).toHaveBeenCalledTimes(2);
    expect(save).not.toHaveBeenCalled();
  });

  test.each([
    ['moved', () => holdBook({ start: '2027-02-09T09:30:00.000Z' })],
    ['cancelled', () => holdBook({ status: 'cancelled' })],
    ['signed out of', () => (device.state.book = null)],
  ])('a booking %s while the sheet is open gets no mark', async (_, change) => {
    share.mockImplementation(async () => {
      change();
      return { action: Share.sharedAction };
    });
    sendText(request);
    await wait();
    expect(share).toHaveBeenCalledTimes(1);
    expect(save).not.toHaveBeenCalled();
  });

  test('"Always use SMS" is remembered, and falls back to the share sheet', async () => {
    await setAlwaysSms(true);
    useTexts.setState({ alwaysSms: false });
    await loadAlwaysSms();
    sendText(request);
    await wait();
    expect(sendSMSAsync).toHaveBeenCalledTimes(1);
    expect(share).not.toHaveBeenCalled();

    sendSMSAsync.mockRejectedValue(new Error('No SMS app'));
    sendText(request);
    await wait();
    expect(share).toHaveBeenCalledWith({ message: WORDS });
  });

  test('with no phone the text is copied as well', async () => {
    holdBook({ phone: null });
    useTexts.setState({ alwaysSms: true });
    sendText(request);
    await wait();
    expect(setStringAsync).toHaveBeenCalledWith(WORDS);
    expect(share).toHaveBeenCalledWith({ message: WORDS });
    expect(sendSMSAsync).not.toHaveBeenCalled();
  });

  test('with no share sheet the app shows the text, still unsent', async () => {
    share.mockRejectedValue(new Error('No activity'));
    sendText(request);
    await wait();
    expect(useTexts.getState().shown).toEqual(request);
    expect(save).not.toHaveBeenCalled();
  });
});

describe('after a save', () => {
  test('the text waits for the form to leave', async () => {
    useTexts.setState({ holds: 1 });
    offerText(request);
    await wait(800);
    useTexts.setState({ holds: 0 });
    await wait(0);
    expect(share).not.toHaveBeenCalled();
    await wait();
    expect(share).toHaveBeenCalledTimes(1);
  });

  test('it never opens over another form, nor when that one closes', async () => {
    useTexts.setState({ holds: 1 });
    offerText(request);
    await wait();
    useTexts.setState({ holds: 0 });
    await wait();
    expect(share).not.toHaveBeenCalled();
  });

  test.each([
    { conflict: true },
    { status: 'checked_in' },
    { start: '2027-02-07T10:00:00.000Z' },
  ])('nothing opens for %j', async (booking) => {
    holdBook(booking);
    offerText(request);
    await wait();
    expect(share).not.toHaveBeenCalled();
  });
});
