/** What this device knows about its reminders. The server keeps none of it. */
import { iso } from '@barbershop/rules/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { alertId, remindersDue } from '@/src/lib/reminders';
import { device, now } from '@/src/services/device';
import type { Permission } from '@/src/services/push/gateway';

const KEY = 'barbershop/reminders';

interface Ledger {
  /** The alerts that were shown, or handed to the system to show. */
  announced: string[];
  /** The reminders that were sent or skipped. */
  done: string[];
  /** "Not now" was the answer to turning notifications on. */
  declined: boolean;
}

const BLANK: Ledger = { announced: [], done: [], declined: false };

export const useReminders = create<Ledger & { permission: Permission | null }>(
  () => ({ ...BLANK, permission: null }),
);

export async function loadLedger(): Promise<void> {
  try {
    const stored = await AsyncStorage.getItem(KEY);
    if (stored) useReminders.setState(JSON.parse(stored) as Ledger);
  } catch {
    // Without it, the worst is a reminder seen twice.
  }
}

export async function writeLedger(changes: Partial<Ledger>): Promise<void> {
  const before = useReminders.getState();
  const { announced, done, declined } = { ...before, ...changes };
  const from = iso(now());
  const upcoming = (ids: string[]): string[] =>
    [...new Set(ids)].filter((id) => id > from).sort();
  const ledger = {
    announced: upcoming(announced),
    done: upcoming(done),
    declined,
  };
  const text = JSON.stringify(ledger);
  if (JSON.stringify(before, Object.keys(BLANK)) === text) return;
  useReminders.setState(ledger);
  // With storage full, it still holds until the app closes.
  await AsyncStorage.setItem(KEY, text).catch(() => undefined);
}

export async function eraseLedger(): Promise<void> {
  useReminders.setState(BLANK);
  await AsyncStorage.removeItem(KEY);
}

/** Takes them off "Reminders due". One that is not yet due will still come. */
export function markReminded(appointmentIds: string[]): void {
  const { book } = device.state;
  if (!book) return;
  const { done } = useReminders.getState();
  const ids = remindersDue(book, now(), done)
    .filter(({ id }) => appointmentIds.includes(id))
    .map((booking) => alertId(booking, 'reminder'));
  void writeLedger({ done: [...done, ...ids] });
}
