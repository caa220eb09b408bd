import { randomUUID } from 'node:crypto';
import { createClient } from '@barbershop/rules/clients';
import type { Absence, Member } from '@barbershop/rules/records';
import type { Scene } from '@barbershop/rules/scene';
import { DAY } from '@barbershop/rules/time';
import { describe, expect, it } from 'vitest';
import { toClientRow } from '../src/clients/rows';
import { insertAll } from '../src/db/bulk';
import { purge } from '../src/purge/purge';
import { ROWS_PER_REPLY } from '../src/sync/pull';
import { createTestCuts } from '../src/testing/test-cuts';
import { databases } from './support/databases';
import { bookingBody, chargeBody, opAt, Phone, phoneOf } from './support/phone';
import { testShop } from './support/server';

describe.each(databases)('sync on $name', (database) => {
  async function open() {
    const cuts = await testShop(database);
    const { marco, clients, server } = cuts;
    const ten = { barber: marco, client: clients.ben, at: '2027-02-09 10:00' };
    const op = opAt.bind(null, server.clock.now());
    const away = (memberId: string | null) =>
      cuts.olga.post<Absence>('/absences', {
        memberId,
        start: cuts.instant('2027-03-01'),
        end: cuts.instant('2027-03-02'),
      });
    return { ...cuts, ten, op, away };
  }

  it('gives a barber the shop, and only their own work', async () => {
    const cuts = await open();
    const { olga, marco, dee, ten, book, away } = cuts;
    const watching = await phoneOf(marco);
    for (const barber of [marco, dee]) {
      const { id } = await book({ ...ten, barber });
      const extra = { appointmentId: id, rating: { stars: 5 } };
      await olga.post('/payments', chargeBody(cuts, barber, extra));
      await away(barber.member.id);
    }
    await away(null);
    await watching.sync();

    for (const phone of [watching, await phoneOf(marco)]) {
      const his = { memberId: marco.member.id };
      expect(phone.all('members')).toHaveLength(3);
      expect(phone.all('clients')).toHaveLength(4);
      expect(phone.all('appointments')).toMatchObject([his]);
      expect(phone.all('payments')).toMatchObject([his]);
      expect(phone.all('ratings')).toMatchObject([his]);
      expect(phone.all('absences')).toHaveLength(2);
      expect(phone.one('clients', ten.client.id)?.figures).toMatchObject({
        completed: 2,
        totalSpent: '15.00',
      });
    }
  });

  it('loads the last 35 days and everything ahead', async () => {
    const { olga, ten, book } = await open();
    await book({ ...ten, at: '2027-01-04 18:30' });
    const kept = [
      await book({ ...ten, at: '2027-01-05 09:00' }),
      await book({ ...ten, at: '2029-01-05 09:00' }),
    ];
    expect((await phoneOf(olga)).all('appointments')).toEqual(kept);
  });

  it('takes a row from the barber it leaves, and returns it', async () => {
    const { olga, marco, dee, ten, book } = await open();
    const { id } = await book(ten);
    const [his, slow, owners] = await Promise.all(
      [marco, marco, olga].map(phoneOf),
    );
    await olga.patch(`/appointments/${id}`, { memberId: dee.member.id });
    expect((await his.ask()).removed).toEqual({ appointments: [id] });
    expect((await owners.ask()).removed).toEqual({});
    await olga.patch(`/appointments/${id}`, { memberId: marco.member.id });
    expect(await slow.ask()).toMatchObject({
      changes: { appointments: [{ id }] },
    });
    expect(slow.all('appointments')).toHaveLength(1);
  });

  it('removes a deleted absence from those who held it, and no others', async () => {
    const { olga, marco, dee, away } = await open();
    const { id } = await away(marco.member.id);
    const phones = await Promise.all([olga, marco, dee].map(phoneOf));
    await marco.delete(`/absences/${id}`);
    const replies = await Promise.all(phones.map((phone) => phone.ask()));
    expect(replies.map((reply) => reply.removed)).toEqual([
      { absences: [id] },
      { absences: [id] },
      {},
    ]);
  });

  it('answers a repeated op with its first result', async () => {
    const { olga, marco, op } = await open();
    const add = op('clients', { name: 'Eli' });
    const [one, other] = [await phoneOf(marco), await phoneOf(marco)];
    expect(await Promise.all([one.sync(add), other.sync(add)])).toEqual([
      [{ status: 201 }],
      [{ status: 201 }],
    ]);
    await olga.patch(`/clients/${add.payload.id}`, { name: 'Elias' });
    expect(await one.sync(add)).toEqual([{ status: 201 }]);
    expect(one.one('clients', add.payload.id)?.name).toBe('Elias');
  });

  it('goes on after a refused or malformed op', async () => {
    const { marco, op } = await open();
    const results = await new Phone(marco).sync(
      op('services', { name: 'Shave', price: '9', durationMin: 15 }),
      op('clients', { name: '' }),
      op('nowhere' as 'clients', {}),
      op('appointments', { notes: 'never stored' }),
      op('notifications', {}),
      op('clients', { name: 'Eli' }),
    );
    expect(results.map(({ status }) => status)).toEqual([
      403, 400, 400, 404, 403, 201,
    ]);
  });

  it('stores a waiting group whole or not at all', async () => {
    const cuts = await open();
    const { marco, ten, book, op } = cuts;
    await book(ten);
    const group = { interactive: true, group: 'one' };
    const client = op('clients', { name: 'Eli' }, group);
    const bookEli = (at: string) => {
      const body = bookingBody(cuts, { ...ten, at });
      return op(
        'appointments',
        { ...body, clientId: client.payload.id },
        group,
      );
    };
    const phone = await phoneOf(marco);
    expect(await phone.sync(client, bookEli(ten.at))).toMatchObject([
      { code: 'overlap' },
      { code: 'overlap' },
    ]);
    expect(phone.all('clients')).toHaveLength(4);
    expect(await phone.sync(client, bookEli('2027-02-09 11:00'))).toEqual([
      { status: 201 },
      { status: 201 },
    ]);
  });

  it('keeps the same ids apart in two shops', async () => {
    const { server, olga, clients, op } = await open();
    const rival = await createTestCuts(server, {}, 'rival.example');
    const rename = (name: string) =>
      op('clients', { id: clients.ben.id, name });
    const theirs = rename('Theirs');
    const phone = await phoneOf(rival.olga);
    expect(await phone.sync(theirs)).toEqual([{ status: 201 }]);
    const ours = await phoneOf(olga);
    expect(ours.one('clients', clients.ben.id)).toEqual(clients.ben);
    await ours.sync({ ...rename('Ours'), id: theirs.id });
    await phone.sync();
    expect(ours.one('clients', clients.ben.id)?.name).toBe('Ours');
    expect(phone.one('clients', clients.ben.id)?.name).toBe('Theirs');
  });

  it('pages without missing what changes between pages', async () => {
    const { server, shop, olga, marco, ten, book } = await open();
    const earlier = await phoneOf(marco);
    const { store } = server.context;
    const { revision } = await store.db
      .updateTable('shops')
      .set((eb) => ({ revision: eb('revision', '+', 1) }))
      .returning('revision')
      .executeTakeFirstOrThrow();
    const scene = { shop, at: server.clock.now() } as Scene;
    const ids = Array.from({ length: ROWS_PER_REPLY + 50 }, () => randomUUID());
    await insertAll(store.db, 'clients', ids, (id) =>
      toClientRow(createClient({ id, name: 'Many' }, scene), { rev: revision }),
    );

    const fresh = new Phone(marco);
    expect(await fresh.ask()).toMatchObject({ more: true, reset: true });
    expect(await earlier.ask()).toMatchObject({ more: true, reset: false });
    await olga.patch(`/shops/${shop.id}`, { name: 'Renamed' });
    const booking = await book(ten);
    for (const phone of [fresh, earlier]) {
      await phone.sync();
      expect(phone.all('clients')).toHaveLength(ids.length + 4);
      expect(phone.all('shops')).toMatchObject([{ name: 'Renamed' }]);
      expect(phone.all('appointments')).toEqual([booking]);
    }
  });

  it('starts afresh from a cursor that is of no use', async () => {
    const { server, olga, marco, away } = await open();
    const phone = await phoneOf(marco);
    const resets = async () => (await phone.ask()).reset;
    expect(await resets()).toBe(false);
    phone.cursor = (await phoneOf(olga)).cursor;
    expect(await resets()).toBe(true);
    phone.cursor += '9999';
    expect(await resets()).toBe(true);
    await server.context.store.db
      .updateTable('settings')
      .set({ value: randomUUID() })
      .where('key', '=', 'epoch')
      .execute();
    expect(await resets()).toBe(true);

    await olga.delete(`/absences/${(await away(null)).id}`);
    server.clock.advance(91 * DAY);
    await purge(server.context);
    Object.assign(marco, await server.signIn(marco.email));
    expect(await resets()).toBe(true);
    expect(await resets()).toBe(false);
  });

  it('refuses an ended membership as a whole, also after rejoining', async () => {
    const { olga, dee, op } = await open();
    const ops = [op('clients', { name: 'Eli' })];
    const status = async (memberId?: string) =>
      (await dee.send('POST', '/sync', { cursor: null, ops, memberId })).status;
    await olga.delete(`/members/${dee.member.id}`);
    expect([await status(dee.member.id), await status()]).toEqual([410, 403]);
    const { code } = await olga.post<{ code: string }>('/invites');
    const again = await dee.post<Member>('/invites/redeem', {
      code,
      displayName: 'Dee',
    });
    expect(await status(dee.member.id)).toBe(410);
    expect(await olga.list('/clients?q=eli')).toEqual([]);
    expect(await status(again.id)).toBe(200);
  });

  it('refuses more than 500 ops', async () => {
    const { marco, op } = await open();
    const ops = Array.from({ length: 501 }, () => op('clients', { name: 'x' }));
    const answer = await marco.send('POST', '/sync', { cursor: null, ops });
    expect(answer.status).toBe(413);
  });
});
