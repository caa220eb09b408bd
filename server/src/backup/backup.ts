import { existsSync, statSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { Location } from '../database';
import { OperatorError } from '../operator-error';
import { dumpPostgres } from './postgres';
import { copyDatabase } from './sqlite';
import { writeWhole } from './write-whole';

/** Whether the file starts as a backup of this kind of database does. */
export async function looksLikeBackup(
  file: string,
  location: Location,
): Promise<boolean> {
  const handle = await open(file);
  const { buffer } = await handle
    .read(Buffer.alloc(16))
    .finally(() => handle.close());
  const signature = 'file' in location ? 'SQLite format 3' : 'PGDMP';
  return buffer.toString('latin1').startsWith(signature);
}

/** Safe while servers run. It replaces an earlier backup, and no other file. */
export async function backUp(location: Location, file: string): Promise<void> {
  const existing = statSync(file, { throwIfNoEntry: false });
  if (existing?.size && !(await looksLikeBackup(file, location))) {
    throw new OperatorError(`${file} exists and is not a backup.`);
  }
  if ('url' in location) {
    return writeWhole(resolve(file), (draft) =>
      dumpPostgres(location.url, draft),
    );
  }
  assertExists(location);
  const live = statSync(location.file);
  if (existing?.ino === live.ino && existing.dev === live.dev) {
    throw new OperatorError(`${file} is the database itself.`);
  }
  await copyDatabase(location.file, file);
}

/** A mistyped DATA_DIR should not quietly become a new, empty database. */
export function assertExists(location: Location): void {
  if ('url' in location || existsSync(location.file)) return;
  throw new OperatorError(
    `There is no database at ${location.file}: check DATA_DIR.`,
  );
}
