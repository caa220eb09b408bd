import { MINUTE, type Span } from '@barbershop/rules/time';
import { clamp } from './grid';

export const STEP = 5 * MINUTE;
/** A neighbour pulls from further than the grid does, so that gaps close easily. */
const PULL = 4 * MINUTE;

/** Where a dragged booking of this `length` lands: against a neighbour, or on 5 minutes. */
export function snapStart(
  wanted: number,
  length: number,
  neighbours: Span[],
  window: Span,
): number {
  const distance = (at: number): number => Math.abs(at - wanted);
  const [edge] = neighbours
    .flatMap(({ start, end }) => [end, start - length])
    .filter((at) => distance(at) <= PULL)
    .sort((a, b) => distance(a) - distance(b));
  const start = edge ?? Math.round(wanted / STEP) * STEP;
  return clamp(start, window.start, window.end - length);
}

const EDGE = 48;
const TOP_SPEED = 0.7;

/** Points a millisecond to scroll for a finger at `position` of a view this long. */
export function edgeSpeed(position: number, length: number): number {
  const depth =
    Math.max(0, position - (length - EDGE)) - Math.max(0, EDGE - position);
  return clamp(depth / EDGE, -1, 1) * TOP_SPEED;
}
