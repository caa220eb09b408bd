import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { ApiClient } from '../../src/testing/api-client';
import { opAt } from './phone';

/** Adds clients on several connections, by REST and by sync, until stopped. */
export function keepWriting(user: ApiClient, acknowledged: string[]) {
  let stopped = false;
  const viaRest = async (id: string) =>
    (await user.send('POST', '/clients', { id, name: 'Load' })).status;
  const viaSync = async (id: string) => {
    const ops = [opAt(Date.now(), 'clients', { id, name: 'Load' })];
    const { status, body } = await user.send<{
      results?: { status: number }[];
    }>('POST', '/sync', { cursor: null, ops });
    return body.results?.[0]?.status ?? status;
  };
  const loops = [viaRest, viaRest, viaRest, viaRest, viaSync].map(
    async (write) => {
      while (!stopped) {
        const id = randomUUID();
        const status = await write(id).catch(() => null);
        if (status === null) return;
        if (status === 201) acknowledged.push(id);
      }
    },
  );
  return {
    async until(count: number) {
      await expect
        .poll(() => acknowledged.length, { timeout: 30_000, interval: 2 })
        .toBeGreaterThanOrEqual(count);
    },
    async stop() {
      stopped = true;
      await Promise.all(loops);
    },
  };
}

export async function missingClients(user: ApiClient, ids: string[]) {
  const stored = await user.list<{ id: string }>('/clients');
  const found = new Set(stored.map(({ id }) => id));
  return ids.filter((id) => !found.has(id));
}
