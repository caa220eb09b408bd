/** A fresh real server and phones to use it, all gone when the test ends. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import type { Settings } from '@barbershop/server/config';
import {
  createSampleShop,
  type SampleShop,
} from '@barbershop/server/demo/sample-shop';
import { SHOP_SIZES, type ShopSize } from '@barbershop/server/demo/sizes';
import type { User } from '@barbershop/server/testing/host';
import {
  createTestCuts,
  wallTime,
  type TestCuts,
} from '@barbershop/server/testing/test-cuts';
import {
  TEST_START,
  TestClock,
  TestServer,
} from '@barbershop/server/testing/test-server';
import type { Browser } from 'playwright-core';
import { afterAll, expect, onTestFinished } from 'vitest';
import { launchBrowser } from './browser';
import { Phone, type PhoneOptions } from './phone';

export const WEB_DIR = resolve(
  process.env.WEB_DIR ?? join(import.meta.dirname, '../../mobile/dist/web'),
);
const FAILURES = process.env.E2E_SHOTS ?? join(tmpdir(), 'barbershop-e2e');

export interface WorldOptions {
  /** Where the server's clock starts: a New York wall time, or epoch ms. */
  now?: string | number;
  settings?: Settings;
  /** Another web export than the usual one. */
  webDir?: string;
}

export interface World {
  server: TestServer;
  openPhone(options?: PhoneOptions): Promise<Phone>;
  /** Moves the server's clock, scans for reminders and has the phones sync. */
  setTime(time: string | number): Promise<void>;
}

let browser: Promise<Browser> | undefined;
afterAll(async () => (await browser)?.close());

export async function emptyWorld({
  now = TEST_START,
  settings,
  webDir = WEB_DIR,
}: WorldOptions = {}): Promise<World> {
  const folder = mkdtempSync(join(tmpdir(), 'barbershop-'));
  const server = await TestServer.start({
    clock: new TestClock(typeof now === 'string' ? wallTime(now) : now, true),
    location: { file: join(folder, 'barbershop.db') },
    webDir,
    settings,
  });
  const phones: Phone[] = [];

  onTestFinished(async ({ task }) => {
    for (const [index, { page, context }] of phones.entries()) {
      if (task.result?.state === 'fail' && !page.isClosed()) {
        const name = task.name.replace(/\W+/g, '-').slice(0, 80);
        const path = join(FAILURES, `${name}-${index}.png`);
        await page.screenshot({ path });
        console.error(`The screen at the failure: ${path}`);
      }
      await context.close();
    }
    await server.close();
    rmSync(folder, { recursive: true });
    expect(phones.flatMap((phone) => phone.faults)).toEqual([]);
    // A request that meets the closing server is logged too, but is no fault.
    expect(
      server.logLines.filter((line) => !line.includes('"level":"info"')),
    ).toEqual([]);
  });

  return {
    server,
    async openPhone(options = {}) {
      browser ??= launchBrowser();
      const phone = await Phone.open(await browser, server.url, options);
      phones.push(phone);
      await phone.goto();
      if (options.as) await phone.signIn(options.as);
      return phone;
    },
    async setTime(time) {
      server.clock.set(time);
      await server.scanReminders();
      const open = phones.filter((phone) => !phone.page.isClosed());
      await Promise.all(open.map((phone) => phone.resume()));
    },
  };
}

/** Test Cuts: Olga, Marco and Dee, three services and four clients. */
export async function testCuts(
  options: WorldOptions & { shop?: Parameters<typeof createTestCuts>[1] } = {},
): Promise<World & TestCuts> {
  const world = await emptyWorld(options);
  return { ...world, ...(await createTestCuts(world.server, options.shop)) };
}

/** The demo's busy shop, at 11:20 and with 60 days of history unless given. */
export async function sampleShop(
  options: WorldOptions & { size?: Partial<ShopSize>; seed?: number } = {},
): Promise<World & SampleShop & { owner: User }> {
  const world = await emptyWorld({ now: '2027-02-09 11:20', ...options });
  const sample = await createSampleShop(world.server.context, {
    size: { ...SHOP_SIZES.demo, historyDays: 60, ...options.size },
    seed: options.seed,
  });
  const [{ email, password }] = sample.signIns;
  return {
    ...world,
    ...sample,
    owner: await world.server.signIn(email, password),
  };
}
