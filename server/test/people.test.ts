import type { Client, Invite, Member } from '@barbershop/rules/records';
import { DAY } from '@barbershop/rules/time';
import { describe, expect, it } from 'vitest';
import { COLOURS } from '../src/members/colours';
import { databases } from './support/databases';
import { chargeBody } from './support/phone';
import { testShop } from './support/server';

describe.each(databases)('clients on $name', (database) => {
  it('reads phones as typed, and lets clients share one', async () => {
    const { marco } = await testShop(database);
    const add = (phone: string) =>
      marco.send('POST', '/clients', { name: 'Son', phone });
    for (const typed of [
      '(212) 555-0142',
      '212.555.0142',
      '+1 (212) 555-0142',
    ]) {
      expect((await add(typed)).body.phone).toBe('+12125550142');
    }
    expect(await add('abc')).toMatchObject({
      status: 400,
      body: { field: 'phone' },
    });
  });

  it('searches without case, accents or wildcards', async () => {
    const { marco } = await testShop(database);
    await marco.post('/clients', { name: '100% Al_ex!' });
    const found = async (q: string) =>
      (
        await marco.list<Client>(`/clients?limit=2&q=${encodeURIComponent(q)}`)
      ).map(({ name }) => name);
    for (const q of ['alvaro', 'NUNEZ', 'nunez alvaro', '555 0142']) {
      expect(await found(q)).toEqual(['Álvaro Núñez']);
    }
    for (const q of ['%', '_', '!'])
      expect(await found(q)).toEqual(['100% Al_ex!']);
    expect(await found('\\')).toEqual([]);
    expect(await found('')).toEqual([
      '100% Al_ex!',
      'Álvaro Núñez',
      'Ben Carter',
      'Chris Okafor',
      'Dan Reyes',
    ]);
  });
});

describe.each(databases)('client search on $name', (database) => {
  it('follows additions, renamings and deletions at once', async () => {
    const { olga, marco, clients } = await testShop(database);
    const names = async () =>
      (await marco.list<Client>('/clients?q=r')).map(({ name }) => name);
    expect(await names()).toHaveLength(4);
    await olga.post('/clients', { name: 'Aaron' });
    await olga.patch(`/clients/${clients.alvaro.id}`, { name: 'Zorro' });
    await olga.patch(`/clients/${clients.chris.id}`, { name: 'Kit' });
    await olga.delete(`/clients/${clients.ben.id}`);
    expect(await names()).toEqual(['Aaron', 'Dan Reyes', 'Zorro']);
  });
});

describe.each(databases)('the team on $name', (database) => {
  it('admits one barber for a code, however it is typed', async () => {
    const { server, olga } = await testShop(database);
    const { code } = await olga.post<Invite>('/invites');
    expect(await olga.list('/invites')).toMatchObject([{ code }]);
    const typed = ` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase();
    const answers = await Promise.all(
      ['eli', 'fay', 'gus'].map(async (displayName) => {
        const user = await server.signUp(`${displayName}@example.com`);
        return user.send('POST', '/invites/redeem', {
          code: typed,
          displayName,
        });
      }),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 422, 422]);
    expect(await olga.list('/invites')).toEqual([]);
    const members = await olga.list<Member>('/members');
    expect(new Set(members.map(({ colour }) => colour)).size).toBe(4);
  });

  it('refuses a code after 7 days, and a second shop', async () => {
    const { server, olga, marco, shop } = await testShop(database);
    const { code } = await olga.post<Invite>('/invites');
    const body = { code, displayName: 'Eli' };
    expect((await marco.send('POST', '/invites/redeem', body)).status).toBe(
      409,
    );
    server.clock.advance(7 * DAY);
    const eli = await server.signUp('eli@example.com');
    expect((await eli.send('POST', '/invites/redeem', body)).body.message).toBe(
      'Code not valid',
    );
    expect((await eli.send('POST', '/shops', shop)).status).toBe(409);
    const own = { ...shop, id: undefined };
    const answers = await Promise.all(
      [1, 2, 3].map(() => eli.send('POST', '/shops', own)),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  it('keeps a removed barber’s work, and shuts them out', async () => {
    const cuts = await testShop(database);
    const { olga, marco, dee, clients, book } = cuts;
    await dee.post('/payments', chargeBody(cuts, dee));
    const { id } = await book({
      barber: dee,
      client: clients.ben,
      at: '2027-02-16 10:00',
    });
    await olga.delete(`/members/${dee.member.id}`);
    expect((await dee.send('GET', '/clients')).status).toBe(403);
    expect(await dee.list('/shops')).toEqual([]);
    expect(await olga.get('/reports?period=day&date=2027-02-09')).toMatchObject(
      {
        byBarber: [{ displayName: 'Dee', earnings: '15.00' }],
      },
    );
    expect(
      await olga.patch(`/appointments/${id}`, { memberId: marco.member.id }),
    ).toMatchObject({ status: 'booked' });
    expect(
      (await olga.send('DELETE', `/members/${olga.member.id}`)).status,
    ).toBe(422);
  });
});

it.each(COLOURS)('%s is dark enough for white text', (colour) => {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const level = parseInt(colour.slice(at, at + 2), 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  const luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  expect(1.05 / (luminance + 0.05)).toBeGreaterThanOrEqual(4.5);
});
