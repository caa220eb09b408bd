import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import Database from 'better-sqlite3';
import type { Location } from '../database';
import { openStore, type StoreLocation } from '../db/store';
import type { Db } from '../db/tables';
import { OperatorError } from '../operator-error';
import { looksLikeBackup } from './backup';
import { restorePostgres } from './postgres';
import { copyDatabase, keptPath } from './sqlite';

async function using<Result>(
  location: StoreLocation,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const store = await openStore(location);
  return store.write(work).finally(() => store.close());
}

const readSignIns = async (db: Db) => ({
  users: await db.selectFrom('users').select(['id', 'password_hash']).execute(),
  tokens: await db.selectFrom('refresh_tokens').selectAll().execute(),
});
type SignIns = Awaited<ReturnType<typeof readSignIns>>;

/** Null for a database that is lost or damaged, the usual cause of a restore. */
const currentSignIns = (location: Location) =>
  using(location, readSignIns).catch(() => null);

/**
 * The new epoch makes phones reload. Passwords and sign-ins stay as they were
 * just before, so that nobody is signed out and no ended sign-in comes back.
 */
async function renew(db: Db, signIns: SignIns | null): Promise<void> {
  await db
    .updateTable('settings')
    .set({ value: randomUUID() })
    .where('key', '=', 'epoch')
    .execute();
  await db.deleteFrom('reset_codes').execute();

  const restored = new Set<string>();
  for (const { id, password_hash } of signIns?.users ?? []) {
    const user = await db
      .updateTable('users')
      .set({ password_hash })
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirst();
    if (user) restored.add(id);
    await db.deleteFrom('refresh_tokens').where('user_id', '=', id).execute();
  }
  for (const token of signIns?.tokens ?? []) {
    if (!restored.has(token.user_id)) continue;
    await db.insertInto('refresh_tokens').values(token).execute();
  }
}

function assertSound(copy: string, name: string): void {
  const database = new Database(copy);
  try {
    const ours = database.pragma('table_info(migrations)') as unknown[];
    if (!ours.length) throw new OperatorError(`${name} is not a backup.`);
    if (database.pragma('quick_check', { simple: true }) !== 'ok') {
      throw new OperatorError(`${name} is damaged.`);
    }
  } finally {
    database.close();
  }
}

/** Every open connection to a WAL database holds a lock that this one wants. */
function assertNotInUse(live: string): void {
  const database = new Database(live, { timeout: 0 });
  try {
    database.pragma('locking_mode = EXCLUSIVE');
    database.exec('begin exclusive; commit');
  } catch (error) {
    if (!(error instanceof Database.SqliteError)) throw error;
    if (error.code === 'SQLITE_BUSY') {
      throw new OperatorError('Stop the server before you restore.');
    }
  } finally {
    database.close();
  }
}

async function restoreSqlite(live: string, file: string, now: number) {
  const replacing = existsSync(live);
  if (replacing) assertNotInUse(live);
  await mkdir(dirname(live), { recursive: true, mode: 0o700 });
  const staged = `${live}.restoring`;
  try {
    await copyDatabase(file, staged);
    assertSound(staged, file);
    const signIns = replacing ? await currentSignIns({ file: live }) : null;
    await using({ file: staged }, (db) => renew(db, signIns));

    const aside = await keptPath(live, now, `replaced-${now}`);
    for (const part of ['', '-wal', '-shm']) {
      if (existsSync(live + part)) await rename(live + part, aside + part);
    }
    await rename(staged, live);
    return replacing ? aside : null;
  } finally {
    await rm(staged, { force: true });
  }
}

/** Returns where the database that it replaced is kept, if it is. */
export async function restore(
  location: Location,
  file: string,
  now: number,
): Promise<string | null> {
  if (!(await looksLikeBackup(file, location))) {
    const kind = 'file' in location ? 'SQLite' : 'PostgreSQL';
    throw new OperatorError(`${file} is not a ${kind} backup.`);
  }
  if ('file' in location) return restoreSqlite(location.file, file, now);

  const signIns = await currentSignIns(location);
  await restorePostgres(location.url, resolve(file));
  await using(location, (db) => renew(db, signIns));
  return null;
}
