import type { Page } from 'playwright-core';

/** Waits for React to draw, and for transitions that end to do so. */
export async function settle(page: Page): Promise<void> {
  await page.waitForTimeout(350);
  await page.evaluate(`Promise.allSettled(document.getAnimations()
    .filter((animation) => animation.effect.getTiming().iterations !== Infinity)
    .map((animation) => animation.finished))`);
}

/** Runs `work` in light and in dark, then puts the scheme back. */
export async function inBothSchemes<Result>(
  page: Page,
  work: (scheme: string) => Promise<Result>,
): Promise<Result[]> {
  const wasDark = await page.evaluate(
    `matchMedia('(prefers-color-scheme: dark)').matches`,
  );
  const results = [];
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await settle(page);
    results.push(await work(colorScheme));
  }
  await page.emulateMedia({ colorScheme: wasDark ? 'dark' : 'light' });
  return results;
}
