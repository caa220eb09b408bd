import { expect, test } from 'vitest';
import { pay, seeFigure } from '../src/money';
import { goOffline, goOnline } from '../src/offline';
import { sampleShop, testCuts } from '../src/world';

const SEARCH = 'Search by name or phone';
const ROW = /Last visit|No visits yet/;

async function onClients(world, as = world.olga) {
  const phone = await world.openPhone({ as });
  await phone.tap('Clients');
  return phone;
}

/** Ben's visits: one with Dee last summer, then with Marco one kept, one missed and one cancelled. */
async function regular() {
  const world = await testCuts();
  const { olga, marco, dee, clients, instant } = world;
  const visit = (barber, at) => world.book({ barber, client: clients.ben, at });
  for (const [barber, at, price, rating] of [
    [dee, '2026-07-01 10:00', '40', { stars: 5, note: 'Brought coffee' }],
    [marco, '2027-02-02 10:00', '15', { stars: 4 }],
  ]) {
    const { id } = await visit(barber, at);
    await pay(barber, price, {
      appointmentId: id,
      paidAt: instant(at),
      rating,
    });
  }
  for (const [at, status] of [
    ['2027-02-03 10:00', 'no_show'],
    ['2027-02-04 10:00', 'cancelled'],
  ]) {
    await olga.patch(`/appointments/${(await visit(marco, at)).id}`, {
      status,
    });
  }
  return world;
}

test('case 25: search ignores accents, case and order, and reads numbers', async () => {
  const phone = await onClients(await testCuts());
  await phone.see('4 clients');
  expect(await phone.axe()).toEqual([]);
  for (const typed of ['alvaro', 'NUNEZ', 'nunez alvaro', '555 0142']) {
    await phone.fill(SEARCH, 'Zed');
    await phone.see('Nothing matches');
    await phone.fill(SEARCH, typed);
    await expect
      .poll(() => phone.role('button', ROW).allInnerTexts())
      .toEqual([expect.stringContaining('Álvaro Núñez')]);
  }
  await phone.fill(SEARCH, 'Zed');
  await phone.tap('Add a new client');
  expect(await phone.field('Name').inputValue()).toBe('Zed');
});

test('case 26: a son may have his father’s number, and every field is kept', async () => {
  const world = await testCuts();
  const { olga, dee, beard } = world;
  const phone = await onClients(world, world.marco);
  await phone.tap('Add client');
  await phone.tap('Save');
  await phone.see('Enter a name');
  await phone.fill('Name', ' Tito  Núñez ');
  await phone.fill('Phone', 'abc');
  await phone.tap('Save');
  await phone.see('That is not a whole phone number');
  await phone.fill('Phone', '212.555.0142');
  await phone.see('This number is shared with Álvaro Núñez');

  await phone.tap(phone.field('Birthday, Month'));
  await phone.page.keyboard.type('43115', { delay: 60 });
  await phone.tap('Save');
  await phone.see('There is no such date');
  expect(await phone.axe()).toEqual([]);
  await phone.fill('Birthday, Day', '30');
  await phone.fill('Preferences', 'Number 2 on the sides');
  await phone.tap('Dee');
  await phone.tap('Beard');
  await phone.tap('Save');

  await expect.poll(() => olga.list('/clients?q=5550142')).toHaveLength(2);
  expect(await olga.list('/clients?q=tito')).toMatchObject([
    {
      name: 'Tito Núñez',
      phone: '+12125550142',
      birthday: '2015-04-30',
      preferences: 'Number 2 on the sides',
      favouriteMemberId: dee.member.id,
      favouriteServiceIds: [beard.id],
    },
  ]);
  await phone.see('30 April 2015');
  await seeFigure(phone, 'Average rating', '–');
});

test('an edit leaves alone what another phone changed meanwhile', async () => {
  const world = await testCuts();
  const { olga, clients } = world;
  const path = `/clients/${clients.ben.id}`;
  const phone = await onClients(world, world.marco);
  await phone.tap(/Ben Carter/);
  await phone.tap('Edit');
  await phone.fill('Preferences', 'No razor');
  await olga.patch(path, { phone: '212 555 0177' });
  await phone.tap('Save');
  await phone.see('(212) 555-0177');
  await expect
    .poll(() => olga.get(path))
    .toMatchObject({ phone: '+12125550177', preferences: 'No razor' });
  await phone.tap('Book');
  await expect
    .poll(() => phone.page.url())
    .toContain(`/book?clientId=${clients.ben.id}`);
});

test('figures cover the whole history, and offline the list says that it is short', async () => {
  const phone = await onClients(await regular());
  await phone
    .control(/Ben Carter.*\(212\) 555-0143.*Last visit 2 Feb 2027.*2.*visits/)
    .waitFor();
  await goOffline(phone);
  await phone.tap(/Ben Carter/);
  await seeFigure(phone, 'Total spent', '$55.00');
  await seeFigure(phone, 'Average rating', '4.5');
  await seeFigure(phone, 'Attendance', '50%');
  for (const words of [
    '2 attended',
    '1 no-show',
    '1 cancelled',
    'showing only recent visits',
  ])
    await phone.see(words);
  expect(await phone.axe()).toEqual([]);

  await phone.setOffline(false);
  await phone.seeNo('showing only recent visits');
  await phone.control(/^Tue 2 Feb 2027/).scrollIntoViewIfNeeded();
  await phone.tap(/^Wed 1 Jul 2026.*Dee.*Brought coffee.*\$40\.00/);
  await phone.see('Paid in cash');
});

test('a barber sees the shop’s counts, but only their own visits and takings', async () => {
  const world = await regular();
  const phone = await onClients(world, world.dee);
  await phone.tap(/Ben Carter/);
  await seeFigure(phone, 'Spent with you', '$40.00');
  await seeFigure(phone, 'Attendance', '50%');
  await phone.see('Brought coffee');
  expect(await phone.text('Marco').count()).toBe(0);
});

test('a deleted client leaves the list, and their payments stay', async () => {
  const world = await testCuts();
  const { olga, marco, clients } = world;
  const { ben, ...others } = clients;
  for (const { id } of Object.values(others))
    await olga.delete(`/clients/${id}`);
  await pay(marco, '15', { clientId: ben.id });
  const phone = await onClients(world);
  await goOffline(phone);
  await phone.tap(/Ben Carter/);
  await phone.tap('Delete client');
  await phone.see('Delete Ben Carter?');
  await phone.tap('Delete client');
  await phone.see('No clients yet');
  await phone.tap('Finance');
  await phone.control(/^Deleted client.*\$15\.00/).waitFor();
  await goOnline(phone);
  await expect.poll(() => olga.list('/clients?q=carter')).toEqual([]);
});

test('a long list draws only the rows in view, also beneath another screen', async () => {
  const world = await sampleShop({
    size: { barbers: 1, clients: 1500, historyDays: 2 },
  });
  const phone = await onClients(world, world.signIns[0]);
  const drawn = () => phone.page.getByText(/^visits?$/).count();
  await phone.tap(phone.role('button', ROW).first());
  await phone.see('Attendance');
  expect(await drawn()).toBeLessThan(60);
  await phone.tap('Back');
  await phone.tap('Finance');
  await phone.see('Walk-in sale');
  expect(await drawn()).toBeLessThan(60);
});
