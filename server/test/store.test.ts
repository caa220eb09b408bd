import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { NewerDatabaseError, SCHEMA_VERSION } from '../src/db/migrate';
import { openStore } from '../src/db/store';
import type { Db } from '../src/db/tables';
import { databases } from './support/databases';
import { scratchFolder } from './support/server';

const put = (db: Db, key: string) =>
  db.insertInto('settings').values({ key, value: 'test' }).execute();

const keys = async (db: Db) => {
  const rows = await db
    .selectFrom('settings')
    .select('key')
    .where('value', '=', 'test')
    .orderBy('key')
    .execute();
  return rows.map((row) => row.key);
};

describe.each(databases)('the store on $name', (database) => {
  async function open() {
    const store = await openStore(await database.create());
    onTestFinished(() => store.close());
    return store;
  }

  it('undoes a failed write and keeps its neighbours', async () => {
    const store = await open();
    const outcomes = await Promise.allSettled([
      store.write((db) => put(db, 'a')),
      store.write(async (db) => {
        await put(db, 'b');
        await put(db, 'epoch');
      }),
      store.write((db) => put(db, 'c')),
    ]);
    expect(outcomes.map(({ status }) => status)).toEqual([
      'fulfilled',
      'rejected',
      'fulfilled',
    ]);
    expect(await keys(store.db)).toEqual(['a', 'c']);
  });

  it('loads all or nothing', async () => {
    const store = await open();
    const failing = store.load(async (db) => {
      await put(db, 'a');
      await put(db, 'epoch');
    });
    await expect(failing).rejects.toThrow();
    await store.load(async (db) => void (await put(db, 'b')));
    expect(await keys(store.db)).toEqual(['b']);
  });

  it('never shows a reader an uncommitted write', async () => {
    const store = await open();
    let seen;
    const write = store.write(async (db) => {
      await put(db, 'a');
      seen = Promise.all([keys(store.db), store.read(keys)]);
      await sleep(20);
      throw new Error('undone');
    });
    await expect(write).rejects.toThrow('undone');
    expect(await seen).toEqual([[], []]);
  });
});

it('gives SQLite its log and its small cache back after a load', async () => {
  const store = await openStore({ file: join(scratchFolder(), 'shop.db') });
  onTestFinished(() => store.close());
  const query = sql`select * from pragma_journal_mode, pragma_cache_size`;
  const before = await query.execute(store.db);
  await store.load(async (db) => void (await put(db, 'a')));
  expect(await query.execute(store.db)).toEqual(before);
  expect(before.rows).toMatchObject([{ journal_mode: 'wal' }]);
});

it('refuses a database from a newer release', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'barbershop-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'shop.db');
  const store = await openStore({ file });
  await store.db
    .insertInto('migrations')
    .values({ version: SCHEMA_VERSION + 1 })
    .execute();
  await store.close();
  await expect(openStore({ file })).rejects.toThrow(NewerDatabaseError);
});
