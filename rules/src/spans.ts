/** Set operations on stretches of time. Results are sorted and apart. */
import type { Span } from './time';

/** Overlapping and touching spans become one. */
export function joinSpans(spans: Span[]): Span[] {
  const joined: Span[] = [];
  for (const span of [...spans].sort((a, b) => a.start - b.start)) {
    const last = joined[joined.length - 1];
    if (span.end <= span.start) continue;
    if (last && span.start <= last.end) last.end = Math.max(last.end, span.end);
    else joined.push({ start: span.start, end: span.end });
  }
  return joined;
}

export function subtractSpans(from: Span[], taken: Span[]): Span[] {
  const holes = joinSpans(taken);
  return joinSpans(from).flatMap((span) => {
    const left: Span[] = [];
    let start = span.start;
    for (const hole of holes) {
      if (hole.end <= start || hole.start >= span.end) continue;
      if (hole.start > start) left.push({ start, end: hole.start });
      start = hole.end;
    }
    if (start < span.end) left.push({ start, end: span.end });
    return left;
  });
}

export const intersectSpans = (a: Span[], b: Span[]): Span[] =>
  subtractSpans(a, subtractSpans(a, b));

export const totalLength = (spans: Span[]): number =>
  spans.reduce((sum, span) => sum + span.end - span.start, 0);
