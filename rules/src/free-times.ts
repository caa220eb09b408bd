/** Answers "When can you fit me in?". */
import { freeSpans, type Diary } from './availability';
import { clockOf, dayOf, instantOf, DAY, MINUTE, type Span } from './time';

/** Every zone's offset is a multiple of this, so the grid is the wall clock's too. */
export const GRID = 15 * MINUTE;

export interface FreeTime {
  memberId: string;
  start: number;
  /** It leaves no gap too short to sell, before or after. */
  tidy: boolean;
}

export interface Wish {
  /** Where the start may lie. */
  range: Span;
  minutes: number;
  /** The shortest gap that can still be sold. */
  usableMinutes?: number;
  /** The booking being moved. */
  exceptId?: string;
}

/** The second pass of a repeated hour cannot be named by its wall time. */
export const canBePicked = (at: number, zone: string): boolean =>
  instantOf(dayOf(at, zone), clockOf(at, zone), zone) === at;

/** Free starts in time order: each quarter hour, and both ends of each gap. */
export function freeTimes(diary: Diary, wish: Wish): FreeTime[] {
  const { range, minutes, usableMinutes = 30 } = wish;
  const length = minutes * MINUTE;
  const sellable = (gap: number): boolean =>
    gap === 0 || gap >= usableMinutes * MINUTE;
  const around = { start: range.start - DAY, end: range.end + DAY + length };

  return freeSpans(diary, around, wish.exceptId).flatMap((gap) => {
    const last = gap.end - length;
    const starts = new Set([gap.start, last]);
    let at = Math.ceil(Math.max(gap.start, range.start) / GRID) * GRID;
    for (; at < Math.min(last, range.end); at += GRID) starts.add(at);
    return [...starts]
      .filter(
        (start) =>
          start >= Math.max(gap.start, range.start) &&
          start <= last &&
          start < range.end &&
          canBePicked(start, diary.shop.timeZone),
      )
      .sort((a, b) => a - b)
      .map((start) => ({
        memberId: diary.member.id,
        start,
        tidy: sellable(start - gap.start) && sellable(last - start),
      }));
  });
}

/** The `count` free times closest to `wanted`, closest first. */
export const nearestTimes = (
  diary: Diary,
  wish: Wish,
  wanted: number,
  count: number,
): FreeTime[] =>
  freeTimes(diary, wish)
    .sort(
      (a, b) =>
        Math.abs(a.start - wanted) - Math.abs(b.start - wanted) ||
        b.start - a.start,
    )
    .slice(0, count);
