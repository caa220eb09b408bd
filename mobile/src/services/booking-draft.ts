/** An unfinished booking form, kept through a phone call, a kill or a refusal. */
import type { Refusal } from '@barbershop/rules/refusal';
import { DAY } from '@barbershop/rules/time';
import { cachePrefix } from '@barbershop/sync/keys';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type {
  BookingValues,
  FormRoute,
  Opening,
} from '@/src/lib/booking/values';
import { device, now } from '@/src/services/device';

/** Raise it when `Draft` changes shape; a draft of another format is dropped. */
const FORMAT = 1;

export interface Draft {
  route: FormRoute;
  opening: Opening;
  values: BookingValues;
}

interface Stored {
  format: number;
  at: number;
  draft: Draft;
}

interface DraftState {
  /** The member whose stored draft has been read. */
  memberId: string | null;
  /** For the next form on its route to take. */
  waiting: (Draft & { refusal?: Refusal }) | null;
}

export const useDraft = create<DraftState>(() => ({
  memberId: null,
  waiting: null,
}));

// Among the cache's keys, so that it goes wherever this member's data is wiped.
const keyOf = (memberId: string): string => `${cachePrefix(memberId)}draft`;

async function read(memberId: string): Promise<Draft | null> {
  const text = await AsyncStorage.getItem(keyOf(memberId));
  if (!text) return null;
  const { format, at, draft } = JSON.parse(text) as Stored;
  if (format !== FORMAT || now() - at > DAY) return null;
  const saved =
    draft.opening.mode === 'new' &&
    device.state.book?.appointments.has(draft.values.id);
  return saved ? null : draft;
}

export async function loadDraft(memberId: string): Promise<void> {
  const waiting = await read(memberId).catch(() => null);
  if (device.state.book?.me.id === memberId)
    useDraft.setState({ memberId, waiting });
}

/** Null removes it. With storage full the form still works, so a failure is not reported. */
export function storeDraft(memberId: string, draft: Draft | null): void {
  // A form that closes because the sign-in lapsed keeps its draft for the return.
  if (device.state.book?.me.id !== memberId) return;
  const stored =
    draft && ({ format: FORMAT, at: now(), draft } satisfies Stored);
  const write = stored
    ? AsyncStorage.setItem(keyOf(memberId), JSON.stringify(stored))
    : AsyncStorage.removeItem(keyOf(memberId));
  write.catch(() => undefined);
}

/** Reopens a form that has already closed, because the server refused it. */
export function bringBack(
  memberId: string,
  draft: Draft,
  refusal: Refusal,
): void {
  if (useDraft.getState().memberId === memberId)
    useDraft.setState({ waiting: { ...draft, refusal } });
}

const nameOf = ({ pathname, params }: FormRoute): string =>
  JSON.stringify([pathname, Object.entries(params).sort()]);

export function waitingAt(route: FormRoute): DraftState['waiting'] {
  const { waiting } = useDraft.getState();
  return waiting && nameOf(waiting.route) === nameOf(route) ? waiting : null;
}
