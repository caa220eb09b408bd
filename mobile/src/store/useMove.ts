import { create } from 'zustand';
import type { Destination } from '@/src/lib/moves';

/** A booking that was picked up on the Agenda. Nothing is saved until it is confirmed. */
export interface Move {
  id: string;
  to: Destination;
  /** The finger is still on it. */
  held: boolean;
}

export const useMove = create<{ move: Move | null }>(() => ({ move: null }));

export const setMove = (move: Move | null): void => useMove.setState({ move });
