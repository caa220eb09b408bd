import { existsSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { expect, it } from 'vitest';
import type { Finished } from '../src/testing/executable';
import { createTestCuts } from '../src/testing/test-cuts';
import { Phone } from './support/phone';
import { freePort } from './support/postgres';
import { useExecutable } from './support/programs';
import { scratchFolder } from './support/server';

const barbershop = useExecutable();

function expectOneLine({ code, stdout, stderr }: Finished, words: string) {
  expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
  expect(stderr).toMatch(/^barbershop: .+\n$/);
  expect(stderr).toContain(words);
}

it.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number'],
  [{ HOST: '0.0.0.0' }, 'plain HTTP'],
  [{ DATABASE_URL: 'mysql://localhost' }, 'DATABASE_URL must start with'],
  [{ TLS_CERT: 'cert.pem' }, 'Set both TLS_CERT and TLS_KEY'],
  [{ TLS_CERT: 'gone.pem', TLS_KEY: 'gone.pem' }, 'PEM files'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must be'],
  [{ SMTP_URL: 'smtp://localhost' }, 'Set both SMTP_URL and MAIL_FROM'],
  [{ REMINDER_SCAN_SECONDS: '0' }, 'REMINDER_SCAN_SECONDS must be'],
])('stops with one line on %o', async (settings, words) => {
  const DATA_DIR = join(scratchFolder(), 'data');
  expectOneLine(await barbershop.run([], { DATA_DIR, ...settings }), words);
  expect(existsSync(DATA_DIR)).toBe(false);
});

it('stops with one line on a database it cannot use', async () => {
  const DATABASE_URL = `postgres://me:hunter2@127.0.0.1:${await freePort()}/x`;
  const away = await barbershop.run([], { DATABASE_URL });
  expectOneLine(away, 'DATABASE_URL');
  expect(away.stderr).not.toContain('hunter2');

  const DATA_DIR = scratchFolder();
  writeFileSync(join(DATA_DIR, 'barbershop.db'), 'not a database'.repeat(20));
  expectOneLine(await barbershop.run([], { DATA_DIR }), 'not a database');
});

it('stops with one line on a busy port, and on a newer database', async () => {
  const DATA_DIR = scratchFolder();
  const server = await barbershop.serve({ DATA_DIR });
  const PORT = new URL(server.url).port;
  expectOneLine(await barbershop.run([], { DATA_DIR, PORT }), 'already in use');

  await server.stop();
  new Database(join(DATA_DIR, 'barbershop.db'))
    .exec('insert into migrations values (999)')
    .close();
  expectOneLine(await barbershop.run([], { DATA_DIR }), 'newer release');
});

it('explains its commands', async () => {
  expect((await barbershop.run(['--help'], {})).stdout).toContain(
    'reset-code EMAIL',
  );
  expectOneLine(await barbershop.run(['bakup'], {}), '--help');
  expectOneLine(await barbershop.run(['backup'], {}), 'backup FILE');
});

it('answers a held poll on SIGTERM, exits cleanly and keeps its data', async () => {
  const DATA_DIR = join(scratchFolder(), 'data');
  const server = await barbershop.serve({ DATA_DIR });
  const { olga } = await createTestCuts(server);
  const phone = new Phone(olga);
  await phone.ask();
  const held = phone.ask([], 30);
  await olga.get('/shops');

  expect(await server.stop()).toBe(0);
  expect((await held).changes).toEqual({});
  expect(statSync(join(DATA_DIR, 'barbershop.db')).mode & 0o077).toBe(0);
  await barbershop.serve({ DATA_DIR, PORT: new URL(server.url).port });
  expect(await olga.list('/clients')).toHaveLength(4);
});

it('gives the operator a reset code while serving', async () => {
  const settings = { DATA_DIR: scratchFolder() };
  const server = await barbershop.serve(settings);
  const { email } = await server.signUp('olga@example.com');
  const { stdout } = await barbershop.run(
    ['reset-code', 'Olga@example.com'],
    settings,
  );
  const body = { email, code: stdout, password: 'a new password' };
  expect((await server.send('POST', '/auth/reset', body)).status).toBe(204);
  expectOneLine(
    await barbershop.run(['reset-code', 'a@example.com'], settings),
    'No account',
  );
});
