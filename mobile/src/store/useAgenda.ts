import type { Day } from '@barbershop/rules/records';
import { dayOf } from '@barbershop/rules/time';
import { create } from 'zustand';
import { currentBook, now } from '@/src/services/device';
import { useDevice } from '@/src/store/useDevice';
import { setMove } from '@/src/store/useMove';

/** Where to scroll. Each request is a new object, so asking twice scrolls twice. */
export interface Aim {
  at?: number;
  memberId?: string;
}

export type SheetName = 'month' | 'options' | 'list' | 'cancelled';

interface AgendaState {
  /** Null follows today, across midnight too. */
  day: Day | null;
  /** The one barber whom the owner is looking at. */
  focusId: string | null;
  aim: Aim;
  sheet: SheetName | null;
}

const AT_START: AgendaState = {
  day: null,
  focusId: null,
  aim: {},
  sheet: null,
};

export const useAgenda = create<AgendaState>(() => AT_START);

useDevice.subscribe((state, before) => {
  if (state.book?.me.id !== before.book?.me.id) {
    useAgenda.setState(AT_START);
    setMove(null);
  }
});

export function pickDay(day: Day, aim: Aim = {}): void {
  const today = dayOf(now(), currentBook().shop.timeZone);
  useAgenda.setState({ day: day === today ? null : day, aim });
}

export const focusOn = (focusId: string | null): void =>
  useAgenda.setState({ focusId, aim: {} });

/** Picks the day of `start` and scrolls there. It does not navigate. */
export function showInAgenda(start: number, memberId?: string): void {
  if (memberId && useAgenda.getState().focusId) focusOn(memberId);
  pickDay(dayOf(start, currentBook().shop.timeZone), { at: start, memberId });
}

export const openSheet = (sheet: SheetName): void =>
  useAgenda.setState({ sheet });

export const closeSheet = (): void => useAgenda.setState({ sheet: null });
