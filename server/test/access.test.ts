/** Every route and every synced table, tried by everyone who might. */
import type { Op, SyncReply } from '@barbershop/rules/protocol';
import { TABLES, type Table } from '@barbershop/rules/records';
import { describe, expect, it } from 'vitest';
import type { ApiClient } from '../src/testing/api-client';
import { databases, type TestDatabase } from './support/databases';
import { opAt } from './support/phone';
import {
  busyShop,
  opOf,
  requestOf,
  routeTable,
  samplesFor,
  type BusyShop,
  type Route,
  type Sample,
} from './support/routes';
import { testServer } from './support/server';
import { snapshot } from './support/snapshot';

const PUBLIC = [
  'GET /',
  'GET /delete-account',
  'GET /health',
  'GET /openapi.json',
  ...['signup', 'login', 'refresh', 'logout', 'reset'].map(
    (name) => `POST /auth/${name}`,
  ),
];

const CALLERS = [
  'a removed barber',
  'another shop’s owner',
  'a barber',
  'the owner',
] as const;
type Caller = (typeof CALLERS)[number] | 'a stranger' | 'a user with no shop';

/**
 * The status for each of `CALLERS`. The records asked about are Dee's, and the
 * barber is Marco. A stranger always gets 401, and a user with no shop gets
 * what a removed barber does.
 */
const EXPECTED: Record<Route, [number, number, number, number]> = {
  'GET /shops': [200, 200, 200, 200],
  'GET /shops/{id}': [403, 404, 200, 200],
  'PATCH /shops/{id}': [403, 404, 403, 200],
  'GET /members': [403, 200, 200, 200],
  'GET /members/{id}': [403, 404, 200, 200],
  'PATCH /members/{id}': [403, 404, 403, 200],
  'GET /invites': [403, 200, 403, 200],
  'POST /invites': [403, 201, 403, 201],
  'GET /services': [403, 200, 200, 200],
  'POST /services': [403, 201, 403, 201],
  'GET /services/{id}': [403, 404, 200, 200],
  'PATCH /services/{id}': [403, 404, 403, 200],
  'GET /clients': [403, 200, 200, 200],
  'POST /clients': [403, 404, 201, 201],
  'GET /clients/{id}': [403, 404, 200, 200],
  'PATCH /clients/{id}': [403, 404, 200, 200],
  'GET /appointments': [403, 200, 200, 200],
  'POST /appointments': [403, 404, 404, 201],
  'GET /appointments/{id}': [403, 404, 404, 200],
  'PATCH /appointments/{id}': [403, 404, 404, 200],
  'POST /appointments/{id}/undo': [403, 404, 404, 200],
  'GET /absences': [403, 200, 200, 200],
  'POST /absences': [403, 404, 404, 201],
  'GET /absences/{id}': [403, 404, 404, 200],
  'PATCH /absences/{id}': [403, 404, 404, 200],
  'GET /payments': [403, 200, 200, 200],
  'POST /payments': [403, 404, 404, 201],
  'GET /payments/{id}': [403, 404, 404, 200],
  'GET /ratings': [403, 200, 200, 200],
  'GET /reports': [403, 200, 200, 200],
  'PATCH /payments/{id}': [403, 404, 404, 200],
  'POST /devices': [403, 201, 201, 201],
  'POST /sync': [403, 200, 200, 200],
  'DELETE /absences/{id}': [403, 404, 404, 204],
  'DELETE /clients/{id}': [403, 404, 204, 204],
  'DELETE /members/{id}': [403, 404, 403, 204],
  'POST /invites/redeem': [422, 409, 409, 409],
  'POST /shops': [201, 409, 409, 409],
  'POST /account/delete': [204, 204, 403, 204],
};

function expectedFor(caller: Caller, route: string): number {
  if (caller === 'a stranger') return 401;
  const column = caller === 'a user with no shop' ? 0 : CALLERS.indexOf(caller);
  return EXPECTED[route as Route][column]!;
}

const recordsOf = (shop: BusyShop): Record<Table, string> => ({
  shops: shop.shop.id,
  members: shop.dee.member.id,
  services: shop.fade.id,
  clients: shop.clients.ben.id,
  appointments: shop.booking.id,
  absences: shop.absence.id,
  payments: shop.payment.id,
  ratings: shop.paid.id,
  notifications: shop.booking.id,
});

async function scene(database: TestDatabase, caller: Caller) {
  const server = await testServer(database);
  const shop = await busyShop(server);
  const { olga, marco } = shop;
  const enter: Record<Caller, () => Promise<ApiClient>> = {
    'a stranger': async () => server,
    'a user with no shop': () => server.signUp('eve@example.com'),
    'a removed barber': () =>
      olga.delete(`/members/${marco.member.id}`).then(() => marco),
    'another shop’s owner': async () =>
      (await busyShop(server, 'example.org')).olga,
    'a barber': async () => marco,
    'the owner': async () => olga,
  };
  const user = await enter[caller]();
  const rows = () => snapshot(server.context.store.db, shop.shop.id);
  const isMember = caller === 'a barber' || caller === 'the owner';
  const { booking, paid, arrived, absence, payment, invite } = shop;
  const dees = [booking, paid, arrived, absence, payment].map(({ id }) => id);
  const hidden = [
    ...(caller === 'the owner' ? [] : [...dees, invite.code]),
    ...(isMember ? [] : Object.values(recordsOf(shop))),
  ];
  const leaksIn = (reply: unknown) =>
    hidden.filter((id) => JSON.stringify(reply).includes(id));
  const samples = Object.entries<Sample>(samplesFor(shop));
  return { shop, user, rows, isMember, leaksIn, samples };
}

async function sendOp(user: ApiClient, op: Op) {
  const { status, body } = await user.send<SyncReply>('POST', '/sync', {
    cursor: null,
    ops: [op],
  });
  return { status: body.results?.[0]?.status ?? status, body };
}

it('covers every route that the server has', async () => {
  expect(routeTable(await testServer())).toEqual(
    [...PUBLIC, ...Object.keys(EXPECTED)].sort(),
  );
});

describe.each(databases)('on $name', (database) => {
  describe.each(['a stranger', 'a user with no shop', ...CALLERS] as const)(
    '%s',
    (caller) => {
      it('gets from each route only what they may', async () => {
        const { user, rows, isMember, leaksIn, samples } = await scene(
          database,
          caller,
        );
        for (const [route, sample] of samples) {
          const before = await rows();
          const { status, body } = await user.send(...requestOf(route, sample));
          expect.soft(status, route).toBe(expectedFor(caller, route));
          expect.soft(leaksIn(body), route).toEqual([]);
          if (!isMember || status >= 400)
            expect(await rows(), route).toEqual(before);
        }
      });

      it('gets the same answers from sync', async () => {
        const { user, rows, isMember, leaksIn, samples } = await scene(
          database,
          caller,
        );
        for (const [route, sample] of samples) {
          const op = opOf(route, sample);
          if (!op) continue;
          const before = await rows();
          const { status, body } = await sendOp(user, op);
          expect.soft(status, route).toBe(expectedFor(caller, route));
          expect.soft(leaksIn(body), route).toEqual([]);
          if (!isMember || status >= 400)
            expect(await rows(), route).toEqual(before);
        }
      });

      it('cannot write what has no route', async () => {
        const { shop, user, rows } = await scene(database, caller);
        const before = await rows();
        for (const table of TABLES) {
          for (const [op, method] of [
            ['upsert', 'PATCH'],
            ['delete', 'DELETE'],
          ] as const) {
            if (`${method} /${table}/{id}` in EXPECTED) continue;
            const fields = { id: recordsOf(shop)[table], stars: 1 };
            const { status } = await sendOp(
              user,
              opAt(0, table, fields, { op }),
            );
            expect([401, 403, 404], `${op} ${table}`).toContain(status);
          }
        }
        expect(await rows()).toEqual(before);
      });
    },
  );

  it('links no record to another shop’s, whichever id in the body is theirs', async () => {
    const server = await testServer(database);
    const ours = await busyShop(server);
    const theirs = await busyShop(server, 'example.org');
    const idsIn = (value: unknown) =>
      JSON.stringify(value)?.match(/[0-9a-f-]{36}/g) ?? [];
    const stored = (shop?: BusyShop) =>
      snapshot(server.context.store.db, shop?.shop.id);
    const before = await stored();
    const late: Op[] = [];

    for (const [route, sample] of Object.entries<Sample>(samplesFor(ours))) {
      const twin: Sample = samplesFor(theirs)[route as Route];
      for (const [index, id] of idsIn(sample.body).entries()) {
        const foreign = idsIn(twin.body)[index]!;
        const body = JSON.parse(
          JSON.stringify(sample.body).replace(id, foreign),
        );
        const mixed = { ...sample, body };
        const op = opOf(route, mixed)!;
        late.push({ ...op, interactive: false });
        const direct = await ours.olga.send(...requestOf(route, mixed));
        expect.soft(direct.status, `${route} id ${index}`).toBe(404);
        expect
          .soft((await sendOp(ours.olga, op)).status, `${route} op ${index}`)
          .toBe(404);
      }
    }
    expect(await stored()).toEqual(before);

    // A change that arrives late may be kept, but without the foreign id.
    const theirRows = await stored(theirs);
    for (const op of late) {
      await sendOp(ours.olga, op);
      const ourRows = (await stored(ours)).join();
      expect(idsIn(theirRows).filter((id) => ourRows.includes(id))).toEqual([]);
    }
    expect(await stored(theirs)).toEqual(theirRows);
  });

  it('lets nobody write a role, a user, a shop id or a deletion', async () => {
    const server = await testServer(database);
    const { marco, olga, shop } = await busyShop(server);
    const wish = {
      role: 'owner',
      userId: olga.member.userId,
      active: false,
      shopId: marco.member.id,
    };
    const { id } = marco.member;
    await marco.send('PATCH', `/members/${id}`, wish);
    await sendOp(marco, opAt(server.clock.now(), 'members', { id, ...wish }));
    expect(await olga.get(`/members/${id}`)).toMatchObject({
      role: 'barber',
      userId: marco.member.userId,
      active: true,
      shopId: shop.id,
    });
    const client = { name: 'Eli', deletedAt: shop.createdAt, shopId: id };
    expect(await marco.post('/clients', client)).toMatchObject({
      deletedAt: null,
      shopId: shop.id,
    });
  });
});
