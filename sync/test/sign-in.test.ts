import { HOUR } from '@barbershop/rules/time';
import { createTestCuts } from '@barbershop/server/testing/test-cuts';
import { expect, test } from 'vitest';
import { testShop } from '../../server/test/support/server';
import { newClient, walkIn } from './support/changes';
import { openPhone, until } from './support/phone';

const names = async (user) =>
  (await user.list('/clients')).map(({ name }) => name);

test('requests that meet an expired token share one refresh, and a lost reply costs nothing', async () => {
  const shop = await testShop();
  const phone = await (await openPhone(shop.server)).signIn(shop.marco);
  await phone.goOffline();
  await phone.save(newClient('Nina'));
  phone.device.engine.pacer.stop();
  shop.server.clock.advance(HOUR);
  let refreshes = 0;
  phone.offline = false;
  phone.intercept = async (request, pass) => {
    const reply = await pass(request);
    if (request.path === '/auth/refresh' && ++refreshes === 1)
      throw new Error('Lost');
    return reply;
  };
  const read = () => phone.device.request({ method: 'GET', path: '/shops' });
  await expect(read()).rejects.toThrow(/cannot be reached/);
  await Promise.all([read(), read(), read()]);
  expect(refreshes).toBe(2);

  await phone.device.stop();
  const again = await openPhone(shop.server, { disk: phone.storage.disk });
  await again.reconnect();
  expect(await names(shop.olga)).toContain('Nina');
});

test("the next user neither sees nor sends the last one's changes, which wait for them", async () => {
  const shop = await testShop();
  const other = await createTestCuts(
    shop.server,
    { name: 'Elsewhere' },
    'example.org',
  );
  const phone = await (await openPhone(shop.server)).signIn(shop.marco);
  await phone.goOffline();
  await phone.save(newClient('Nina'));
  await phone.device.signOut();
  expect([...phone.storage.disk.values()].join()).not.toContain('Carter');

  phone.offline = false;
  await phone.signIn(other.olga);
  expect([phone.book.shop.name, phone.state.unsynced.size]).toEqual([
    'Elsewhere',
    0,
  ]);
  await phone.device.signOut();
  expect([
    ...(await names(shop.olga)),
    ...(await names(other.olga)),
  ]).not.toContain('Nina');

  await phone.signIn(shop.marco);
  await phone.reconnect();
  expect(await names(shop.olga)).toContain('Nina');
});

test('a removed barber sees their unsent payments, and takes nothing to the next shop', async () => {
  const shop = await testShop();
  const other = await createTestCuts(
    shop.server,
    { name: 'Elsewhere' },
    'example.org',
  );
  const phone = await (await openPhone(shop.server)).signIn(shop.marco);
  await phone.goOffline();
  await phone.save(newClient('Nina'), walkIn(shop, '15.00'));
  await shop.olga.delete(`/members/${shop.marco.member.id}`);
  await phone.device.stop();

  const again = await openPhone(shop.server, { disk: phone.storage.disk });
  await until(() => again.state.phase === 'ended');
  expect(again.state.unsentPayments).toMatchObject([
    { items: [{ price: '15.00' }] },
  ]);
  await again.device.forgetMembership();
  expect(again.state.phase).toBe('noShop');
  expect([...again.storage.disk.keys()].sort()).toEqual([
    'barbershop/format',
    'barbershop/session',
  ]);

  await again.device.joinShop({
    code: (await other.olga.post('/invites')).code,
    displayName: 'Marco',
  });
  await until(() => again.state.phase === 'open');
  expect(await names(other.olga)).not.toContain('Nina');
});

test("a Wi-Fi login page is not taken for the server's answer", async () => {
  const shop = await testShop();
  const phone = await (await openPhone(shop.server)).signIn(shop.marco);
  phone.intercept = async () => ({
    status: 401,
    body: '<html>Sign in to Wi-Fi</html>',
  });
  await phone.save(newClient('Nina'));
  await until(() => !phone.state.online);
  expect([phone.state.phase, phone.state.unsynced.size]).toEqual(['open', 1]);
});
