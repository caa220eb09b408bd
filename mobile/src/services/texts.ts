/** Hands a client's text to another app. Nothing here is ever waited for. */
import { dayOf, dayStart, iso } from '@barbershop/rules/time';
import { setStringAsync } from 'expo-clipboard';
import { t } from '@/src/i18n';
import {
  composeText,
  type ClientText,
  type TextRequest,
} from '@/src/lib/owed-texts';
import type { ShareOutcome } from '@/src/lib/share-outcome';
import { toast, toastError } from '@/src/lib/toast';
import { device, now } from '@/src/services/device';
import { TRANSITION_MS, openShareSheet, openSms } from '@/src/services/share';
import { markShared, requestOf, requeueTexts } from '@/src/services/text-marks';
import { useTexts } from '@/src/store/useTexts';

export type Channel = 'share' | 'sms' | 'copy';

/** The form that saved the booking gets this long to leave the screen. */
const LEAVING_MS = 1000;
const DOUBLE_TAP_MS = 600;

const sharedHandlers = new Set<(text: ClientText) => void>();

/** Hears of each text that left for another app. */
export function onTextShared(handler: (text: ClientText) => void): () => void {
  sharedHandlers.add(handler);
  return () => void sharedHandlers.delete(handler);
}

async function copy(message: string): Promise<boolean> {
  return setStringAsync(message).catch(() => false);
}

async function copyAsWell(message: string): Promise<boolean> {
  const done = await copy(message);
  if (done) toast(t('texts.noPhoneCopied'));
  return done;
}

async function handOver(
  { phone, message }: ClientText,
  channel: Channel,
): Promise<ShareOutcome> {
  if (channel === 'copy') {
    if (await copy(message)) return 'opened';
    toastError(t('texts.copyFailed'));
    return 'unavailable';
  }
  if (phone && channel === 'sms') {
    const outcome = await openSms(phone, message);
    if (outcome !== 'unavailable') return outcome;
  }
  return openShareSheet(message);
}

async function deliver(request: TextRequest, wanted?: Channel): Promise<void> {
  const { book } = device.state;
  const text = book && composeText(book, request);
  if (!text) return;
  const channel = wanted ?? (useTexts.getState().alwaysSms ? 'sms' : 'share');
  // Not awaited: a browser shares only straight after a tap.
  const copied = !text.phone && channel !== 'copy' && copyAsWell(text.message);
  const outcome = await handOver(text, channel);
  if (outcome === 'unavailable') useTexts.setState({ shown: request });
  if (outcome === 'unavailable' || outcome === 'cancelled') return;

  useTexts.setState({ shown: null });
  sharedHandlers.forEach((handler) => handler(text));
  await markShared(text);
  if (outcome === 'shared') return;
  const notSent = {
    label: t('texts.notSent'),
    onPress: () => void requeueTexts([requestOf(text)]),
  };
  const left = (await copied) ? 'texts.sharedAndCopied' : 'texts.shared';
  toast(t(channel === 'copy' ? 'texts.copied' : left), {
    action: text.kind === 'reminder' ? undefined : notSent,
  });
}

let latestTap: string | null = null;

/** For a tap on a Send button. Without a channel it takes this device's usual one. */
export function sendText(request: TextRequest, channel?: Channel): void {
  const tap = [request.kind, channel, ...request.appointmentIds].join();
  if (tap === latestTap) return;
  latestTap = tap;
  // Timed, because a share sheet's promise may never settle.
  setTimeout(() => {
    if (latestTap === tap) latestTap = null;
  }, DOUBLE_TAP_MS);
  void deliver(request, channel);
}

const noFormOpen = (): boolean => useTexts.getState().holds === 0;

function formsClosed(): Promise<boolean> {
  if (noFormOpen()) return Promise.resolve(true);
  return new Promise((resolve) => {
    const finish = (): void => {
      clearTimeout(timer);
      unsubscribe();
      resolve(noFormOpen());
    };
    const timer = setTimeout(finish, LEAVING_MS);
    const unsubscribe = useTexts.subscribe(() => noFormOpen() && finish());
  });
}

/** A booking written down days later needs no text; one for earlier today may. */
function worthOffering({ appointmentIds }: TextRequest): boolean {
  const { book } = device.state;
  if (!book) return false;
  const { timeZone } = book.shop;
  const midnight = iso(dayStart(dayOf(now(), timeZone), timeZone));
  return appointmentIds.some(
    (id) => (book.appointments.get(id)?.start ?? '') >= midnight,
  );
}

/** Opens the text after a save, once the screen is still. Over a form it stays owed. */
export function offerText(request: TextRequest): void {
  void formsClosed().then((closed) => {
    if (!closed || !worthOffering(request)) return;
    setTimeout(() => noFormOpen() && deliver(request), TRANSITION_MS);
  });
}
