import { expect, test } from 'vitest';
import { toOp } from '../src/change';
import formatOne from './fixtures/phone-format-1.json';
import { openPhone } from './support/phone';

test('a store of format 1 opens whole', async () => {
  const disk = new Map(Object.entries(formatOne));
  const { book, state, device } = await openPhone(null, {
    disk,
    offline: true,
  });
  const visits = [...book.appointments.values()].map(
    ({ clientId, start, status }) =>
      `${start} ${book.clients.get(clientId).name} ${status}`,
  );

  expect([book.shop.name, book.me.displayName, book.services.size]).toEqual([
    'Test Cuts',
    'Marco',
    3,
  ]);
  expect(visits.sort()).toEqual([
    '2027-02-09T15:00:00.000Z Álvaro Núñez completed',
    '2027-02-09T16:00:00.000Z Ben Carter cancelled',
    '2027-02-09T19:00:00.000Z Nina Park booked',
  ]);
  expect([...book.payments.values()].map(({ total }) => total)).toEqual([
    '10.00',
    '15.00',
  ]);
  expect(state.notSaved).toMatchObject([{ code: 'final' }]);
  expect(device.engine.outbox.pending.map(toOp)).toMatchObject([
    { table: 'clients', payload: { name: 'Nina Park' } },
    { table: 'appointments', payload: { start: '2027-02-09T19:00:00.000Z' } },
    { table: 'payments', payload: { rating: { stars: 5 } } },
  ]);
});
