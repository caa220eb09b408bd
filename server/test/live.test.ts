import { request } from 'node:http';
import { LIMITS } from '@barbershop/rules/limits';
import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';
import type { TestServer } from '../src/testing/test-server';
import { databases, postgres } from './support/databases';
import { type Phone, phoneOf } from './support/phone';
import { testServer, testShop } from './support/server';

/** Starts a request, and returns once the server is holding it. */
async function held<Reply>(server: TestServer, send: () => Promise<Reply>) {
  const listen = vi.spyOn(server.context.store.changes, 'listen').mockClear();
  const reply = send();
  await vi.waitUntil(() => listen.mock.calls.length > 0, 20_000);
  return { reply };
}

const hold = (server: TestServer, phone: Phone) =>
  held(server, () => phone.ask([], LIMITS.waitSeconds));

describe.each(databases)('a long poll on $name', (database) => {
  it('waits past other barbers’ changes for one of its own', async () => {
    const { server, marco, dee, clients, book } = await testShop(database);
    const { reply } = await hold(server, await phoneOf(marco));
    const ten = { client: clients.ben, at: '2027-02-09 10:00' };
    await book({ ...ten, barber: dee });
    const his = await book({ ...ten, barber: marco });
    expect((await reply).changes).toEqual({ appointments: [his] });
  });

  it('answers empty when its time is up', async () => {
    const phone = await phoneOf((await testShop(database)).marco);
    const { cursor } = phone;
    expect(await phone.ask([], 0.05)).toMatchObject({ cursor, more: false });
  });

  it('ends with 410 when the barber is removed', async () => {
    const { server, olga, dee } = await testShop(database);
    const { reply } = await hold(server, await phoneOf(dee));
    const ended = expect(reply).rejects.toThrow('410');
    await olga.delete(`/members/${dee.member.id}`);
    await ended;
  });

  it('is answered when the server shuts down', async () => {
    const { server, marco } = await testShop(database);
    const { reply } = await hold(server, await phoneOf(marco));
    await server.close();
    expect((await reply).changes).toEqual({});
  });

  it('stops listening when the phone hangs up', async () => {
    const { server, marco } = await testShop(database);
    const { cursor } = await phoneOf(marco);
    const stopped = vi.fn();
    vi.spyOn(server.context.store.changes, 'listen').mockReturnValue(stopped);
    const connection = request(`${server.url}/sync`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${marco.accessToken}`,
        'content-type': 'application/json',
      },
    }).on('error', () => {});
    const body = JSON.stringify({ cursor, wait: LIMITS.waitSeconds });
    await held(server, async () => void connection.end(body));
    expect(stopped).not.toHaveBeenCalled();
    connection.destroy();
    await vi.waitFor(() => expect(stopped).toHaveBeenCalled(), 20_000);
  });
});

describe.skipIf(!postgres)('two servers on one PostgreSQL', () => {
  async function open() {
    const location = await postgres!.create();
    const cuts = await testShop(undefined, { location });
    const other = await testServer(undefined, { location });
    const there = await other.signIn(cuts.marco.email);
    const phone = await phoneOf(
      Object.assign(there, { member: cuts.marco.member }),
    );
    const bookMarco = () =>
      cuts.book({
        barber: cuts.marco,
        client: cuts.clients.ben,
        at: '2027-02-09 10:00',
      });
    return { ...cuts, other, phone, bookMarco };
  }

  it('wake each other’s long polls', async () => {
    const { other, phone, bookMarco } = await open();
    const { reply } = await hold(other, phone);
    const booking = await bookMarco();
    expect((await reply).changes).toEqual({ appointments: [booking] });
  });

  it('do so again after their listening connections are cut', async () => {
    const { server, other, phone, bookMarco } = await open();
    const { reply } = await hold(other, phone);
    const cut = await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database()
        and (query like 'listen%' or query like 'select pg_notify%')`.execute(
      server.context.store.db,
    );
    expect(cut.rows).toHaveLength(2);
    const booking = await bookMarco();
    expect((await reply).changes).toEqual({ appointments: [booking] });
  });

  it('send a reminder once between them', async () => {
    const { server, other, phone, bookMarco } = await open();
    await bookMarco();
    await Promise.all([server.scanReminders(), other.scanReminders()]);
    await phone.sync();
    expect(phone.all('notifications')).toHaveLength(1);
  });
});
