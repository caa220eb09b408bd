/** Answers "When can you fit me in?". */
import { freeSpans, type Diary } from './availability';
import { canBePicked, DAY, MINUTE, type Span } from './time';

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

/** `freeTimes` for any part of the wish's range, from one reading of the diary. */
export function freeTimesByPart(
  diary: Diary,
  wish: Wish,
): (part: Span) => FreeTime[] {
  const { range, minutes, usableMinutes = 30 } = wish;
  const length = minutes * MINUTE;
  const sellable = (gap: number): boolean =>
    gap === 0 || gap >= usableMinutes * MINUTE;
  const around = { start: range.start - DAY, end: range.end + DAY + length };
  const gaps = freeSpans(diary, around, wish.exceptId);

  return (part) =>
    gaps.flatMap((gap) => {
      const [first, last] = [Math.max(gap.start, part.start), gap.end - length];
      if (first > last || first >= part.end) return [];
      const starts = new Set([gap.start]);
      let at = Math.ceil(first / GRID) * GRID;
      for (; at < Math.min(last, part.end); at += GRID) starts.add(at);
      return [...starts.add(last)]
        .filter(
          (start) =>
            start >= first &&
            start < part.end &&
            canBePicked(start, diary.shop.timeZone),
        )
        .map((start) => ({
          memberId: diary.member.id,
          start,
          tidy: sellable(start - gap.start) && sellable(last - start),
        }));
    });
}

/** Free starts in time order: each quarter hour, and both ends of each gap. */
export const freeTimes = (diary: Diary, wish: Wish): FreeTime[] =>
  freeTimesByPart(diary, wish)(wish.range);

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
