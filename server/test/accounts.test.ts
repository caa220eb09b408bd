import type { Tokens } from '@barbershop/rules/protocol';
import { DAY, MINUTE } from '@barbershop/rules/time';
import { UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import { ApiClient } from '../src/testing/api-client';
import { PASSWORD } from '../src/testing/host';
import { databases, postgres } from './support/databases';
import { testServer } from './support/server';
import { snapshot } from './support/snapshot';

const EMAIL = 'olga@example.com';

const refresh = (server: ApiClient, { refreshToken }: Tokens) =>
  server.send<Tokens>('POST', '/auth/refresh', { refreshToken });

const statusWith = async (server: ApiClient, token: string) =>
  (await new ApiClient(server.url, token).send('GET', '/shops')).status;

describe.each(databases)('accounts on $name', (database) => {
  async function signedUp() {
    const server = await testServer(database);
    return { server, tokens: (await server.signUp(EMAIL)).tokens };
  }

  it('ignores the case and outer spaces of an e-mail', async () => {
    const { server, tokens } = await signedUp();
    const again = await server.signIn('  Olga@Example.COM ');
    expect(again.tokens.userId).toBe(tokens.userId);
    const body = { email: 'OLGA@example.com', password: PASSWORD };
    expect((await server.send('POST', '/auth/signup', body)).status).toBe(409);
  });

  it('makes one account of simultaneous sign-ups', async () => {
    const server = await testServer(database);
    const body = { email: EMAIL, password: PASSWORD };
    const answers = await Promise.all(
      [1, 2, 3].map(() => server.send('POST', '/auth/signup', body)),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  it('names the field at fault', async () => {
    const server = await testServer(database);
    const signUp = async (email: string, password: string) =>
      (await server.send('POST', '/auth/signup', { email, password })).body;
    expect(await signUp(EMAIL, 'short')).toEqual({
      code: 'invalid',
      message: 'Use at least 8 characters',
      field: 'password',
    });
    expect(await signUp('a@b.co, c@d.co', PASSWORD)).toMatchObject({
      field: 'email',
    });
  });

  it('answers a wrong password and an unknown e-mail alike', async () => {
    const { server } = await signedUp();
    const attempt = (email: string) =>
      server.send('POST', '/auth/login', { email, password: 'not it at all' });
    const wrong = await attempt(EMAIL);
    expect(wrong.status).toBe(401);
    expect((await attempt('nobody@example.com')).body).toEqual(wrong.body);
  });

  it('takes a password however its accents are composed', async () => {
    const server = await testServer(database);
    await server.post('/auth/signup', {
      email: EMAIL,
      password: 'caf\u00e9 noir',
    });
    expect((await server.signIn(EMAIL, 'cafe\u0301 noir')).email).toBe(EMAIL);
  });

  it('stores an Argon2id hash, and no password or token', async () => {
    const { server, tokens } = await signedUp();
    const stored = (await snapshot(server.context.store.db)).join();
    expect(stored).toContain('$argon2id$');
    expect(stored).not.toContain(PASSWORD);
    expect(stored).not.toContain(tokens.refreshToken);
  });

  it('ends an access token after 15 minutes, and refreshes it', async () => {
    const { server, tokens } = await signedUp();
    expect(await statusWith(server, tokens.accessToken)).toBe(200);
    server.clock.advance(15 * MINUTE);
    expect(await statusWith(server, tokens.accessToken)).toBe(401);
    const { body } = await refresh(server, tokens);
    expect(await statusWith(server, body.accessToken)).toBe(200);
  });

  it('refuses an unsigned token, and one of another database', async () => {
    const { server, tokens } = await signedUp();
    const claims = Buffer.from(tokens.accessToken.split('.')[1]!, 'base64url');
    const unsigned = new UnsecuredJWT(JSON.parse(`${claims}`)).encode();
    const other = await signedUp();
    for (const token of [unsigned, other.tokens.accessToken, 'nonsense']) {
      expect(await statusWith(server, token)).toBe(401);
    }
  });

  it('retires a refresh token only once a newer one is used', async () => {
    const { server, tokens } = await signedUp();
    await refresh(server, tokens); // Its reply is lost.
    server.clock.advance(DAY);
    const second = await refresh(server, tokens);
    expect(second.body.refreshToken).not.toBe(tokens.refreshToken);
    expect((await refresh(server, second.body)).status).toBe(200);
    expect((await refresh(server, tokens)).status).toBe(401);
  });

  it('honours either reply of two simultaneous refreshes', async () => {
    const { server, tokens } = await signedUp();
    const both = await Promise.all([1, 2].map(() => refresh(server, tokens)));
    for (const { body } of both) {
      expect((await refresh(server, body)).status).toBe(200);
    }
  });

  it('ends a sign-in that is unused for 180 days', async () => {
    const { server, tokens } = await signedUp();
    server.clock.advance(180 * DAY);
    expect((await refresh(server, tokens)).status).toBe(401);
  });

  it('signs out one device, with all of its tokens', async () => {
    const { server, tokens } = await signedUp();
    const other = await server.signIn(EMAIL);
    const newer = (await refresh(server, tokens)).body;
    expect(await statusWith(server, newer.accessToken)).toBe(200);

    const { refreshToken } = newer;
    const out = await server.send('POST', '/auth/logout', { refreshToken });
    expect(out.status).toBe(204);
    expect((await refresh(server, newer)).status).toBe(401);
    expect((await refresh(server, tokens)).status).toBe(401);
    expect(await statusWith(server, newer.accessToken)).toBe(401);
    expect(await statusWith(server, other.tokens.accessToken)).toBe(200);
  });
});

it.runIf(postgres)(
  'shares sign-ins between the servers of a database',
  async () => {
    const location = await postgres!.create();
    const [first, second] = await Promise.all([
      testServer(undefined, { location }),
      testServer(undefined, { location }),
    ]);
    const { accessToken, refreshToken } = (await first.signUp(EMAIL)).tokens;
    expect(await statusWith(second, accessToken)).toBe(200);

    await first.post('/auth/logout', { refreshToken });
    await expect
      .poll(() => statusWith(second, accessToken), { timeout: 30_000 })
      .toBe(401);
  },
);
