import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { MINUTE } from '@barbershop/rules/time';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createResetCode } from '../src/auth/reset';
import type { TestServer } from '../src/testing/test-server';
import { databases } from './support/databases';
import { testServer } from './support/server';

const email = 'olga@example.com';
const password = 'a new password';
const PATIENT = { timeout: 30_000 };

async function mailServer({ refuse = false } = {}) {
  const inbox: { to: string[]; message: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) =>
      done(refuse ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      inbox.push({ to, message: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((done) => smtp.close(done)));
  const { port } = smtp.server.address() as AddressInfo;
  const settings = {
    SMTP_URL: `smtp://127.0.0.1:${port}`,
    MAIL_FROM: 'Test Cuts <book@example.com>',
  };
  return { inbox, settings };
}

const reset = async (server: TestServer, code: string | null) =>
  (await server.send('POST', '/auth/reset', { email, code, password })).status;

describe.each(databases)('password reset on $name', (database) => {
  async function withCode() {
    const server = await testServer(database);
    await server.signUp(email);
    const { store, now } = server.context;
    return { server, code: (await createResetCode(store.db, now(), email))! };
  }

  it('mails a code that works once and ends other sign-ins', async () => {
    const { inbox, settings } = await mailServer();
    const server = await testServer(database, {
      settings: { ...settings, LOG_LEVEL: 'debug' },
    });
    const phone = await server.signUp(email);
    await phone.get('/shops');

    for (const asked of ['nobody@example.com', ' Olga@example.com']) {
      expect(
        await server.send('POST', '/auth/reset', { email: asked }),
      ).toMatchObject({ status: 202, body: { mail: true } });
    }
    await expect.poll(() => inbox.length, PATIENT).toBe(1);
    expect(inbox[0]!.to).toEqual([email]);
    const code = /Your code is (\d{8})/.exec(inbox[0]!.message)![1]!;

    expect(await reset(server, ` ${code.slice(0, 4)} ${code.slice(4)}`)).toBe(
      204,
    );
    expect(await reset(server, code)).toBe(422);
    expect((await phone.send('GET', '/shops')).status).toBe(401);
    await expect(server.signIn(email)).rejects.toThrow('401');
    await server.signIn(email, password);
    expect(server.logLines.join()).not.toMatch(new RegExp(`${code}|@`));
  });

  it('logs a refused mail without its address', async () => {
    const { settings } = await mailServer({ refuse: true });
    const server = await testServer(database, { settings });
    await server.signUp(email);
    await server.post('/auth/reset', { email });
    await expect
      .poll(() => server.logLines.join(), PATIENT)
      .toContain('not sent');
    expect(server.logLines.join()).not.toContain('olga');
  });

  it('says when there is no mail, and keeps the operator’s code', async () => {
    const { server, code } = await withCode();
    expect(await server.post('/auth/reset', { email })).toEqual({
      mail: false,
    });
    expect(await reset(server, code)).toBe(204);
  });

  it('refuses a code after 30 minutes', async () => {
    const { server, code } = await withCode();
    server.clock.advance(30 * MINUTE);
    expect(await reset(server, code)).toBe(422);
  });

  it('voids a code after ten wrong guesses', async () => {
    const { server, code } = await withCode();
    const wrong = code === '00000000' ? '11111111' : '00000000';
    await Promise.all(Array.from({ length: 10 }, () => reset(server, wrong)));
    expect(await reset(server, code)).toBe(422);
  });

  it('keeps the code when the new password is missing', async () => {
    const { server, code } = await withCode();
    expect(
      await server.send('POST', '/auth/reset', { email, code }),
    ).toMatchObject({
      status: 400,
      body: { field: 'password' },
    });
    expect(await reset(server, code)).toBe(204);
  });
});
