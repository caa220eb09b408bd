import { LIMITS } from '@barbershop/rules/limits';
import { createSampleShop } from '@barbershop/server/demo/sample-shop';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testServer, testShop } from '../../server/test/support/server';
import { packRows, unpackRows } from '../src/columns';
import { StorageFull } from '../src/errors';
import { newBooking, newClient } from './support/changes';
import { openPhone, until } from './support/phone';

const BROWSER_QUOTA = 5 * 1024 * 1024;
const SLOW = { timeout: 300_000 };

const ids = (rows) => rows.map(({ id }) => id).sort();

async function ownerOfShopWith(clients) {
  const server = await testServer();
  const { signIns, members } = await createSampleShop(server.context, {
    size: { barbers: 5, clients, historyDays: 120 },
  });
  const phone = await (
    await openPhone(server, { quota: BROWSER_QUOTA })
  ).signIn(signIns[0]);
  const booking = (clientId) => ({
    ...newClient(''),
    table: 'appointments',
    create: {
      clientId,
      memberId: members[1].id,
      serviceIds: [[...phone.book.services.keys()][0]],
      start: '2027-02-14T08:00:00.000Z',
      overrideHours: true,
    },
  });
  await phone.reconnect();
  await phone.save();
  return { server, phone, booking };
}

async function reopenedOffline(server, phone) {
  await phone.device.stop();
  return openPhone(server, {
    disk: phone.storage.disk,
    quota: phone.storage.quota,
    offline: true,
  });
}

test(
  '5 barbers and 5,000 clients fit, and a booking rewrites only small keys',
  SLOW,
  async () => {
    const { server, phone, booking } = await ownerOfShopWith(5000);
    phone.storage.written.length = 0;
    await phone.save(booking([...phone.book.clients.keys()][0]));
    await phone.reconnect();
    const again = await reopenedOffline(server, phone);

    expect(phone.storage.written.length).toBeLessThanOrEqual(4);
    expect(
      Math.max(...[...phone.storage.disk.values()].map(({ length }) => length)),
    ).toBeLessThan(100_000);
    expect(phone.storage.used()).toBeLessThan(3_500_000);
    expect(again.book.clients).toEqual(phone.book.clients);
    const covered = ({ book }) =>
      new Map(
        [...book.appointments].filter(
          ([, { end }]) => Date.parse(end) > book.coveredFrom,
        ),
      );
    expect(covered(again).size).toBeGreaterThan(2000);
    expect(covered(again)).toEqual(covered(phone));
  },
);

test(
  'with 50,000 clients the coming days are still there offline',
  SLOW,
  async () => {
    const { server, phone, booking } = await ownerOfShopWith(50_000);
    expect(phone.book.clients.size).toBe(50_000);
    await phone.goOffline();
    const change = booking([...phone.book.clients.keys()][49_999]);
    await phone.save(change);
    const again = await reopenedOffline(server, phone);

    const upcoming = ({ book }) =>
      [...book.appointments.values()].filter(
        ({ start }) => start > '2027-02-09',
      );
    expect(again.book.allClients).toBe(false);
    expect(ids(upcoming(again))).toEqual(ids(upcoming(phone)));
    expect(
      upcoming(again).filter(
        ({ clientId }) => !again.book.clients.has(clientId),
      ),
    ).toEqual([]);
    await again.reconnect();
    expect([
      again.book.clients.size,
      again.book.appointments.has(change.id),
    ]).toEqual([50_000, true]);
  },
);

test('in full storage the cache gives way, then Save fails and nothing saved is lost', async () => {
  const shop = await testShop();
  const phone = await (await openPhone(shop.server)).signIn(shop.olga);
  await phone.goOffline();
  phone.storage.quota = phone.storage.used();
  const saved = [];
  const fill = async () => {
    for (;;) {
      const change = newClient(`Nina ${saved.length}`);
      await phone.save(change);
      saved.push(change.id);
    }
  };
  await expect(fill()).rejects.toThrow(StorageFull);
  expect(saved.length).toBeGreaterThan(3);
  expect([...phone.state.unsynced]).toEqual(saved);

  await (await reopenedOffline(shop.server, phone)).reconnect();
  expect(
    (await shop.olga.list('/clients?q=nina')).map(({ id }) => id).sort(),
  ).toEqual(saved.sort());
});

test('a long outbox goes in batches, in order', SLOW, async () => {
  const shop = await testShop();
  const phone = await (await openPhone(shop.server)).signIn(shop.olga);
  await phone.goOffline();
  const clients = Array.from({ length: 1200 }, (_, index) =>
    newClient(`Nina ${index}`),
  );
  const booking = newBooking(shop, '2027-02-09 10:00', clients[1199].id);
  await phone.save(...clients);
  await phone.save(booking);
  const sizes = [];
  phone.intercept = (request, pass) =>
    sizes.push(request.body.ops.length) && pass(request);
  await phone.reconnect();

  expect(Math.max(...sizes)).toBe(LIMITS.opsPerSync);
  expect(await shop.olga.get(`/appointments/${booking.id}`)).toMatchObject({
    clientId: clients[1199].id,
  });
});

test('a damaged cache is fetched again, and a newer format is left alone', async () => {
  const shop = await testShop();
  const phone = await (await openPhone(shop.server)).signIn(shop.olga);
  await phone.device.stop();
  const { disk } = phone.storage;
  disk.set(
    [...disk.keys()].find((key) => key.includes('/services/')),
    '[3,{"fie',
  );
  const again = await openPhone(shop.server, { disk });
  await until(() => again.book);
  expect(again.book.services.size).toBe(3);

  await again.device.stop();
  disk.set('barbershop/format', '2');
  const older = await openPhone(shop.server, { disk });
  expect([older.state.phase, older.storage.written]).toEqual([
    'unreadable',
    [],
  ]);
});

test('rows come back from their columns as they were', () => {
  const cell = fc.oneof(
    fc.constantFrom('a', null, true),
    fc.string(),
    fc.array(fc.nat(2), { maxLength: 2 }),
  );
  const row = fc.record({ id: fc.uuid(), cell, figures: fc.record({ cell }) });
  fc.assert(
    fc.property(fc.array(row, { maxLength: 40 }), (rows) => {
      expect(
        unpackRows(JSON.parse(JSON.stringify(packRows(rows))), rows.length),
      ).toEqual(rows);
    }),
    { seed: 2027 },
  );
});
