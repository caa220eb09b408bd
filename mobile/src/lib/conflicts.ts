import { minutesLong } from '@barbershop/rules/appointments';
import { slotProblem } from '@barbershop/rules/availability';
import type { FreeTime } from '@barbershop/rules/free-times';
import type { Appointment } from '@barbershop/rules/records';
import { showsConflict } from '@barbershop/rules/status';
import { spanOf } from '@barbershop/rules/time';
import { diaryOf, type Book } from '@barbershop/sync/book';
import { byStart } from '@/src/lib/lookups';
import { memoizeOn } from '@/src/lib/memoize';
import { nearestFree } from '@/src/lib/moves';
import { explainSlot, slotReason } from '@/src/lib/slot-reason';

export const conflictsIn = memoizeOn((appointments: Book['appointments']) =>
  [...appointments.values()].filter(showsConflict).sort(byStart),
);

export interface WaysOut {
  /** What is in the way, or null if the wanted time has come free. */
  obstacle: string | null;
  times: FreeTime[];
}

export function waysOut(
  book: Book,
  booking: Appointment,
  now: number,
): WaysOut {
  const { id, memberId } = booking;
  const slot = { id, memberId, ...spanOf(booking) };
  const member = book.members.get(memberId);
  if (!member?.active)
    return { obstacle: slotReason('outside_hours'), times: [] };
  const problem = slotProblem(diaryOf(book, member, slot), slot);
  if (!problem) return { obstacle: null, times: [] };
  const wanted = { ...slot, minutes: minutesLong(booking), exceptId: id };
  return {
    obstacle: explainSlot(book, problem, slot),
    times: nearestFree(book, wanted, now),
  };
}
