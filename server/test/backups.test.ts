import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY } from '@barbershop/rules/time';
import Database from 'better-sqlite3';
import { describe, expect, it } from 'vitest';
import { keepDailyBackup } from '../src/backup/sqlite';
import { openDatabase } from '../src/database';
import type { SchemaDialect } from '../src/db/dialects/engine';
import { accounts } from '../src/db/migrations/001-accounts';
import { createTestCuts } from '../src/testing/test-cuts';
import { databases } from './support/databases';
import { keepWriting, missingClients } from './support/load';
import { Phone, opAt } from './support/phone';
import { useExecutable } from './support/programs';
import { scratchFolder, testShop } from './support/server';

const barbershop = useExecutable();
const done = { code: 0, stderr: '' };

describe.each(databases)('backup and restore on $name', (database) => {
  async function newSettings() {
    const location = await database.create();
    return 'url' in location
      ? { DATABASE_URL: location.url }
      : { DATA_DIR: join(scratchFolder(), 'data') };
  }

  async function serving() {
    const settings = await newSettings();
    const server = await barbershop.serve(settings);
    const cuts = await createTestCuts(server);
    const file = join(scratchFolder(), 'my backup');
    return { ...cuts, settings, server, file, PORT: new URL(server.url).port };
  }

  it('keeps, on a new machine, every write acknowledged before it began', async () => {
    const { settings, server, olga, file, PORT } = await serving();
    const acknowledged: string[] = [];
    const load = keepWriting(olga, acknowledged);
    await load.until(200);
    const before = [...acknowledged];
    expect(await barbershop.run(['backup', file], settings)).toMatchObject(
      done,
    );
    await load.stop();
    await server.stop();

    const elsewhere = await newSettings();
    expect(await barbershop.run(['restore', file], elsewhere)).toMatchObject(
      done,
    );
    await barbershop.serve({ ...elsewhere, PORT });
    expect(await missingClients(olga, before)).toEqual([]);
  });

  it('makes phones reload, takes their outboxes and keeps sign-ins as they were', async () => {
    const { settings, server, olga, marco, dee, file, PORT } = await serving();
    await barbershop.run(['backup', file], settings);
    const phone = new Phone(olga);
    await phone.ask();
    await olga.post('/clients', { name: 'After the backup' });
    const later = await server.signIn(marco.email);
    await server.post('/auth/logout', dee.tokens);
    await server.stop();

    expect(await barbershop.run(['restore', file], settings)).toMatchObject(
      done,
    );
    await barbershop.serve({ ...settings, PORT });
    const reply = await phone.ask([
      opAt(Date.now(), 'clients', { name: 'Pending' }),
    ]);
    expect(reply).toMatchObject({ reset: true, results: [{ status: 201 }] });
    const names = reply.changes.clients!.map(({ name }) => name);
    expect(names).toContain('Pending');
    expect(names).not.toContain('After the backup');
    expect((await later.send('GET', '/shops')).status).toBe(200);
    expect((await dee.send('GET', '/shops')).status).toBe(401);
  });

  it('leaves the database alone when the file is not a whole backup', async () => {
    const { settings, server, olga, file, PORT } = await serving();
    await barbershop.run(['backup', file], settings);
    await server.stop();
    const whole = readFileSync(file);
    for (const content of [whole.subarray(0, whole.length / 2), 'notes', '']) {
      writeFileSync(file, content);
      const { code, stderr } = await barbershop.run(
        ['restore', file],
        settings,
      );
      expect({ code, stderr }).toEqual({
        code: 1,
        stderr: expect.stringMatching(/^.+\n$/),
      });
    }
    await barbershop.serve({ ...settings, PORT });
    expect(await olga.list('/clients')).toHaveLength(4);
  });
});

describe('on SQLite', () => {
  it('refuses what would lose data', async () => {
    const settings = { DATA_DIR: scratchFolder() };
    const file = join(scratchFolder(), 'backup.db');
    const refusal = async (...args: string[]) =>
      (await barbershop.run(args, settings)).stderr;
    expect(await refusal('backup', file)).toContain('no database');
    expect(existsSync(file)).toBe(false);

    await barbershop.serve(settings);
    expect(await refusal('backup', file)).toBe('');
    expect(await refusal('restore', file)).toContain('Stop the server');
    const live = join(settings.DATA_DIR, 'barbershop.db');
    expect(await refusal('backup', live)).toContain('the database itself');
    writeFileSync(file, 'my notes');
    expect(await refusal('backup', file)).toContain('not a backup');
    expect(readFileSync(file, 'utf8')).toBe('my notes');
  });

  it('restores over a damaged database, and keeps that aside', async () => {
    const settings = { DATA_DIR: scratchFolder() };
    const server = await barbershop.serve(settings);
    const { olga } = await createTestCuts(server);
    const file = join(scratchFolder(), 'backup.db');
    await barbershop.run(['backup', file], settings);
    await server.stop();
    const damage = 'damaged'.repeat(1000);
    writeFileSync(join(settings.DATA_DIR, 'barbershop.db'), damage);

    const { stdout } = await barbershop.run(['restore', file], settings);
    expect(readFileSync(/replaced is (.+)/.exec(stdout)![1]!, 'utf8')).toBe(
      damage,
    );
    await barbershop.serve({ ...settings, PORT: new URL(server.url).port });
    expect(await olga.list('/clients')).toHaveLength(4);
  });

  it('keeps a backup a day for 14 days', async () => {
    const folder = scratchFolder();
    const file = join(folder, 'barbershop.db');
    const { server } = await testShop(undefined, {
      location: { file },
      jobs: true,
    });
    const kept = () => readdirSync(join(folder, 'backups')).sort();
    await expect
      .poll(kept, { timeout: 30_000 })
      .toEqual(['2027-02-09-daily.db']);

    writeFileSync(join(folder, 'backups', 'mine.db'), '');
    for (let day = 1; day <= 15; day += 1) {
      await keepDailyBackup(file, server.clock.now() + day * DAY);
    }
    expect(kept()).toHaveLength(15);
    expect(kept()[0]).toBe('2027-02-11-daily.db');
    expect(kept().at(-1)).toBe('mine.db');
  });

  it('copies the database before it migrates it', async () => {
    const folder = scratchFolder();
    const file = join(folder, 'barbershop.db');
    const old = new Database(file);
    old.exec(accounts({ key: 'text' } as SchemaDialect).join(';'));
    old.exec(
      'create table migrations (version integer); insert into migrations values (1)',
    );
    old.close();

    await (await openDatabase({ file }, Date.parse('2027-02-09'))).close();
    const copy = new Database(
      join(folder, 'backups', '2027-02-09-schema-1.db'),
    );
    expect(copy.prepare('select * from migrations').all()).toEqual([
      { version: 1 },
    ]);
    copy.close();
  });
});
