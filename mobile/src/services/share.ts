/** The phone's share sheet and SMS composer. On iOS these promises may never settle. */
import { sendSMSAsync } from 'expo-sms';
import { Platform, Share } from 'react-native';
import type { ShareOutcome } from '@/src/lib/share-outcome';

/** iOS drops a share sheet that opens while a screen or a modal is leaving. */
export const TRANSITION_MS = Platform.OS === 'ios' ? 550 : 150;

export async function openShareSheet(message: string): Promise<ShareOutcome> {
  try {
    const { action } = await Share.share({ message });
    if (action === Share.dismissedAction) return 'cancelled';
    // Android answers as soon as its chooser is launched.
    return Platform.OS === 'android' ? 'opened' : 'shared';
  } catch {
    return 'unavailable';
  }
}

const SMS_OUTCOMES = {
  sent: 'shared',
  unknown: 'opened',
  cancelled: 'cancelled',
} as const;

export async function openSms(
  phone: string,
  message: string,
): Promise<ShareOutcome> {
  try {
    return SMS_OUTCOMES[(await sendSMSAsync(phone, message)).result];
  } catch {
    // A tablet, or a phone with no SMS app.
    return 'unavailable';
  }
}
