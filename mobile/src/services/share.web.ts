/** The browser's share sheet, where it has one, and `sms:` links. */
import type { ShareOutcome } from '@/src/lib/share-outcome';

export const TRANSITION_MS = 0;

export async function openShareSheet(message: string): Promise<ShareOutcome> {
  try {
    await navigator.share({ text: message });
    return 'shared';
  } catch (error) {
    const dismissed =
      error instanceof DOMException && error.name === 'AbortError';
    return dismissed ? 'cancelled' : 'unavailable';
  }
}

export async function openSms(
  phone: string,
  message: string,
): Promise<ShareOutcome> {
  // Long after a tap the browser ignores the link, and does not say so.
  if (navigator.userActivation?.isActive === false) return 'unavailable';
  const joint = /iPhone|iPad|Macintosh/.test(navigator.userAgent) ? '&' : '?';
  window.open(
    `sms:${phone}${joint}body=${encodeURIComponent(message)}`,
    '_self',
  );
  return 'opened';
}
