/** Where the operator's database is, and opening it with plain complaints. */
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { copyDatabase, keptPath } from './backup/sqlite';
import type { Config } from './config';
import { NewerDatabaseError } from './db/migrate';
import { openStore, type Store, type StoreLocation } from './db/store';
import { OperatorError, reasonOf } from './operator-error';

export type Location = { file: string } | { url: string };

export const locationOf = (config: Config): Location =>
  config.databaseUrl
    ? { url: config.databaseUrl }
    : { file: join(config.dataDir, 'barbershop.db') };

async function openFile(file: string, now: number): Promise<Store> {
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  const beforeMigrate = async (version: number) =>
    copyDatabase(file, await keptPath(file, now, `schema-${version}`));
  return openStore({ file }, { beforeMigrate });
}

export async function openDatabase(
  location: StoreLocation,
  now: number,
): Promise<Store> {
  try {
    return await ('file' in location
      ? openFile(location.file, now)
      : openStore(location));
  } catch (error) {
    if (error instanceof NewerDatabaseError) {
      throw new OperatorError(error.message);
    }
    const place =
      'file' in location ? `${location.file} (DATA_DIR)` : 'DATABASE_URL';
    throw new OperatorError(
      `Cannot open the database at ${place}: ${reasonOf(error)}.`,
    );
  }
}
