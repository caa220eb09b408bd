import { expect, test } from 'vitest';
import {
  bookSlot,
  goOffline,
  goOnline,
  installed,
  seeBlock,
} from '../src/offline';
import { testCuts } from '../src/world';

const MARCO_AT_10 = /^Book Marco at 10:00/;

test('check 10: a client and a booking made offline are 2 changes, survive a reload and reach another phone', async () => {
  const { openPhone, olga, marco } = await testCuts();
  const phone = await openPhone({ as: marco });
  const other = await openPhone({ as: olga });
  await installed(phone);
  await goOffline(phone);

  await phone.tap(MARCO_AT_10);
  await phone.fill('Search or add a client', 'Zed Quill');
  await phone.tap(/^Add “/);
  await phone.fill('Phone', '212 555 0199');
  await phone.tap('Save');
  await expect
    .poll(() => phone.shares)
    .toEqual([expect.stringContaining('10:00')]);
  await phone.see('Offline – 2 changes pending');

  await phone.page.reload();
  await phone.see('Offline – 2 changes pending');
  await seeBlock(phone, 'Zed Quill');
  expect(await phone.axe()).toEqual([]);
  await phone.tap('Clients');
  await phone.see(/Zed Quill/);
  await phone.see('Offline – 2 changes pending');
  expect(await olga.list('/appointments')).toEqual([]);

  await goOnline(phone);
  await seeBlock(other, 'Zed Quill');
  const [booking, ...rest] = await olga.list('/appointments');
  expect(rest).toEqual([]);
  await expect
    .poll(() => olga.get(`/appointments/${booking.id}`))
    .toMatchObject({ confirmationSentAt: expect.any(String) });
});

test('case 1: the offline booking is kept as a conflict, and one tap moves it and opens the text', async () => {
  const { openPhone, olga, marco, clients, book, instant } = await testCuts();
  const phone = await openPhone({ as: marco });
  await goOffline(phone);
  await bookSlot(phone, MARCO_AT_10, /Ben Carter/);
  await phone.see('Offline – 1 change pending');
  await expect.poll(() => phone.shares).toHaveLength(1);
  await book({ barber: marco, client: clients.chris, at: '2027-02-09 10:00' });

  await goOnline(phone);
  await phone.see('Conflict: Ben Carter, Tue 9 Feb, 10:00 needs a new time');
  await phone.tap(/^Conflict, 1/);
  await phone.see('Marco has Chris Okafor at 10:00–10:30.');
  expect(await phone.axe()).toEqual([]);

  phone.taps = 0;
  await phone.tap('Tue 9 Feb, 10:30');
  await expect.poll(() => phone.shares[1]).toMatch(/Ben Carter.*10:30/);
  expect(phone.taps).toBe(1);
  await phone.control(/^Ben Carter, 10:30/).waitFor();
  expect(await phone.control(/Conflict/).count()).toBe(0);
  await expect
    .poll(() => olga.list(`/appointments?clientId=${clients.ben.id}`))
    .toMatchObject([{ start: instant('2027-02-09 10:30'), conflict: false }]);
});

test('a conflict whose time has come free can keep it', async () => {
  const { openPhone, olga, marco, clients, book } = await testCuts();
  const phone = await openPhone({ as: marco });
  await goOffline(phone);
  await bookSlot(phone, MARCO_AT_10, /Ben Carter/);
  const rival = await book({
    barber: marco,
    client: clients.chris,
    at: '2027-02-09 10:00',
  });
  await phone.see('Offline – 1 change pending');
  await goOnline(phone);
  await phone.tap(/^Conflict, 1/);
  await olga.patch(`/appointments/${rival.id}`, { status: 'cancelled' });
  await phone.tap('Keep this time');
  await expect
    .poll(() => olga.list(`/appointments?clientId=${clients.ben.id}`))
    .toMatchObject([{ start: rival.start, conflict: false }]);
});

test('case 10: a series whose reply is lost is stored once, with one text', async () => {
  const { openPhone, olga, marco } = await testCuts();
  const phone = await openPhone({
    as: marco,
    context: { serviceWorkers: 'block' },
  });
  await phone.tap(/^Book Marco at 17:00/);
  await phone.tap(/Ben Carter/);
  await phone.tap('Repeat');
  await phone.see('Dates');
  // The server gets every request, and the phone no answer.
  await phone.page.route('**/sync', async (route) => {
    await route.fetch().catch(() => undefined);
    await route.abort().catch(() => undefined);
  });
  await phone.tap('Save');
  await phone.see(/^Offline – \d+ changes pending/);
  const shown = await phone.text(/^Offline – /).innerText();
  await expect.poll(() => phone.shares).toHaveLength(1);

  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.resume();
  await phone.seeNo(/^Offline – /);
  const visits = await olga.list('/appointments');
  expect(visits.length).toBeGreaterThan(1);
  expect(shown).toBe(`Offline – ${visits.length} changes pending`);
  expect(new Set(visits.map(({ start }) => start)).size).toBe(visits.length);
  expect(visits.filter(({ conflict }) => conflict)).toEqual([]);
  expect(phone.shares).toHaveLength(1);
  expect(phone.shares[0].match(/\b\w{3} \d+ \w{3}\b/g)).toHaveLength(
    visits.length,
  );
});

test('case 17: a move of a cancelled booking is not saved, and stays listed until dismissed', async () => {
  const { openPhone, olga, marco, clients, book } = await testCuts();
  const booking = await book({
    barber: marco,
    client: clients.ben,
    at: '2027-02-09 10:00',
  });
  const phone = await openPhone({ as: marco });
  await seeBlock(phone, 'Ben Carter');
  await goOffline(phone);
  await olga.patch(`/appointments/${booking.id}`, { status: 'cancelled' });
  await phone.tap(/^Ben Carter, 10:00/);
  await phone.tap('Reschedule');
  await phone.tap('Tue 9 Feb, 09:00');
  await phone.tap('Save');
  await expect.poll(() => phone.shares).toHaveLength(1);

  await phone.setOffline(false);
  await phone.see('Not saved: Move Ben Carter to Tue 9 Feb, 09:00');
  await phone.goto('/agenda');
  await phone.tap(/^Not saved, 1/);
  await phone.see('Move Ben Carter to Tue 9 Feb, 09:00');
  await phone.see('This appointment was cancelled');
  expect(await phone.axe()).toEqual([]);
  expect(await olga.get(`/appointments/${booking.id}`)).toMatchObject({
    status: 'cancelled',
    start: booking.start,
  });

  await phone.tap('Dismiss');
  await phone.see('Nothing was refused');
  await phone.page.reload();
  await phone.see('Nothing was refused');
});

test('another phone’s booking arrives by itself and leaves an open form alone', async () => {
  const { openPhone, olga, marco, dee, clients, book } = await testCuts();
  const phone = await openPhone({ as: olga });
  await phone.tap(MARCO_AT_10);
  await phone.tap(/Ben Carter/);
  await phone.fill('Notes', 'Short on the ');
  await book({ barber: dee, client: clients.ben, at: '2027-02-09 10:15' });
  await phone.see('Ben Carter is also booked with Dee');
  await phone.page.keyboard.type('sides');
  expect(await phone.field('Notes').inputValue()).toBe('Short on the sides');
  await phone.tap('Save');
  await expect
    .poll(() => marco.list('/appointments'))
    .toMatchObject([{ notes: 'Short on the sides' }]);
});

test('all five banners take two lines on a small phone, leave the schedule in place and can each be reached', async () => {
  const { openPhone, olga, marco, clients, book } = await testCuts();
  const phone = await openPhone({
    as: marco,
    size: 'small',
    share: 'dismissed',
  });
  await phone.control(MARCO_AT_10).waitFor();
  const topOfSchedule = async () =>
    (await phone.control(/^Book Marco at 09:00/).boundingBox())?.y;
  const before = await topOfSchedule();
  await book({ barber: marco, client: clients.alvaro, at: '2027-02-09 15:00' });
  await phone.control(/^Texts to send/).waitFor();
  await goOffline(phone);
  expect(await topOfSchedule()).toBe(before);

  await bookSlot(phone, MARCO_AT_10, /Ben Carter/);
  await bookSlot(phone, /^Book Marco at 11:00/, /Dan Reyes/);
  await book({ barber: marco, client: clients.chris, at: '2027-02-09 10:00' });
  await olga.delete(`/clients/${clients.dan.id}`);
  await phone.see('Offline – 2 changes pending');
  await goOnline(phone);
  await goOffline(phone);

  const names = [
    /^Conflict, /,
    /^Not saved, /,
    /^Texts to send, /,
    /^Reminders due, /,
  ];
  const boxes = await Promise.all(
    names.map((name) => phone.control(name).boundingBox()),
  );
  expect(new Set(boxes.map((box) => `${box?.y} ${box?.height}`)).size).toBe(1);
  expect(await phone.axe()).toEqual([]);
  for (const name of names) {
    await phone.tap(name);
    await phone.tap('Back');
  }
});
