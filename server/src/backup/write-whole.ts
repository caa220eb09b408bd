import { randomUUID } from 'node:crypto';
import { open, rename, rm } from 'node:fs/promises';

/** Lets `fill` write a private draft, which becomes `path` only once complete. */
export async function writeWhole(
  path: string,
  fill: (draft: string) => Promise<unknown>,
): Promise<void> {
  const draft = `${path}.${randomUUID()}.partial`;
  const file = await open(draft, 'wx', 0o600);
  try {
    await fill(draft);
    await file.sync();
    await rename(draft, path);
  } finally {
    await file.close();
    await rm(draft, { force: true });
  }
}
