import { Platform } from 'react-native';

/** A tab in the background has no frames. */
const LATEST_MS = 100;

/**
 * A browser has one thread, so work that can wait lets the next frame go
 * first. A phone does not wait: it may be put away before a timer fires.
 */
export async function afterPaint(): Promise<void> {
  if (Platform.OS !== 'web') return;
  await new Promise((next) => {
    requestAnimationFrame(next);
    setTimeout(next, LATEST_MS);
  });
  await new Promise((next) => setTimeout(next, 1));
}
