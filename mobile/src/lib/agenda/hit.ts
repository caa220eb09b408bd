import type { Span } from '@barbershop/rules/time';
import { boxOf, contains, laneUnder, type Grid, type Point } from './grid';
import type { Away, Lane, Placed } from './plan';
import { slotsIn } from './slots';

/** What lies at a point, from the top down. */
export interface Hit {
  lane?: Lane;
  block?: Placed;
  away?: Away;
  slot?: Span;
}

export function hitAt(grid: Grid, lanes: Lane[], point: Point): Hit {
  const index = laneUnder(grid, point, lanes.length);
  const lane = lanes[index];
  const touched = (span: Span): boolean =>
    contains(boxOf(grid, index, span), point);
  return {
    lane,
    block: lane?.blocks.find(touched),
    away: lane?.away.find(touched),
    slot: lane?.free.flatMap(slotsIn).find(touched),
  };
}
