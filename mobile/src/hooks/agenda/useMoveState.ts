import type { SlotCode } from '@barbershop/rules/availability';
import type { Appointment } from '@barbershop/rules/records';
import { isFinal } from '@barbershop/rules/status';
import type { Span } from '@barbershop/rules/time';
import { useDeferredValue } from 'react';
import { useBook } from '@/src/hooks/useBook';
import { moveProblem, movedSpan, staysPut } from '@/src/lib/agenda/move';
import { useMove, type Move } from '@/src/store/useMove';

export interface MoveState extends Move {
  booking: Appointment;
  span: Span;
  /** It is still where it was picked up. */
  unmoved: boolean;
  problem: SlotCode | null;
}

/**
 * The booking that is picked up, judged against the book as it changes. Under
 * a moving finger it follows in the background, so that a step fits in a frame.
 */
export function useMoveState(): MoveState | null {
  const latest = useMove((state) => state.move);
  const lagging = useDeferredValue(latest);
  const move = latest?.held && lagging?.held ? lagging : latest;
  const book = useBook((whole) => move && whole);
  const booking = move && book?.appointments.get(move.id);
  if (!book || !booking || isFinal(booking.status)) return null;
  const unmoved = staysPut(booking, move.to);
  return {
    ...move,
    booking,
    span: movedSpan(booking, move.to),
    unmoved,
    problem: unmoved ? null : moveProblem(book, booking, move.to),
  };
}
