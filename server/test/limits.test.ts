import { LIMITS } from '@barbershop/rules/limits';
import { describe, expect, it } from 'vitest';
import type { ApiClient } from '../src/testing/api-client';
import { opAt } from './support/phone';
import { testServer, testShop } from './support/server';

async function statuses(
  count: number,
  send: (n: number) => ReturnType<ApiClient['send']>,
) {
  const seen = [];
  for (let n = 0; n < count; n += 1) seen.push((await send(n)).status);
  return seen;
}

describe('guessing', () => {
  const settings = { AUTH_ATTEMPTS_PER_MINUTE: '3' };
  const login = (server: ApiClient, email: string) =>
    server.send('POST', '/auth/login', { email, password: 'a wrong guess' });

  it('stops at one account, and lets the rest of the shop in', async () => {
    const { server, marco } = await testShop(undefined, { settings });
    const spellings = ['a@example.com', 'A@example.com', ' a@example.com '];
    expect(await statuses(4, (n) => login(server, spellings[n % 3]!))).toEqual([
      401, 401, 401, 429,
    ]);
    const { headers, body } = await login(server, 'a@example.com');
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
    expect(body.code).toBe('too_many');
    expect((await server.signIn(marco.email)).tokens.userId).toBe(
      marco.member.userId,
    );
  });

  it('stops an address that tries many accounts', async () => {
    const settings = { AUTH_ATTEMPTS_PER_MINUTE: '1' };
    const server = await testServer(undefined, { settings });
    const seen = await statuses(11, (n) => login(server, `${n}@example.com`));
    expect(seen).toEqual([...Array(10).fill(401), 429]);
  });

  it('covers reset codes and invite codes', async () => {
    const server = await testServer(undefined, { settings });
    const reset = {
      email: 'a@example.com',
      code: '12345678',
      password: 'long enough',
    };
    const stranger = await server.signUp('b@example.com');
    const invite = { code: 'ABCDEF', displayName: 'B' };
    for (const guess of [
      () => server.send('POST', '/auth/reset', reset),
      () => stranger.send('POST', '/invites/redeem', invite),
    ]) {
      expect(await statuses(4, guess)).toEqual([422, 422, 422, 429]);
    }
  });
});

it('limits each user’s requests apart from their neighbours’', async () => {
  const settings = { REQUESTS_PER_MINUTE: '4' };
  const server = await testServer(undefined, { settings });
  const busy = await server.signUp('a@example.com');
  const quiet = await server.signUp('b@example.com');
  expect(await statuses(5, () => busy.send('GET', '/shops'))).toEqual([
    200, 200, 200, 200, 429,
  ]);
  expect((await quiet.send('GET', '/shops')).status).toBe(200);
});

it('takes what is at each stated limit, and refuses what is past it', async () => {
  const { olga } = await testShop();
  const ops = (count: number) => ({
    cursor: null,
    ops: Array.from({ length: count }, () => opAt(0, 'clients', { name: 'A' })),
  });
  const sized = (bytes: number) => ({
    name: 'A',
    pad: 'x'.repeat(bytes - '{"name":"A","pad":""}'.length),
  });
  const days = (count: number) =>
    `from=${new Date(0).toISOString()}&to=${new Date(count * 86_400_000).toISOString()}`;
  const text = (length: number) => 'x'.repeat(length);

  const limits: [
    number,
    number,
    (n: number) => ReturnType<ApiClient['send']>,
  ][] = [
    [LIMITS.opsPerSync, 413, (n) => olga.send('POST', '/sync', ops(n))],
    [LIMITS.bodyBytes, 413, (n) => olga.send('POST', '/clients', sized(n))],
    [
      LIMITS.nameLength,
      400,
      (n) => olga.send('POST', '/clients', { name: text(n) }),
    ],
    [
      LIMITS.noteLength,
      400,
      (n) => olga.send('POST', '/clients', { name: 'A', preferences: text(n) }),
    ],
    [
      LIMITS.rangeDays,
      400,
      (n) => olga.send('GET', `/appointments?${days(n)}`),
    ],
    [LIMITS.pageRows, 400, (n) => olga.send('GET', `/clients?limit=${n}`)],
  ];
  for (const [limit, refusal, send] of limits) {
    expect((await send(limit)).status).toBeLessThan(300);
    const { status, body } = await send(limit + 1);
    expect(status).toBe(refusal);
    expect(body.message).toContain(String(limit));
  }
});
