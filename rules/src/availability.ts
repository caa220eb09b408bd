/** Whether a barber can take a booking at a given time. */
import { workingSpans } from './hours';
import type { Absence, Appointment, Member, Shop } from './records';
import { Refusal } from './refusal';
import { subtractSpans } from './spans';
import { overlaps, spanOf, type Span } from './time';

export type Hold = Pick<
  Appointment,
  'id' | 'memberId' | 'start' | 'end' | 'status' | 'conflict'
>;

/** One barber's time. The lists may hold more than is relevant. */
export interface Diary {
  shop: Pick<Shop, 'openingHours' | 'timeZone'>;
  member: Pick<Member, 'id' | 'workingHours'>;
  absences: readonly Pick<Absence, 'memberId' | 'start' | 'end'>[];
  appointments: readonly Hold[];
}

/** A wanted time. With an `id`, that booking is not in its own way. */
export interface Slot extends Span {
  id?: string;
}

export const SLOT_CODES = ['overlap', 'outside_hours', 'absence'] as const;
export type SlotCode = (typeof SLOT_CODES)[number];

export const isSlotCode = (code: string | undefined): code is SlotCode =>
  SLOT_CODES.some((known) => known === code);

/** A no-show keeps its slot; a conflict never had one. */
export const holdsSlot = (
  booking: Pick<Hold, 'status' | 'conflict'>,
): boolean => booking.status !== 'cancelled' && !booking.conflict;

const bookedSpans = (diary: Diary, exceptId?: string): Span[] =>
  diary.appointments
    .filter(
      (other) =>
        other.memberId === diary.member.id &&
        other.id !== exceptId &&
        holdsSlot(other),
    )
    .map(spanOf);

export const absentSpans = (diary: Diary): Span[] =>
  diary.absences
    .filter(({ memberId }) => memberId === null || memberId === diary.member.id)
    .map(spanOf);

/** Why the slot cannot be booked, or null if it can. */
export function slotProblem(
  diary: Diary,
  slot: Slot,
  overrideHours = false,
): SlotCode | null {
  const inTheWay = (span: Span): boolean => overlaps(span, slot);
  if (bookedSpans(diary, slot.id).some(inTheWay)) return 'overlap';
  if (overrideHours) return null;
  const [open] = workingSpans(diary.shop, diary.member, slot);
  if (open?.start !== slot.start || open.end !== slot.end) {
    return 'outside_hours';
  }
  return absentSpans(diary).some(inTheWay) ? 'absence' : null;
}

export const slotTaken = (code: SlotCode): Refusal =>
  new Refusal(409, code, 'Slot taken');

export function assertSlotFree(
  diary: Diary,
  booking: Pick<Appointment, 'id' | 'start' | 'end'>,
  overrideHours = false,
): void {
  const slot = { id: booking.id, ...spanOf(booking) };
  const problem = slotProblem(diary, slot, overrideHours);
  if (problem) throw slotTaken(problem);
}

/** The parts of `range` that can still be booked. */
export const freeSpans = (
  diary: Diary,
  range: Span,
  exceptId?: string,
): Span[] =>
  subtractSpans(workingSpans(diary.shop, diary.member, range), [
    ...absentSpans(diary),
    ...bookedSpans(diary, exceptId),
  ]);
