import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createTestCuts } from '../../src/testing/test-cuts';
import {
  TestServer,
  type TestServerOptions,
} from '../../src/testing/test-server';
import type { TestDatabase } from './databases';

/** A folder that is removed when the test ends. */
export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'barbershop-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A server on a new database (SQLite unless given), closed when the test ends. */
export async function testServer(
  database?: TestDatabase,
  options: TestServerOptions = {},
): Promise<TestServer> {
  const location = options.location ?? (await database?.create());
  const server = await TestServer.start({ ...options, location });
  onTestFinished(() => server.close());
  return server;
}

/** `testServer` with Test Cuts on it. */
export async function testShop(...args: Parameters<typeof testServer>) {
  const server = await testServer(...args);
  return { server, ...(await createTestCuts(server)) };
}
