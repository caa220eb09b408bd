import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { inBothSchemes } from './schemes';

export async function accessibilityFaults(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const faults = await inBothSchemes(page, async (scheme) => {
    const { violations } = await page.evaluate<axe.AxeResults>(
      `axe.run({ resultTypes: ['violations'] })`,
    );
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(
          (node) => `${id} (${scheme}): ${node.html} ${node.failureSummary}`,
        ),
      );
  });
  return faults.flat();
}
