/** Standing appointments. Each visit is an ordinary appointment. */
import type { Appointment } from './records';
import { isAwaited } from './status';
import {
  addDays,
  clockOf,
  dayOf,
  daysBetween,
  instantFrom,
  overlaps,
  type Span,
} from './time';

/** The same weekday and wall time; a time that the clocks skip gives their change. */
export const weeksAfter = (
  start: number,
  weeks: number,
  zone: string,
): number =>
  weeks === 0
    ? start
    : instantFrom(
        addDays(dayOf(start, zone), 7 * weeks),
        clockOf(start, zone),
        zone,
      );

export interface Rhythm {
  everyWeeks: number;
  /** How many in all, the first included. */
  visits: number;
}

export const seriesStarts = (
  first: number,
  { everyWeeks, visits }: Rhythm,
  zone: string,
): number[] =>
  Array.from({ length: visits }, (_, index) =>
    weeksAfter(first, index * everyWeeks, zone),
  );

type SeriesVisit = Pick<Appointment, 'seriesId' | 'start' | 'status'>;

/** The later visits of this one's series that are still to happen, in time order. */
export const followingVisits = <Visit extends SeriesVisit>(
  all: Iterable<Visit>,
  booking: SeriesVisit,
): Visit[] =>
  booking.seriesId === null
    ? []
    : [...all]
        .filter(
          (visit) =>
            visit.seriesId === booking.seriesId &&
            visit.start > booking.start &&
            isAwaited(visit.status),
        )
        .sort((a, b) => Date.parse(a.start) - Date.parse(b.start));

/**
 * Where a later visit goes when an earlier one moves. Counting in whole weeks
 * brings a visit that was once moved by a day back into the rhythm.
 */
export function followMove(
  visitStart: number,
  move: { from: number; to: number },
  zone: string,
): number {
  const days = daysBetween(dayOf(move.from, zone), dayOf(visitStart, zone));
  return weeksAfter(move.to, Math.round(days / 7), zone);
}

export interface Place extends Span {
  memberId: string;
}

export const clash = (a: Place, b: Place): boolean =>
  a.memberId === b.memberId && overlaps(a, b);

/**
 * Moves are checked one at a time, so each must come after the move that frees
 * its place. Two that swap places have no such order, and stay as given.
 */
export function inSafeOrder<Move extends Place & { from?: Place }>(
  moves: Move[],
): Move[] {
  const left = [...moves];
  const ordered: Move[] = [];
  const isClear = (move: Move): boolean =>
    !left.some(
      (other) => other !== move && other.from && clash(other.from, move),
    );
  while (left.length)
    ordered.push(...left.splice(Math.max(0, left.findIndex(isClear)), 1));
  return ordered;
}
