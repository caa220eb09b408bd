import type { Browser, Page } from 'playwright-core';
import { inBothSchemes } from './schemes';
import { SIZES } from './sizes';

export async function contactSheet(page: Page, path: string): Promise<void> {
  const original = page.viewportSize() ?? SIZES.usual;
  const images = [];
  for (const size of Object.values(SIZES)) {
    await page.setViewportSize(size);
    for (const shot of await inBothSchemes(page, () => page.screenshot())) {
      const source = `data:image/png;base64,${shot.toString('base64')}`;
      images.push(`<img width="${size.width}" src="${source}">`);
    }
  }
  await page.setViewportSize(original);

  const sheet = await (page.context().browser() as Browser).newPage({
    viewport: { width: 1600, height: 900 },
  });
  await sheet.setContent(
    `<body style="display:flex;gap:12px;align-items:start;width:max-content;margin:0;padding:12px;background:#888">${images.join('')}`,
  );
  await sheet.locator('body').screenshot({ path });
  await sheet.close();
}
