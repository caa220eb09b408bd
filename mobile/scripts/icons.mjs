// Draws the icon, splash mark and favicon into assets/. Needs Chromium, as the browser tests do.
import { fileURLToPath } from 'node:url';
import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/chromium.mjs';

const INK = '#051125';
const STRIPES = [-1, 0, 1, 2, 3]
  .map((n) => `<path d="M380 ${420 + n * 124}l264-150v62l-264 150z"/>`)
  .join('');

/** A barber's pole in one colour, so that Android can tint it. */
const pole = (scale) => `
  <g fill="#fff" transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <clipPath id="glass"><rect x="402" y="312" width="220" height="400"/></clipPath>
    <g clip-path="url(#glass)">${STRIPES}</g>
    <rect x="402" y="312" width="220" height="400" rx="10" fill="none" stroke="#fff" stroke-width="22"/>
    <rect x="356" y="226" width="312" height="56" rx="28"/>
    <rect x="356" y="742" width="312" height="56" rx="28"/>
    <path d="M432 208a80 72 0 0 1 160 0zM432 816a80 72 0 0 0 160 0z"/>
  </g>`;
const ground = (radius) =>
  `<rect width="1024" height="1024" rx="${radius}" fill="${INK}"/>`;

const PICTURES = {
  icon: [1024, ground(0) + pole(0.95)],
  mark: [1024, pole(0.72)],
  favicon: [96, ground(230) + pole(1.1)],
  notification: [96, pole(1.3)],
};

const browser = await chromium.launch({
  executablePath: findChromium(),
});
for (const [name, [size, drawing]] of Object.entries(PICTURES)) {
  const page = await browser.newPage({
    viewport: { width: size, height: size },
  });
  await page.setContent(
    `<body style="margin:0"><svg style="display:block" viewBox="0 0 1024 1024">${drawing}</svg>`,
  );
  await page.screenshot({
    path: fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)),
    omitBackground: true,
  });
}
await browser.close();
