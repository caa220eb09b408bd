/**
 * The fixture is Test Cuts as the first release stored it. It is never made
 * again: a change to the schema needs a new migration, which this then runs.
 */
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import type { SyncReply } from '@barbershop/rules/protocol';
import type { Appointment } from '@barbershop/rules/records';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import type { TestServer } from '../src/testing/test-server';
import { scratchFolder, testServer } from './support/server';

function openFixture() {
  const file = join(scratchFolder(), 'barbershop.db');
  copyFileSync(join(import.meta.dirname, 'fixtures/format-1.db'), file);
  return testServer(undefined, { location: { file } });
}

it('signs in, reads and books on a database of the first release', async () => {
  const olga = await (await openFixture()).signIn('olga@example.com');
  const { changes } = await olga.post<SyncReply>('/sync', { cursor: null });
  expect(changes).toMatchObject({
    shops: [{ name: 'Test Cuts' }],
    payments: [{ total: '15.00', method: 'cash' }],
    ratings: [{ stars: 5 }],
    absences: [{ start: '2027-02-10T14:00:00.000Z' }],
  });
  expect(await olga.list('/clients?q=carter')).toMatchObject([
    { phone: '+12125550143', figures: { completed: 1, totalSpent: '15.00' } },
  ]);

  const stored = await olga.list<Appointment>('/appointments');
  expect(stored.map(({ status }) => status)).toEqual([
    'completed',
    'checked_in',
    'booked',
    'booked',
  ]);
  const { clientId, memberId, serviceIds, start, end } = stored.at(-1)!;
  const bookAt = async (start: string) =>
    (
      await olga.send('POST', '/appointments', {
        clientId,
        memberId,
        serviceIds,
        start,
      })
    ).status;
  expect([await bookAt(start), await bookAt(end)]).toEqual([409, 201]);
});

it('migrates it to the schema of a new database', async () => {
  async function schemaOf({ context }: TestServer) {
    const query = sql<{
      sql: string;
    }>`select sql from sqlite_schema where sql is not null order by name`;
    const { rows } = await query.execute(context.store.db);
    return rows.map((row) => row.sql.replace(/\s+/g, ' '));
  }
  expect(await schemaOf(await openFixture())).toEqual(
    await schemaOf(await testServer()),
  );
});
