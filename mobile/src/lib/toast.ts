import { Refusal } from '@barbershop/rules/refusal';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { t } from '@/src/i18n';

export interface Toast {
  message: string;
  error?: boolean;
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ current: Toast | null }>(() => ({
  current: null,
}));

export const dismissToast = (): void => useToast.setState({ current: null });

export function toast(
  message: string,
  options: Omit<Toast, 'message'> = {},
): void {
  useToast.setState({ current: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Only a refusal is worded for the user; any other error gets a general line. */
export function toastError(error: unknown): void {
  if (typeof error === 'string') toast(error, { error: true });
  else if (error instanceof Refusal) toast(error.message, { error: true });
  else toast(t('common.failed'), { error: true });
}
