import { expect, test } from 'vitest';
import { goOffline, installed, seeBlock } from '../src/offline';
import { inTray, tapNotification } from '../src/tray';
import { testCuts } from '../src/world';

const ALLOWED = { permissions: ['notifications'] };

/** Ben with Marco at 10:00, and a lead time of one hour. */
async function booked() {
  const world = await testCuts({ shop: { reminderLeadHours: 1 } });
  const { book, marco, clients } = world;
  const booking = await book({
    barber: marco,
    client: clients.ben,
    at: '2027-02-09 10:00',
  });
  return { ...world, booking };
}

test('check 4: the barber gets each notification once, and a tap opens the reminder text', async () => {
  const { openPhone, setTime, marco, olga, booking, server } = await booked();
  const phone = await openPhone({ as: marco, context: ALLOWED });
  const owner = await openPhone({ as: olga, context: ALLOWED });
  await Promise.all([installed(phone), installed(owner)]);
  await expect
    .poll(() =>
      server.context.store.db
        .selectFrom('devices')
        .select('platform')
        .execute(),
    )
    .toEqual([{ platform: 'web' }, { platform: 'web' }]);
  expect(await inTray(phone)).toEqual([]);

  await setTime('2027-02-09 09:00');
  await expect.poll(() => inTray(phone)).toEqual(['Remind Ben Carter – 10:00']);
  await phone.control(/^Reminders due, 1, Ben Carter 10:00/).waitFor();
  await owner.control(/^Reminders due, 1/).waitFor();
  expect(await inTray(owner)).toEqual([]);

  await tapNotification(phone);
  await phone.see('Hi Ben Carter, a reminder: Tue 9 Feb at 10:00');
  expect(phone.page.url()).toContain(`/appointment/${booking.id}`);

  await phone.goto('/agenda');
  await seeBlock(phone, 'Ben Carter');
  await setTime('2027-02-09 09:45');
  await expect
    .poll(() => inTray(phone))
    .toEqual(['Next up: Ben Carter – 10:00']);

  await phone.goto('/settings');
  await phone.see('Notifications are on');
  await phone.tap(/^Sign out/);
  await expect.poll(() => inTray(phone)).toEqual([]);
});

test('a tab in the background still gets its notification', async () => {
  const { openPhone, server, marco } = await booked();
  const phone = await openPhone({ as: marco, context: ALLOWED });
  await seeBlock(phone, 'Ben Carter');
  await installed(phone);
  const listening = phone.page.waitForRequest(
    (request) => request.postDataJSON()?.wait,
  );
  await phone.page.evaluate(`
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));`);
  await listening;
  server.clock.set('2027-02-09 09:00');
  await server.scanReminders();
  await expect.poll(() => inTray(phone)).toEqual(['Remind Ben Carter – 10:00']);
});

test('case 21: opening the reminder of a booking cancelled since shows no reminder text', async () => {
  const { openPhone, setTime, marco, olga, booking } = await booked();
  const phone = await openPhone({ as: marco, context: ALLOWED });
  await installed(phone);
  await setTime('2027-02-09 09:00');
  await expect.poll(() => inTray(phone)).toHaveLength(1);
  await olga.patch(`/appointments/${booking.id}`, { status: 'cancelled' });
  await phone.seeNo('Reminders due');
  await tapNotification(phone);
  await phone.control('Book again').waitFor();
  expect(await phone.text('a reminder:').count()).toBe(0);
});

test('with notifications denied, a notice shows in the app and the banner has the settings button', async () => {
  const { openPhone, setTime, marco } = await booked();
  // Granting some permissions denies all the others.
  const phone = await openPhone({ as: marco });
  await seeBlock(phone, 'Ben Carter');
  await setTime('2027-02-09 09:00');
  await phone.see('Remind Ben Carter – 10:00');
  await phone.tap('Open');
  await phone.see('Hi Ben Carter, a reminder');

  await phone.goto('/agenda');
  await phone.control(/^Reminders due/).waitFor();
  await phone.tap('Open settings');
  await phone.see('Allow notifications in your browser');
  expect(await phone.axe()).toEqual([]);
});

test('the owner’s list has every barber’s, works offline, and loses those sent or skipped', async () => {
  const { openPhone, olga, marco, dee, clients, book, instant } =
    await testCuts();
  const ben = await book({
    barber: marco,
    client: clients.ben,
    at: '2027-02-09 10:00',
  });
  await book({ barber: dee, client: clients.chris, at: '2027-02-09 11:00' });
  await book({ barber: olga, client: clients.alvaro, at: '2027-02-09 16:00' });
  await book({ barber: dee, client: clients.dan, at: '2027-02-10 11:00' });
  const phone = await openPhone({ as: olga });
  await seeBlock(phone, 'Ben Carter');
  await goOffline(phone);
  await phone.tap(/^Reminders due, 3/);
  await phone.see('11:00 · Dee');
  expect(await phone.axe()).toEqual([]);

  await phone.tap('Remind Ben Carter');
  await expect
    .poll(() => phone.shares)
    .toEqual([expect.stringMatching(/Ben Carter, a reminder.*10:00/)]);
  await phone.seeNo('Ben Carter');
  await phone.tap('No reminder needed for Chris Okafor');
  await phone.seeNo('Chris Okafor');
  phone.shareMode = 'dismissed';
  await phone.tap('Remind Álvaro Núñez');
  await expect.poll(() => phone.shares).toHaveLength(2);

  await phone.setOffline(false);
  await phone.goto('/agenda');
  await phone.control(/^Reminders due, 1, Álvaro/).waitFor();
  await olga.patch(`/appointments/${ben.id}`, {
    start: instant('2027-02-09 12:00'),
  });
  await phone.tap(/^Reminders due, 2/);
  await phone.tap('Skip all');
  await phone.tap('Skip');
  await phone.see('No reminders due');
});

test('a long list shows the soonest first, and “Skip all” counts the rest too', async () => {
  const { openPhone, olga, marco, dee, clients, book } = await testCuts();
  for (const hour of [10, 11, 12, 13, 14, 15]) {
    const at = `2027-02-09 ${hour}:00`;
    await book({ barber: marco, client: clients.ben, at });
    await book({ barber: dee, client: clients.chris, at });
  }
  await book({ barber: olga, client: clients.alvaro, at: '2027-02-09 16:00' });
  const phone = await openPhone({ as: olga });
  await phone.tap(/^Reminders due, 13/);
  await phone.tap('Skip all');
  await phone.see('Skip all 13 reminders?');
  await phone.tap('Cancel');
  expect(await phone.control('Remind Álvaro Núñez').count()).toBe(0);
  await phone.tap('Show more (1)');
  await phone.control('Remind Álvaro Núñez').waitFor();
  await phone.seeNo('Show more');
});

test('permission is offered once there is a booking, and “Not now” is remembered', async () => {
  const { openPhone, marco, clients, book } = await testCuts();
  const phone = await openPhone({
    as: marco,
    context: { permissions: undefined },
  });
  await phone.control(/^Book Marco at 10:00/).waitFor();
  expect(await phone.text('Turn on reminders').count()).toBe(0);
  await book(
    { barber: marco, client: clients.ben, at: '2027-02-12 10:00' },
    { textSkipped: true },
  );
  await phone.tap('Turn on reminders');
  await phone.control('Turn on notifications').waitFor();
  expect(await phone.axe()).toEqual([]);
  await phone.tap('Not now');
  await phone.control(/^Book Marco at 10:00/).waitFor();
  await phone.seeNo('Turn on reminders');

  await phone.goto('/settings');
  await phone.control('Turn on notifications').waitFor();
  await phone.context.grantPermissions(['notifications']);
  await phone.tap('Turn on notifications');
  await phone.see('Notifications are on');
});
