/** The part of the board that fills the screen. */
import { overlaps, type Span } from '@barbershop/rules/time';
import {
  DOCK_ROOM,
  clamp,
  laneOffset,
  offsetOf,
  timeUnder,
  type Grid,
  type Point,
  type Size,
} from './grid';

const LEAD = 12;

export interface Sight extends Span {
  /** The scroll position that shows it. */
  corner: Point;
  firstLane: number;
  lastLane: number;
}

/** What `view` shows when it is scrolled to `wanted`, or as far as it goes. */
export function sightAt(grid: Grid, view: Size, wanted: Point): Sight {
  const corner = {
    x: clamp(wanted.x, 0, grid.content.width - view.width),
    y: clamp(wanted.y, 0, grid.content.height - view.height),
  };
  const far = { x: corner.x + view.width, y: corner.y + view.height };
  const laneAt = ({ y }: Point): number =>
    grid.rows ? Math.floor(y / laneOffset(grid, 1)) : 0;
  return {
    corner,
    start: timeUnder(grid, corner),
    end: timeUnder(grid, far),
    firstLane: laneAt(corner),
    lastLane: laneAt(far),
  };
}

export const shows = (sight: Sight, lane: number, span: Span): boolean =>
  lane >= sight.firstLane && lane <= sight.lastLane && overlaps(span, sight);

/** `from`, moved along the hours to just before `at`. */
export const towardTime = (grid: Grid, from: Point, at: number): Point => ({
  ...from,
  [grid.rows ? 'x' : 'y']: offsetOf(grid, at) - LEAD,
});

/** `from`, moved as little as brings a barber's row clear of the Book button. */
export function towardLane(
  grid: Grid,
  view: Size,
  from: Point,
  lane: number,
): Point {
  if (!grid.rows || lane < 0) return from;
  const least = laneOffset(grid, lane + 1) + DOCK_ROOM - view.height;
  const y = Math.min(laneOffset(grid, lane), Math.max(least, from.y));
  return { ...from, y };
}
