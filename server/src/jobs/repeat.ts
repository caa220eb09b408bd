import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

export interface Job {
  name: string;
  everyMs: number;
  run(): Promise<unknown>;
}

/**
 * Runs each job now and then at its interval, never two runs of one at once.
 * The returned function stops them and waits for those under way.
 */
export function repeat(jobs: Job[], log: Logger): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;

  const loops = jobs.map(async ({ name, everyMs, run }) => {
    while (!signal.aborted) {
      await run().catch((err: unknown) => log.error({ err }, `${name} failed`));
      await sleep(everyMs, null, { signal }).catch(() => null);
    }
  });

  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
