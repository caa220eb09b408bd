/** Copies of the SQLite database, and the 14 days of them that a server keeps. */
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { DAY, iso } from '@barbershop/rules/time';
import Database from 'better-sqlite3';
import { writeWhole } from './write-whole';

const KEPT_DAYS = 14;
const KEPT_NAME = /^(\d{4}-\d\d-\d\d)-.*\.db/;

/** A consistent copy, taken in steps while the server goes on writing. */
export async function copyDatabase(from: string, to: string): Promise<void> {
  const source = new Database(from, { fileMustExist: true });
  try {
    // An open read keeps one snapshot; without it each write restarts the copy.
    source.exec('begin; select count(*) from sqlite_schema');
    await writeWhole(to, async (draft) => {
      await source.backup(draft);
      const copy = new Database(draft);
      copy.pragma('journal_mode = DELETE');
      copy.close();
    });
  } finally {
    source.close();
  }
}

const folderOf = (database: string) => join(dirname(database), 'backups');

/** The date in the name decides when the file is dropped. */
export async function keptPath(
  database: string,
  now: number,
  label: string,
): Promise<string> {
  await mkdir(folderOf(database), { recursive: true, mode: 0o700 });
  return join(folderOf(database), `${iso(now).slice(0, 10)}-${label}.db`);
}

export async function keepDailyBackup(
  database: string,
  now: number,
): Promise<void> {
  const today = await keptPath(database, now, 'daily');
  // Old copies go first: that makes room, and must not wait on a full disk.
  for (const name of await readdir(folderOf(database))) {
    const day = KEPT_NAME.exec(name)?.[1];
    if (day && Date.parse(day) + KEPT_DAYS * DAY <= now) {
      await rm(join(folderOf(database), name));
    }
  }
  if (!existsSync(today)) await copyDatabase(database, today);
}
