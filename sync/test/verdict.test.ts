import { expect, test } from 'vitest';
import { testShop } from '../../server/test/support/server';
import { newBooking, newClient } from './support/changes';
import { openPhone, until } from './support/phone';

/** Marco's phone has not heard that Olga has just taken 10:00. */
async function unawareOfOlga() {
  const shop = await testShop();
  const phone = await (await openPhone(shop.server)).signIn(shop.marco);
  phone.intercept = (request, pass) =>
    request.body.ops.length
      ? pass(request)
      : new Promise((_, reject) =>
          request.signal?.addEventListener('abort', reject),
        );
  await phone.save(newClient('Ends the long poll'));
  await until(() => !phone.state.unsynced.size);
  await shop.book({
    barber: shop.marco,
    client: shop.clients.chris,
    at: '2027-02-09 10:00',
  });
  const client = newClient('Nina');
  return {
    shop,
    phone,
    client,
    booking: newBooking(shop, '2027-02-09 10:00', client.id),
  };
}

test('a waiting barber is refused, and the new client is not stored either', async () => {
  const { shop, phone, client, booking } = await unawareOfOlga();
  phone.holdTimers = true;
  const { verdict } = await phone.device.engine.save([client, booking], {
    awaitVerdict: true,
  });
  expect(phone.book.appointments.has(booking.id)).toBe(true);

  expect(await verdict).toMatchObject({
    code: 'overlap',
    message: 'Slot taken',
  });
  expect(phone.book.appointments.has(booking.id)).toBe(false);
  expect(phone.state.notSaved).toEqual([]);
  expect(await shop.olga.list('/clients?q=nina')).toEqual([]);
});

test('a refusal that comes after the wait is sent again and kept as a conflict', async () => {
  const { shop, phone, client, booking } = await unawareOfOlga();
  let release;
  const waitOver = new Promise((resolve) => (release = resolve));
  phone.intercept = (request, pass) =>
    pass(request).then((reply) => waitOver.then(() => reply));
  const { verdict } = await phone.device.engine.save([client, booking], {
    awaitVerdict: true,
  });
  expect(await verdict).toBeNull();
  release();

  await until(() => phone.notices.length);
  expect(phone.notices).toEqual([
    { kind: 'conflict', appointmentId: booking.id },
  ]);
  expect(await shop.olga.get(`/appointments/${booking.id}`)).toMatchObject({
    conflict: true,
    clientId: client.id,
  });
});

test('a move that loses is listed until dismissed, and its text does not count', async () => {
  const shop = await testShop();
  const { id, memberId } = await shop.book({
    barber: shop.marco,
    client: shop.clients.ben,
    at: '2027-02-09 10:00',
  });
  const phone = await (await openPhone(shop.server)).signIn(shop.marco);
  await phone.goOffline();
  const to = { start: shop.instant('2027-02-09 11:00'), memberId };
  await phone.save({ table: 'appointments', id, patch: to });
  await phone.save({
    table: 'appointments',
    id,
    patch: { confirmationSentAt: to.start, sharedFor: to },
  });
  shop.server.clock.set('2027-02-09 08:10');
  await shop.olga.patch(`/appointments/${id}`, {
    start: shop.instant('2027-02-09 12:00'),
  });
  await phone.reconnect();

  expect(phone.book.appointments.get(id)).toMatchObject({
    start: shop.instant('2027-02-09 12:00'),
    confirmationSentAt: null,
  });
  expect(phone.state.notSaved).toMatchObject([
    { code: 'superseded', change: { patch: to } },
  ]);
  await phone.device.engine.dismiss(phone.state.notSaved[0].opId);
  expect(
    [...phone.storage.disk.keys()].filter((key) => key.includes('outbox')),
  ).toEqual([]);
});
