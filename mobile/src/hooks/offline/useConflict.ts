import type { Appointment } from '@barbershop/rules/records';
import { useBook } from '@/src/hooks/useBook';
import { useNow } from '@/src/hooks/useNow';
import { conflictsIn, waysOut, type WaysOut } from '@/src/lib/conflicts';
import { toastError } from '@/src/lib/toast';
import { currentBook } from '@/src/services/device';
import { moveAndText } from '@/src/services/move';
import { showInAgenda } from '@/src/store/useAgenda';

interface Conflict extends WaysOut {
  moveTo: (start: number) => void;
}

/** `onAllFixed` runs when this was the last conflict and the move held. */
export function useConflict(
  booking: Appointment,
  onAllFixed: () => void,
): Conflict {
  const book = useBook((whole) => whole);
  const now = useNow();
  const { memberId } = booking;

  async function move(start: number): Promise<void> {
    const refusal = await moveAndText(booking, { memberId, start });
    if (refusal) return toastError(refusal);
    showInAgenda(start, memberId);
    if (!conflictsIn(currentBook().appointments).length) onAllFixed();
  }

  return {
    ...waysOut(book, booking, now),
    moveTo: (start) => void move(start).catch(toastError),
  };
}
