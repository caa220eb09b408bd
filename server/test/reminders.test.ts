import { join } from 'node:path';
import type { Appointment } from '@barbershop/rules/records';
import { describe, expect, it } from 'vitest';
import { databases } from './support/databases';
import { bookingBody, opAt, phoneOf } from './support/phone';
import { scratchFolder, testShop } from './support/server';

describe.each(databases)('reminders on $name', (database) => {
  /** Marco has Ben at 10:00, with a lead time of one hour. */
  async function open() {
    const file = join(scratchFolder(), 'shop.db');
    const location = database.name === 'sqlite' ? { file } : undefined;
    const cuts = await testShop(database, { location });
    const { server, shop, olga, marco, clients } = cuts;
    const ten = { barber: marco, client: clients.ben, at: '2027-02-09 10:00' };
    const { id } = await cuts.book(ten);
    await olga.patch(`/shops/${shop.id}`, { reminderLeadHours: 1 });
    const phone = await phoneOf(marco);
    async function scanAt(clock: string) {
      server.clock.set(`2027-02-09 ${clock}`);
      await server.scanReminders();
      await phone.sync();
      return phone.all('notifications').map(({ title }) => title);
    }
    const change = (patch: object) =>
      olga.patch<Appointment>(`/appointments/${id}`, patch);
    return { ...cuts, id, ten, phone, scanAt, change };
  }
  const remind = 'Remind Ben Carter – 10:00';
  const soon = 'Next up: Ben Carter – 10:00';

  it('fire once each, across a restart and a stale edit', async () => {
    const { server, olga, id, phone, scanAt } = await open();
    const stale = phone.one('appointments', id);
    expect(await scanAt('08:59')).toEqual([]);
    expect(await scanAt('09:00')).toEqual([remind]);
    await server.restart();
    const edit = { ...stale, notes: 'x', updatedAt: undefined };
    await phone.sync(opAt(server.clock.now(), 'appointments', edit));
    expect(await scanAt('09:44')).toEqual([remind]);
    expect(await scanAt('09:45')).toEqual([remind, soon]);
    expect(await scanAt('09:46')).toEqual([remind, soon]);
    expect(phone.one('appointments', id)).toMatchObject({
      notes: 'x',
      reminderSent: true,
    });
    expect((await phoneOf(olga)).all('notifications')).toEqual([]);
  });

  it('fire late after an outage, but never after the start', async () => {
    expect(await (await open()).scanAt('09:05')).toEqual([remind]);
    expect(await (await open()).scanAt('10:01')).toEqual([]);
  });

  it('do not fire for a cancelled booking', async () => {
    const { scanAt, change } = await open();
    await change({ status: 'cancelled' });
    expect(await scanAt('09:50')).toEqual([]);
  });

  it('are taken back by a move or a cancellation', async () => {
    const { instant, scanAt, change } = await open();
    await scanAt('09:00');
    await change({ start: instant('2027-02-09 09:30') });
    expect(await scanAt('09:01')).toEqual(['Remind Ben Carter – 09:30']);
    await change({ status: 'cancelled' });
    expect(await scanAt('09:20')).toEqual([]);
  });

  it('skip conflicts, deleted clients and former barbers', async () => {
    const cuts = await open();
    const { server, olga, dee, clients, ten, phone, book, scanAt } = cuts;
    const clash = bookingBody(cuts, { ...ten, client: clients.dan });
    await phone.sync(opAt(server.clock.now(), 'appointments', clash));
    await book({ ...ten, barber: dee, client: clients.chris });
    await olga.delete(`/members/${dee.member.id}`);
    await olga.delete(`/clients/${clients.ben.id}`);
    expect(await scanAt('09:50')).toEqual([]);
    const all = await olga.list<Appointment>('/appointments');
    expect(all.map((one) => one.reminderSent)).toEqual([false, false, false]);
  });
});
