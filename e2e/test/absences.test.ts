import { expect, test } from 'vitest';
import { testCuts } from '../src/world';

const card = (phone, client) => phone.role('group', new RegExp(`^${client}`));
const choose = (phone, client, name) =>
  phone.tap(card(phone, client).getByRole('button', { name }));

async function pickTime(phone, field, hour) {
  await phone.tap(field);
  await phone.tap(hour);
  await phone.tap(':00');
}

test('case 13: Dee is away from one afternoon to noon three days later', async () => {
  const { openPhone, dee, clients, fade, instant } = await testCuts();
  const phone = await openPhone({ as: dee });
  await phone.goto('/absence?day=2027-08-02');
  await phone.tap('All day');
  await pickTime(phone, /^Start time/, '13');
  await pickTime(phone, /^End time/, '12');
  await phone.tap('Save');
  await phone.see('The end must be after the start');
  await phone.seeNo('Whole shop');
  await phone.tap(/^Until/);
  await phone.tap('Thursday 5 August 2027');
  await phone.tap('Holiday');
  expect(await phone.axe()).toEqual([]);
  await phone.tap('Save');
  await expect
    .poll(() => dee.list('/absences'))
    .toMatchObject([
      {
        start: instant('2027-08-02 13:00'),
        end: instant('2027-08-05 12:00'),
        label: 'Holiday',
      },
    ]);

  const books = (at) =>
    dee.send('POST', '/appointments', {
      memberId: dee.member.id,
      clientId: clients.ben.id,
      serviceIds: [fade.id],
      start: instant(at),
    });
  expect((await books('2027-08-03 10:00')).body.code).toBe('absence');
  expect((await books('2027-08-05 12:00')).status).toBe(201);
  await phone.goto('/absences');
  await phone.see('Mon 2 Aug, 13:00 – Thu 5 Aug, 12:00');
});

test('case 14: the owner closes the shop, and a barber cannot reopen it', async () => {
  const { openPhone, olga, marco, clients, book, instant } = await testCuts();
  const phone = await openPhone({ as: olga });
  await phone.goto('/absence?day=2027-11-25');
  await phone.tap('Whole shop');
  await phone.fill('Reason', '  Thanksgiving ');
  await phone.tap('Save');
  await expect
    .poll(() => olga.list('/absences'))
    .toMatchObject([
      {
        memberId: null,
        start: instant('2027-11-25 00:00'),
        end: instant('2027-11-26 00:00'),
        label: 'Thanksgiving',
      },
    ]);
  const wanted = { barber: marco, client: clients.ben, at: '2027-11-25 10:00' };
  await expect(book(wanted)).rejects.toThrow('absence');
  const { id } = await book(wanted, { overrideHours: true });

  const his = await openPhone({ as: marco });
  await his.goto('/absences');
  await his.see('Thu 25 Nov, all day');
  expect(await his.control(/Shop closed/).count()).toBe(0);
  expect(await his.axe()).toEqual([]);
  await his.goto(`/appointment/${id}`);
  await his.see('During time off');
});

test('ten minutes are added, moved, deleted and brought back', async () => {
  const { openPhone, marco, instant } = await testCuts();
  const phone = await openPhone({ as: marco });
  await phone.goto(`/absence?start=${Date.parse(instant('2027-02-09 13:00'))}`);
  await phone.tap('10 min');
  await phone.tap('Save');
  await phone.see('Time off saved');
  await phone.goto('/absences');
  await phone.tap(/13:00–13:10/);
  await pickTime(phone, /^Start time/, '15');
  await phone.tap('Save');
  await phone.tap(/15:00–15:10/);
  await phone.tap('Delete time off');
  await phone.see('No time off planned');
  await phone.tap('Undo');
  await phone.see('15:00–15:10');
  await expect
    .poll(() => marco.list('/absences'))
    .toMatchObject([
      { start: instant('2027-02-09 15:00'), end: instant('2027-02-09 15:10') },
    ]);
});

test('a sick barber’s day is rehomed a tap a booking, and the texts queue up', async () => {
  const { openPhone, olga, marco, dee, clients, book, instant } =
    await testCuts();
  const { alvaro, ben, chris, dan } = clients;
  const day = [];
  for (const [index, client] of [alvaro, ben, chris, dan].entries())
    day.push(
      await book({ barber: marco, client, at: `2027-02-09 1${index}:00` }),
    );
  await book({ barber: olga, client: dan, at: '2027-02-09 10:00' });
  const phone = await openPhone({ as: olga });
  await phone.goto('/absences');
  await phone.tap('Off sick today');
  await phone.tap('Marco');
  await phone.see('4 to sort out');
  expect(await card(phone, 'Álvaro').innerText()).not.toContain('Olga');
  expect(await phone.axe()).toEqual([]);

  phone.taps = 0;
  await choose(phone, 'Álvaro', /^Give to Dee/);
  await choose(phone, 'Ben', /^Move to/);
  await choose(phone, 'Chris', 'Cancel booking');
  await choose(phone, 'Dan', 'Keep');
  await phone.seeNo('to sort out');
  expect(phone.taps).toBe(4);
  await expect
    .poll(() =>
      Promise.all(day.map(({ id }) => olga.get(`/appointments/${id}`))),
    )
    .toMatchObject([
      { memberId: dee.member.id, start: instant('2027-02-09 10:00') },
      { memberId: marco.member.id, start: instant('2027-02-10 09:00') },
      { status: 'cancelled' },
      day[3],
    ]);
  expect(phone.shares).toEqual([]);
  expect(await phone.axe()).toEqual([]);
  await choose(phone, 'Dan', /Dan Reyes/);
  await phone.see('During time off');
  await phone.tap('Back');
  await phone.tap('Send 3 texts');
  await phone.see('Texts to send');
});

test('case 19: a barber’s bookings are reassigned or cancelled before she is removed', async () => {
  const { openPhone, olga, marco, dee, clients, fade, book } = await testCuts();
  await dee.post('/payments', {
    memberId: dee.member.id,
    items: [{ serviceId: fade.id, name: 'Fade', price: '15' }],
    discount: '0',
    tip: '0',
    method: 'cash',
  });
  await book({ barber: dee, client: clients.ben, at: '2027-02-16 10:00' });
  await book({ barber: dee, client: clients.chris, at: '2027-02-17 10:00' });
  const phone = await openPhone({ as: olga });
  await phone.goto('/team');
  await phone.tap(/^Dee/);
  await phone.tap('Remove from the team');
  await choose(phone, 'Ben', /^Give to Marco/);
  await phone.see('1 to sort out');
  await phone.tap('Remove Dee');
  await phone.tap('Cancel 1 booking and remove');
  await phone.see('Dee was removed');

  await expect
    .poll(async () => (await dee.send('GET', '/clients')).status)
    .toBe(403);
  expect(await olga.list('/appointments')).toMatchObject([
    { memberId: marco.member.id, status: 'booked' },
    { memberId: dee.member.id, status: 'cancelled' },
  ]);
  const report = await olga.get('/reports?period=day&date=2027-02-09');
  expect(report.earnings).toBe('15.00');
  await expect.poll(() => phone.page.url()).toMatch(/\/team$/);
});

test('case 20: a client’s booking is cancelled after a prompt, and the past stays', async () => {
  const { openPhone, olga, marco, clients, book } = await testCuts();
  const visit = (at) => book({ barber: marco, client: clients.ben, at });
  const past = await visit('2027-02-02 10:00');
  await visit('2027-02-16 10:00');
  const phone = await openPhone({ as: olga });
  await phone.tap('Clients');
  await phone.tap(/Ben Carter/);
  await phone.tap(/^Delete/);
  await phone.see('Ben Carter is still booked');
  await phone.tap('Delete client');
  await phone.tap('Cancel 1 booking and delete');
  await expect
    .poll(() => olga.list('/appointments'))
    .toMatchObject([{ status: 'booked' }, { status: 'cancelled' }]);
  await phone.see('Chris Okafor');
  await phone.goto(`/appointment/${past.id}`);
  await phone.see('Deleted client');
  await phone.seeNo('Book again');
  await phone.goto('/texts');
  await phone.see('No texts waiting');
});
