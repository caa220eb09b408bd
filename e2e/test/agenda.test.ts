import type { Appointment } from '@barbershop/rules/records';
import { expect, test } from 'vitest';
import type { Phone } from '../src/phone';
import { sampleShop, testCuts } from '../src/world';

const EMPTY = 'No appointments today – tap a slot to book.';

async function boxOf(phone: Phone, name: string | RegExp) {
  const box = await phone.control(name).first().boundingBox();
  if (!box) throw new Error(`${name} is not drawn`);
  return box;
}

async function goTo(phone: Phone, months: number, date: string) {
  await phone.tap('Choose a date');
  for (let n = 0; n < Math.abs(months); n++) {
    await phone.tap(months > 0 ? 'Next month' : 'Previous month');
  }
  await phone.tap(date);
}

test('a busy day opens at now, with five rows on one screen', async () => {
  const { openPhone, signIns } = await sampleShop({
    size: { clients: 300, historyDays: 7 },
  });
  const phone = await openPhone({ as: signIns[0] });
  const names = phone.control(/^Show only /);
  await expect.poll(() => names.count()).toBe(5);

  const now = await phone.page.getByTestId('now-line').boundingBox();
  expect(now?.x).toBeGreaterThan(40);
  expect(now?.x).toBeLessThan(195);
  expect(now!.y + now!.height).toBeLessThanOrEqual(
    (await boxOf(phone, 'Book')).y,
  );
  const tile = await boxOf(
    phone,
    /^Tuesday 9 February, Today, \d+ bookings, \d+% full/,
  );
  expect(tile.y + tile.height).toBeLessThanOrEqual(568 / 5);
  expect(await phone.axe()).toEqual([]);

  for (const step of [names.first(), 'Agenda options', 'Week view']) {
    await phone.tap(step);
    expect(await phone.axe()).toEqual([]);
  }
});

test('a barber has only their own row, and books from the end of a booking', async () => {
  const { openPhone, book, marco, dee, clients, instant } = await testCuts();
  await book({ barber: marco, client: clients.ben, at: '2027-02-09 09:20' });
  await book({ barber: dee, client: clients.chris, at: '2027-02-09 09:20' });
  const phone = await openPhone({ as: marco });
  await phone
    .control('Ben Carter, 09:20–09:50, Marco, Booked, Text not shared')
    .waitFor();
  expect(
    await phone.control(/Dee|Chris|outside hours|All barbers/).count(),
  ).toBe(0);
  await phone.tap('Book Marco at 09:50');
  await phone.page.waitForURL(
    new RegExp(`start=${Date.parse(instant('2027-02-09 09:50'))}`),
  );
});

test("a Berlin shop's 09:00 is 09:00 on a phone in Los Angeles", async () => {
  const { openPhone, olga } = await testCuts({
    now: '2027-06-07 09:00',
    shop: { timeZone: 'Europe/Berlin' },
  });
  const phone = await openPhone({ as: olga, timezone: 'America/Los_Angeles' });
  await phone.tap(/^Tuesday 8 June/);
  await phone.tap('Book Marco at 09:00');
  await phone.tap(/^Ben Carter/);
  await phone.tap('Save');
  await expect
    .poll(() => phone.shares)
    .toEqual([expect.stringContaining('09:00')]);
  const [booking] = await olga.list<Appointment>('/appointments');
  expect(booking?.start).toBe('2027-06-08T07:00:00.000Z');
  await phone.goto('/agenda');
  await phone.tap(/^Tuesday 8 June/);
  await phone.control(/^Ben Carter, 09:00–09:\d\d, Marco/).waitFor();
});

test('an absence is drawn on each of its four days, and opens to be edited', async () => {
  const { openPhone, olga, dee, instant } = await testCuts({
    now: '2027-08-02 08:00',
  });
  const { id } = await olga.post<{ id: string }>('/absences', {
    memberId: dee.member.id,
    start: instant('2027-08-02 13:00'),
    end: instant('2027-08-05 12:00'),
    label: 'Holiday',
  });
  const phone = await openPhone({ as: dee });
  for (const [day, free] of [
    ['Monday 2', 16],
    ['Tuesday 3', 0],
    ['Wednesday 4', 0],
    ['Thursday 5', 28],
  ] as const) {
    await phone.tap(new RegExp(`^${day} August`));
    await expect.poll(() => phone.control(/^Book Dee at/).count()).toBe(free);
    expect(await phone.control(/^Holiday, /).count()).toBe(1);
  }
  await phone.tap(/^Holiday, /);
  await phone.page.waitForURL(new RegExp(`absence\\?id=${id}`));
});

test("the Agenda turns at the shop's midnight and marks what was left open", async () => {
  const { openPhone, book, olga, marco, clients, setTime } = await testCuts({
    now: '2027-02-09 23:50',
  });
  await book({ barber: marco, client: clients.ben, at: '2027-02-09 18:00' });
  const phone = await openPhone({ as: olga, timezone: 'Asia/Tokyo' });
  await phone.see('Tue 9 Feb');
  await setTime('2027-02-10 00:01');
  await phone.see('Wed 10 Feb');
  await phone.see(EMPTY);
  await phone.tap(/^Tuesday 9 February, .*1 unfinished/);
  await phone.control(/^Ben Carter, 18:00/).waitFor();
  await phone.tap('Today');
  await phone.see(EMPTY);
});

test('a cancelled booking frees its slot and stays a tap away', async () => {
  const { openPhone, book, olga, marco, clients } = await testCuts();
  const { id } = await book({
    barber: marco,
    client: clients.ben,
    at: '2027-02-09 09:30',
  });
  await olga.patch(`/appointments/${id}`, { status: 'cancelled' });
  const phone = await openPhone({ as: olga });
  await phone.control('Book Marco at 09:30').waitFor();
  await phone.tap('1 cancelled');
  await phone.tap(
    phone.role('dialog').getByRole('button', { name: /Ben Carter/ }),
  );
  await phone.page.waitForURL(new RegExp(`appointment/${id}`));
});

test('a booking made offline is marked, then drawn beside the one it clashes with', async () => {
  const { openPhone, book, olga, marco, clients } = await testCuts();
  const phone = await openPhone({ as: olga });
  await phone.see(EMPTY);
  await phone.setOffline(true);
  await phone.tap('Book Marco at 09:30');
  await phone.tap(/^Ben Carter/);
  await phone.tap('Save');
  await expect.poll(() => phone.shares.length).toBe(1);
  if (!phone.page.url().endsWith('agenda')) await phone.tap('Back');
  await phone.control(/^Ben Carter, .*Not synced yet$/).waitFor();

  await book({ barber: marco, client: clients.chris, at: '2027-02-09 09:30' });
  await phone.setOffline(false);
  await phone.resume();
  await phone.control(/^Chris Okafor, /).waitFor();
  const late = await boxOf(phone, /^Ben Carter, .*Conflict/);
  const first = await boxOf(phone, /^Chris Okafor, /);
  expect(late.x).toBe(first.x);
  expect(late.y).toBeGreaterThanOrEqual(first.y + first.height);
});

test('a day from before the cache never looks empty offline', async () => {
  const { openPhone, book, olga, marco, clients } = await testCuts();
  await book({ barber: marco, client: clients.ben, at: '2026-12-08 10:00' });
  const phone = await openPhone({ as: olga });
  await phone.see(EMPTY);
  await phone.setOffline(true);
  await goTo(phone, -2, 'Tuesday 8 December 2026');
  await phone.see('These dates need a connection');
  await phone.seeNo(/No (appointments|bookings)/);
  await phone.setOffline(false);
  await phone.resume();
  await phone.control(/^Ben Carter, 10:00/).waitFor();
});

test('the week shows the gaps, and search finds the next visit', async () => {
  const { openPhone, book, olga, marco, clients } = await testCuts();
  await book({ barber: marco, client: clients.alvaro, at: '2027-02-18 15:00' });
  const phone = await openPhone({ as: olga });
  await phone.tap('Show only Marco');
  await phone.tap('Week');
  await phone.tap('Next week');
  await phone.tap(
    'Thursday 18 February, 1 booking, free 09:00–15:00, 15:30–19:00',
  );
  await phone.control(/^Álvaro Núñez, 15:00/).waitFor();
  await phone.tap('All barbers');
  await phone.tap('Today');

  await phone.tap('Search bookings');
  await phone.fill('Client name or phone', 'nunez');
  await phone.see('Thu 18 Feb, 15:00');
  expect(await phone.axe()).toEqual([]);
  await phone.tap('Show Thu 18 Feb in the Agenda');
  const { x, width } = await boxOf(phone, /^Álvaro Núñez, 15:00/);
  expect([x > 0, x + width < 390]).toEqual([true, true]);
});

test('calling in sick blocks the day and leads to its bookings', async () => {
  const { openPhone, book, olga, dee, clients } = await testCuts();
  await book({ barber: dee, client: clients.ben, at: '2027-02-09 10:00' });
  const phone = await openPhone({ as: olga });
  await phone.tap('Agenda options');
  await phone.tap('Called in sick');
  await phone.tap('Dee');
  await phone.page.waitForURL(/affected/);
  await phone.tap('Back');
  await phone.control(/^Sick, .*Dee$/).waitFor();
  expect(await phone.control(/^Book Dee/).count()).toBe(0);
});

test('a shop without services is led to add one', async () => {
  const { openPhone, olga, fade, beard, full } = await testCuts();
  for (const { id } of [fade, beard, full])
    await olga.patch(`/services/${id}`, { archived: true });
  const phone = await openPhone({ as: olga });
  await phone.see(EMPTY);
  await phone.tap('Book Marco at 09:30');
  await phone.see('Add a service first');
  await phone.tap('Add a service');
  await phone.page.waitForURL(/services/);
});
