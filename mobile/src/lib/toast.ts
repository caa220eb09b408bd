import { Refusal } from '@barbershop/rules/refusal';
import { StorageFull, Unreachable } from '@barbershop/sync/errors';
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

const WORDED_FOR_USERS = [Refusal, Unreachable, StorageFull];

export function messageOf(error: unknown): string {
  if (typeof error === 'string') return error;
  return WORDED_FOR_USERS.some((kind) => error instanceof kind)
    ? (error as Error).message
    : t('common.failed');
}

export const toastError = (error: unknown): void =>
  toast(messageOf(error), { error: true });
