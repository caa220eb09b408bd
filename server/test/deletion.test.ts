import type { Member } from '@barbershop/rules/records';
import { DAY } from '@barbershop/rules/time';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { purge } from '../src/purge/purge';
import { createTestCuts } from '../src/testing/test-cuts';
import { databases } from './support/databases';
import { chargeBody, opAt, phoneOf } from './support/phone';
import { testShop } from './support/server';

describe.each(databases)('deletion on $name', (database) => {
  /** Ben's details are copied into every place that can hold them. */
  async function open() {
    const cuts = await testShop(database);
    const { server, olga, marco, clients, instant, book } = cuts;
    const { db } = server.context.store;
    const phone = await phoneOf(marco);
    const details = {
      id: clients.ben.id,
      preferences: 'Carter likes it short',
    };
    await phone.sync(opAt(server.clock.now(), 'clients', details));
    const visit = (at: string) =>
      book({ barber: marco, client: clients.ben, at }, { notes: 'Ask Carter' });
    const { id } = await visit('2027-02-09 10:00');
    await visit('2027-02-09 12:00');
    await server.scanReminders();
    const rating = { stars: 4, note: 'Carter was late' };
    await marco.post(
      '/payments',
      chargeBody(cuts, marco, { appointmentId: id, rating }),
    );
    await marco.post('/devices', { pushId: 'marco-phone', platform: 'ios' });
    await marco.post('/absences', {
      memberId: marco.member.id,
      start: instant('2027-03-01'),
      end: instant('2027-03-02'),
      label: 'Marco at the dentist',
    });
    await olga.post('/invites');
    await phone.sync();

    async function everythingStored() {
      const tables = await db.introspection.getTables();
      const dumps = await Promise.all(
        tables.map(({ name }) =>
          sql`select * from ${sql.table(name)}`.execute(db),
        ),
      );
      return JSON.stringify(dumps.map(({ rows }) => rows));
    }
    return { ...cuts, phone, everythingStored };
  }

  it('hides a client at once, and clears them after 30 days', async () => {
    const { server, olga, marco, clients, phone, everythingStored } =
      await open();
    const { id } = clients.ben;
    await marco.delete(`/clients/${id}`);
    expect((await olga.send('GET', `/clients/${id}`)).status).toBe(404);
    expect(await olga.list('/clients?q=ben')).toEqual([]);
    await phone.sync();
    expect(phone.one('clients', id)).toMatchObject({
      name: 'Deleted client',
      phone: null,
    });
    expect(phone.all('notifications')).toEqual([]);

    server.clock.advance(30 * DAY - 1);
    await purge(server.context);
    expect(await everythingStored()).toContain('5550143');
    server.clock.advance(1);
    await purge(server.context);
    expect(await everythingStored()).not.toMatch(/carter|5550143/i);
    await phone.sync();
    expect(
      JSON.stringify([phone.all('appointments'), phone.all('ratings')]),
    ).not.toMatch(/carter/i);
    expect(
      await olga.get('/reports?period=year&date=2027-02-09'),
    ).toMatchObject({
      earnings: '15.00',
    });
  });

  it('deletes a barber’s account and keeps the figures', async () => {
    const { server, olga, marco, everythingStored } = await open();
    await marco.post('/account/delete');
    await expect(server.signIn(marco.email)).rejects.toThrow('401');
    const stored = await everythingStored();
    expect(stored).not.toMatch(/marco/i);
    expect(stored).not.toContain(marco.tokens.userId);
    expect(await olga.get<Member>(`/members/${marco.member.id}`)).toMatchObject(
      {
        displayName: 'Former barber',
        active: false,
      },
    );
    expect(await olga.list('/payments')).toHaveLength(1);
  });

  it('deletes a shop only for its owner and by its name', async () => {
    const { olga, marco } = await open();
    const status = async (who: typeof olga, body: object) =>
      (await who.send('POST', '/account/delete', body)).status;
    expect(await status(marco, { shopName: 'Test Cuts' })).toBe(403);
    expect(await status(olga, {})).toBe(400);
    expect(await status(olga, { shopName: 'Best Cuts' })).toBe(422);
    expect(await marco.list('/shops')).toHaveLength(1);
  });

  it('closes a shop at once, purges it, and leaves the others', async () => {
    const { server, shop, olga, phone, everythingStored } = await open();
    const rival = await createTestCuts(
      server,
      { name: 'Rival' },
      'rival.example',
    );
    await olga.post('/account/delete', { shopName: ' test cuts ' });
    await expect(phone.sync()).rejects.toThrow('410');
    const { refreshToken } = olga.tokens;
    expect(
      (await server.send('POST', '/auth/refresh', { refreshToken })).status,
    ).toBe(401);
    const again = await server.signIn(olga.email);
    expect(await again.list('/shops')).toEqual([]);

    await purge(server.context);
    expect(await everythingStored()).not.toContain(shop.id);
    expect(await rival.olga.list('/clients')).toHaveLength(4);
    await again.post('/account/delete');
    expect(await everythingStored()).not.toContain(olga.email);
  });
});
