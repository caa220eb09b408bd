import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { ServerProcess } from '../src/testing/executable';
import { createTestCuts, type TestCuts } from '../src/testing/test-cuts';
import { keepWriting, missingClients } from './support/load';
import { opAt } from './support/phone';
import { findPostgres, startPostgres } from './support/postgres';
import { installed, useExecutable } from './support/programs';
import { scratchFolder, testShop } from './support/server';

const barbershop = useExecutable();

it(
  'loses no acknowledged write to 30 kills under load',
  { timeout: 600_000 },
  async () => {
    const DATA_DIR = scratchFolder();
    let server = await barbershop.serve({ DATA_DIR });
    const settings = { DATA_DIR, PORT: new URL(server.url).port };
    const { olga } = await createTestCuts(server);
    const acknowledged: string[] = [];

    for (let kill = 0; kill < 30; kill += 1) {
      const load = keepWriting(olga, acknowledged);
      await load.until(acknowledged.length + 10 + kill);
      await server.stop('SIGKILL');
      await load.stop();
      server = await barbershop.serve(settings);
    }

    expect(await missingClients(olga, acknowledged)).toEqual([]);
    const file = new Database(join(DATA_DIR, 'barbershop.db'));
    expect(file.pragma('integrity_check', { simple: true })).toBe('ok');
    file.close();
  },
);

it.runIf(installed('strace'))(
  'syncs the disk before it acknowledges each write',
  async () => {
    const DATA_DIR = scratchFolder();
    const trace = join(DATA_DIR, 'trace');
    const calls = 'trace=fsync,fdatasync,write,writev';
    const tracer = await ServerProcess.start(
      [
        'strace',
        '-y',
        '-e',
        calls,
        '-o',
        trace,
        process.execPath,
        barbershop.path(),
      ],
      { DATA_DIR },
    );
    try {
      const { olga } = await createTestCuts(tracer);
      for (let n = 0; n < 20; n += 1)
        await olga.post('/clients', { name: 'Ben' });
    } finally {
      // Stopping strace would leave the server running, so stop its child.
      process.kill(
        Number(execFileSync('ps', ['-o', 'pid=', '--ppid', `${tracer.pid}`])),
      );
      await tracer.stop('SIGCONT');
    }

    const events = readFileSync(trace, 'utf8')
      .match(/sync\(\d+<[^>]*barbershop\.db-wal>\) += 0|HTTP\/1\.1 201/g)!
      .map((event) => (event.startsWith('sync') ? 'S' : 'A'))
      .join('');
    expect(events).toMatch(/^(S+A){20,}S*$/);
  },
);

const addClient = ({ olga }: TestCuts) =>
  olga.send('POST', '/clients', { name: 'Ben', preferences: 'x'.repeat(500) });

it('answers 503 on a full disk, and recovers once there is room', async () => {
  const location = { file: join(scratchFolder(), 'barbershop.db') };
  const cuts = await testShop(undefined, { location });
  const { olga, server } = cuts;
  // SQLite reports its page limit exactly as it does a full disk.
  const limitPages = (pages: number) =>
    sql
      .raw(`pragma max_page_count = ${pages}`)
      .execute(server.context.store.db);
  await limitPages(1);

  let stored = 4;
  let answer = await addClient(cuts);
  for (; answer.status === 201; answer = await addClient(cuts)) stored += 1;
  expect(answer).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  expect(await olga.list('/clients')).toHaveLength(stored);

  const ops = Array.from({ length: 50 }, () =>
    opAt(server.clock.now(), 'clients', {
      name: 'Dee',
      preferences: 'x'.repeat(500),
    }),
  );
  expect((await olga.send('POST', '/sync', { cursor: null, ops })).status).toBe(
    503,
  );

  await limitPages(1_000_000);
  await olga.post('/sync', { cursor: null, ops });
  expect(await olga.list('/clients')).toHaveLength(stored + 50);
});

it.runIf(findPostgres())(
  'answers 503 while PostgreSQL is away, and recovers',
  async () => {
    const postgres = await startPostgres(findPostgres()!);
    onTestFinished(postgres.stop);
    const location = { url: `${postgres.url}/postgres` };
    const cuts = await testShop(undefined, { location });
    const { olga, server } = cuts;

    postgres.pause();
    const answers = await Promise.all([
      addClient(cuts),
      olga.send('POST', '/sync', { cursor: null, ops: [] }),
      server.send('POST', '/auth/refresh', olga.tokens),
      server.send('GET', '/health'),
    ]).finally(postgres.resume);
    expect(answers.map(({ status }) => status)).toEqual([503, 503, 503, 503]);

    expect((await addClient(cuts)).status).toBe(201);
    expect(await olga.list('/clients')).toHaveLength(5);
  },
);
