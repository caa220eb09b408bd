import type { Span } from '@barbershop/rules/time';

/** The lane is cut into `tracks` here, and this takes the one numbered `track`. */
export interface Stacked {
  track: number;
  tracks: number;
}

/** Sets overlapping spans side by side. Earlier in the list gets the earlier track. */
export function stack<Item extends Span>(items: Item[]): (Item & Stacked)[] {
  const placed = items.map((item) => ({ ...item, track: 0, tracks: 1 }));
  const filled: Span[][] = [];
  for (const item of placed) {
    const free = filled.findIndex((taken) =>
      taken.every(
        (other) => other.end <= item.start || other.start >= item.end,
      ),
    );
    item.track = free < 0 ? filled.length : free;
    (filled[item.track] ??= []).push(item);
  }

  placed.sort((a, b) => a.start - b.start);
  const clusters: (typeof placed)[] = [];
  let end = -Infinity;
  for (const item of placed) {
    if (item.start >= end) clusters.push([]);
    clusters.at(-1)?.push(item);
    end = Math.max(end, item.end);
  }
  for (const cluster of clusters) {
    const tracks = Math.max(...cluster.map((item) => item.track)) + 1;
    for (const item of cluster) item.tracks = tracks;
  }
  return placed;
}
