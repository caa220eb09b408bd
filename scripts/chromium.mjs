import { chromium } from 'playwright-core';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The CHROMIUM setting, else one on PATH, else where Playwright puts its own. */
export const findChromium = () =>
  process.env.CHROMIUM ||
  NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ||
  chromium.executablePath();
