import { GRID } from '@barbershop/rules/free-times';
import { MINUTE, type Span } from '@barbershop/rules/time';

/** Anything shorter is too thin for a thumb, and joins its neighbour. */
const THINNEST = 10 * MINUTE;

/** Cuts free time at the quarter hours. The first piece starts where the gap does. */
export function slotsIn(gap: Span): Span[] {
  const slots: Span[] = [];
  let start = gap.start;
  let cut = Math.ceil((start + THINNEST) / GRID) * GRID;
  for (; cut <= gap.end - THINNEST; cut += GRID) {
    slots.push({ start, end: cut });
    start = cut;
  }
  return [...slots, { start, end: gap.end }];
}
