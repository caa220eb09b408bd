/** A week shares one axis, so it is laid out by the shop's clock, not by elapsed time. */
import type { Day } from '@barbershop/rules/records';
import {
  clockOf,
  dayOf,
  daysBetween,
  minutesOf,
  type Span,
} from '@barbershop/rules/time';
import type { DayPlan } from './plan';

/** Minutes on the clock since the midnight that began `day`. */
export const clockSpan = (span: Span, day: Day, zone: string): Span => {
  const minutes = (at: number): number =>
    daysBetween(day, dayOf(at, zone)) * 24 * 60 + minutesOf(clockOf(at, zone));
  return { start: minutes(span.start), end: minutes(span.end) };
};

export function weekAxis(plans: DayPlan[], zone: string): Span {
  const windows = plans.map(({ window, day }) => clockSpan(window, day, zone));
  return {
    start: Math.min(...windows.map(({ start }) => start)),
    end: Math.max(...windows.map(({ end }) => end)),
  };
}

type Percent = `${number}%`;

/** Where `span` lies along `whole`, for a drawing that stretches to fit. */
export function shareOf(
  span: Span,
  whole: Span,
): { from: Percent; length: Percent } {
  const percent = (length: number): Percent =>
    `${(100 * Math.max(0, length)) / (whole.end - whole.start)}%`;
  const start = Math.max(span.start, whole.start);
  return {
    from: percent(start - whole.start),
    length: percent(Math.min(span.end, whole.end) - start),
  };
}
