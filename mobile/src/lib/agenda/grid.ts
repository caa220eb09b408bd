/** From time to points and back, for barbers in rows and for one barber's timeline. */

import { HOUR, type Span } from '@barbershop/rules/time';
import type { Stacked } from './stack';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  left: number;
  top: number;
}

export interface Grid {
  /** Time runs left to right; otherwise top to bottom. */
  rows: boolean;
  window: Span;
  hourSize: number;
  /** Room before the first minute. */
  inset: number;
  /** Room before each lane: a row's name, or the timeline's hours. */
  gutter: number;
  laneSize: number;
  /** How far text is enlarged. */
  zoom: number;
  content: Size;
}

/** Kept clear at the end, so that anything can be scrolled out from under the Book button. */
export const DOCK_ROOM = 76;
export const RULER_HEIGHT = 24;

const MARGIN = 12;
const TICK = 4;

const ROW = { hour: 176, name: 32, least: 60, most: 112 };
const TIMELINE = { hour: 120, hours: 60 };

export const clamp = (value: number, least: number, most: number): number =>
  Math.max(least, Math.min(most, value));

const hoursLong = (span: Span): number => (span.end - span.start) / HOUR;

/** Rows share the height, within what a block needs; a wide screen stretches the hours. */
export function rowsGrid(
  window: Span,
  lanes: number,
  view: Size,
  zoom: number,
): Grid {
  const gutter = Math.round(ROW.name * (1 + (zoom - 1) / 2));
  const share =
    (view.height - RULER_HEIGHT * zoom - DOCK_ROOM) / lanes - gutter;
  const laneSize = Math.floor(clamp(share, ROW.least * zoom, ROW.most * zoom));
  const hourSize = Math.max(ROW.hour * zoom, view.width / hoursLong(window));
  return {
    rows: true,
    window,
    hourSize,
    inset: 0,
    gutter,
    laneSize,
    zoom,
    content: {
      width: hoursLong(window) * hourSize,
      height: lanes * (gutter + laneSize) + DOCK_ROOM,
    },
  };
}

export function timelineGrid(window: Span, width: number, zoom: number): Grid {
  const gutter = TIMELINE.hours * zoom;
  const hourSize = TIMELINE.hour * zoom;
  return {
    rows: false,
    window,
    hourSize,
    inset: MARGIN,
    gutter,
    laneSize: width - gutter - MARGIN,
    zoom,
    content: {
      width,
      height: hoursLong(window) * hourSize + 2 * MARGIN + DOCK_ROOM,
    },
  };
}

export const offsetOf = (grid: Grid, at: number): number =>
  grid.inset + ((at - grid.window.start) / HOUR) * grid.hourSize;

export const timeAt = (grid: Grid, offset: number): number =>
  grid.window.start + ((offset - grid.inset) / grid.hourSize) * HOUR;

export const timeUnder = (grid: Grid, point: Point): number =>
  timeAt(grid, grid.rows ? point.x : point.y);

export const laneOffset = (grid: Grid, lane: number): number =>
  lane * (grid.gutter + grid.laneSize);

/** A point on a row's name belongs to the nearer row. */
export const laneUnder = (grid: Grid, point: Point, lanes: number): number =>
  grid.rows
    ? clamp(
        Math.floor((point.y - grid.gutter / 2) / laneOffset(grid, 1)),
        0,
        lanes - 1,
      )
    : 0;

/** The place of `span` in the content, cut to the window. */
export function boxOf(
  grid: Grid,
  lane: number,
  span: Span & Partial<Stacked>,
): Box {
  const { track = 0, tracks = 1 } = span;
  const from = offsetOf(grid, Math.max(span.start, grid.window.start));
  const length = offsetOf(grid, Math.min(span.end, grid.window.end)) - from;
  const breadth = grid.laneSize / tracks;
  const side = laneOffset(grid, lane) + grid.gutter + track * breadth;
  return grid.rows
    ? { left: from, top: side, width: length, height: breadth }
    : { left: side, top: from, width: breadth, height: length };
}

/** A lane with its gutter. Inside its band, any lane is laid out as the first. */
export const bandOf = (grid: Grid, lane: number): Box => ({
  ...grid.content,
  ...(grid.rows && { height: laneOffset(grid, 1) }),
  left: 0,
  top: laneOffset(grid, lane),
});

/** A line across every lane. On a timeline it reaches out to the hours. */
export function lineAt(
  grid: Grid,
  lanes: number,
  at: number,
  thickness: number,
): Box {
  const offset = offsetOf(grid, at) - Math.floor(thickness / 2);
  return grid.rows
    ? {
        left: offset,
        top: 0,
        width: thickness,
        height: laneOffset(grid, lanes),
      }
    : {
        left: grid.gutter - TICK,
        top: offset,
        width: grid.laneSize + TICK,
        height: thickness,
      };
}

export const contains = (box: Box, { x, y }: Point): boolean =>
  x >= box.left &&
  x < box.left + box.width &&
  y >= box.top &&
  y < box.top + box.height;
