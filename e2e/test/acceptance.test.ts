/** The specification's acceptance checks, through the screens, on the real server. */
import { expect, test } from 'vitest';
import { SEARCH, pickTime } from '../src/booking';
import {
  barsOf,
  centsIn,
  pay,
  seeEarnings,
  seeFigure,
  seeIncome,
} from '../src/money';
import { goOffline, goOnline, installed } from '../src/offline';
import { inTray, tapNotification } from '../src/tray';
import { emptyWorld, testCuts } from '../src/world';

/** Test Cuts, where Ben Carter has a Fade with Marco at 10:00 today. */
async function withBooking(options = {}) {
  const shop = await testCuts(options);
  const { book, marco, clients } = shop;
  const booking = await book({
    barber: marco,
    client: clients.ben,
    at: '2027-02-09 10:00',
  });
  return { ...shop, booking };
}

async function openClient(phone, name) {
  await phone.tap('Clients');
  await phone.tap(phone.role('button', name));
}

test('1. A new shop opens Services empty, and Agenda shows the empty-day message', async () => {
  // Start: a new account.
  const { openPhone, server } = await emptyWorld();
  const phone = await openPhone();
  await phone.goto('/sign-up');
  await phone.fill('E-mail', 'olga@example.com');
  await phone.fill('Password', 'long enough');
  await phone.tap('Sign up');

  // Action: create a shop "Test Cuts" with hours Mon–Sat 09:00–19:00, which the form offers.
  await phone.fill('Shop name', 'Test Cuts');
  await phone.tap('Create shop');

  // Expected
  await phone.see('No services yet');
  await phone.tap('Back');
  await phone.see('No appointments today – tap a slot to book.');
  const olga = await server.signIn('olga@example.com', 'long enough');
  const day = [{ open: '09:00', close: '19:00' }];
  expect(await olga.list('/shops')).toMatchObject([
    {
      name: 'Test Cuts',
      openingHours: { 0: [], 1: day, 2: day, 3: day, 4: day, 5: day, 6: day },
    },
  ]);
});

test('2. A new client booked at 10:00 gets a 10:00–10:30 block and a confirmation text', async () => {
  // Start: the service Fade costs 15.00 and takes 30 min.
  const { openPhone, olga, fade } = await testCuts();
  expect(fade).toMatchObject({ price: '15.00', durationMin: 30 });
  const phone = await openPhone({ as: olga });

  // Action: book a new client at 10:00.
  await phone.tap('Book Olga at 10:00');
  await phone.fill(SEARCH, 'Ana Ruiz');
  await phone.tap(/^Add “/);
  await phone.fill('Phone', '212 555 0199');
  await phone.role('checkbox', /^Fade/).check();
  await phone.tap('Save');

  // Expected
  await phone.control(/^Ana Ruiz, 10:00–10:30/).waitFor();
  await expect
    .poll(() => phone.shares)
    .toEqual([expect.stringMatching(/Ana Ruiz.*10:00/)]);
  expect(await olga.list('/appointments')).toMatchObject([
    { serviceIds: [fade.id] },
  ]);
});

test('3. Booking the same barber at 10:15 says "Slot taken" and saves nothing', async () => {
  // Start: the 10:00–10:30 booking exists.
  const { openPhone, olga, booking } = await withBooking();
  const phone = await openPhone({ as: olga });

  // Action: book the same barber at 10:15.
  await phone.tap('Book Marco at 11:00');
  await phone.tap(/^Chris Okafor/);
  await pickTime(phone, '10:15');
  await phone.tap('Save');

  // Expected
  await phone.see('Slot taken');
  await phone.tap('Back');
  await phone.control(/^Ben Carter, /).waitFor();
  expect(await phone.control(/^Chris Okafor, /).count()).toBe(0);
  expect(await olga.list('/appointments')).toMatchObject([{ id: booking.id }]);
  expect(phone.shares).toEqual([]);
});

test('4. The barber gets a reminder push at 09:00, which opens the reminder text', async () => {
  // Start: a booking at 10:00 and lead time 1 h.
  const { openPhone, marco, setTime } = await withBooking({
    shop: { reminderLeadHours: 1 },
  });
  const phone = await openPhone({
    as: marco,
    context: { permissions: ['notifications'] },
  });
  await installed(phone);
  await setTime('2027-02-09 08:55');
  expect(await inTray(phone)).toEqual([]);

  // Action: wait until 09:00.
  await setTime('2027-02-09 09:00');

  // Expected
  await expect.poll(() => inTray(phone)).toEqual(['Remind Ben Carter – 10:00']);
  await tapNotification(phone);
  await phone.see(/Ben Carter, a reminder.*10:00/);
});

test('5. No-show is refused at 09:50, and after 10:00 it updates the attendance', async () => {
  // Start: a booking at 10:00 and the current time is 09:50.
  const { openPhone, marco, setTime, booking } = await withBooking({
    now: '2027-02-09 09:50',
  });
  const status = async () =>
    (await marco.get(`/appointments/${booking.id}`)).status;
  const phone = await openPhone({ as: marco });

  // Action: tap No-show.
  await phone.tap(/^Ben Carter, /);
  await phone.tap('No-show');

  // Expected: refused now, allowed after 10:00.
  await phone.see('No-show is allowed after the start time');
  expect(await status()).toBe('booked');
  await setTime('2027-02-09 10:01');
  await phone.seeNo('After 10:00');
  await phone.tap('No-show');
  await expect.poll(status).toBe('no_show');
  await phone.tap('Back');
  await openClient(phone, /Ben Carter/);
  await seeFigure(phone, 'Attendance', '0%');
  await phone.see('1 no-show');
});

test('6. Charging 15.00 − 2.00 + 3.00 completes the visit, adds 16.00 and rates the client', async () => {
  // Start: a checked-in appointment.
  const { openPhone, olga } = await withBooking({ now: '2027-02-09 10:00' });
  const phone = await openPhone({ as: olga });
  await seeIncome(phone, '$0.00');
  await phone.tap(/^Ben Carter, /);
  await phone.tap('Check in');
  await phone.see('Checked in');

  // Action: Charge with Fade 15.00, discount 2.00, tip 3.00, cash, 5 stars.
  await phone.tap('Complete & charge');
  expect(await phone.field('Fade price').inputValue()).toBe('15.00');
  await phone.fill('Discount', '2.00');
  await phone.fill('Tip', '3.00');
  await phone.tap('Cash');
  await phone.tap('5 stars');
  await phone.tap('Charge $16.00');

  // Expected
  await phone.tap('Done');
  await phone.control(/^Ben Carter, .*Completed/).waitFor();
  await seeIncome(phone, '$16.00');
  await openClient(phone, /Ben Carter/);
  await seeFigure(phone, 'Average rating', '5.0');
  await expect
    .poll(() => olga.list('/payments'))
    .toMatchObject([{ total: '16.00', method: 'cash' }]);
});

test('7. Voiding a payment takes 16.00 off today’s income and the Day report', async () => {
  // Start: a payment of 16.00 today, beside another of 40.00.
  const { openPhone, olga, marco, booking } = await withBooking({
    now: '2027-02-09 11:00',
  });
  await pay(marco, '16', { appointmentId: booking.id });
  await pay(marco, '40');
  const phone = await openPhone({ as: olga });
  await seeIncome(phone, '$56.00');
  await phone.tap('Reports');
  await seeEarnings(phone, '$56.00');

  // Action: the owner voids it.
  await phone.tap('Finance');
  await phone.tap(/^Ben Carter.*\$16\.00/);
  await phone.tap('Void payment');
  await phone.see('Void this payment of $16.00?');
  await phone.tap('Void payment');
  await phone.see('It does not count');
  await phone.tap('Back');

  // Expected
  await phone.tap('Agenda');
  await seeIncome(phone, '$40.00');
  await phone.tap('Reports');
  await seeEarnings(phone, '$40.00');
  await expect
    .poll(() => olga.get('/reports?period=day&date=2027-02-09'))
    .toMatchObject({ earnings: '40.00' });
});

test('8. The monthly bars of the Year report sum to the year total', async () => {
  // Start: payments across three months, and one in the year before.
  const { openPhone, olga, marco, dee, instant } = await testCuts({
    now: '2027-03-20 12:00',
  });
  await pay(marco, '99.00', { paidAt: instant('2026-12-31 23:30') });
  await pay(marco, '15.10', { paidAt: instant('2027-01-31 23:30') });
  await pay(dee, '40.20', { paidAt: instant('2027-02-01 00:30') });
  await pay(marco, '10.00', { paidAt: instant('2027-02-20 10:00') });
  await pay(dee, '16.05', { paidAt: instant('2027-03-15 10:00') });
  const phone = await openPhone({ as: olga });

  // Action: open Reports › Year.
  await phone.tap('Reports');
  await phone.tap('Year');

  // Expected
  await seeEarnings(phone, '$81.35');
  const bars = await barsOf(phone);
  expect(bars).toHaveLength(12);
  expect(bars.slice(0, 3)).toEqual([
    'January, $15.10',
    'February, $50.20',
    'March, $16.05',
  ]);
  expect(bars.map(centsIn).reduce((sum, cents) => sum + cents)).toBe(8135);
});

test('9. A barber sees only their own appointments and earnings', async () => {
  // Start: a barber is signed in, and another has work of her own.
  const { openPhone, marco, dee, clients, book } = await withBooking();
  await book({ barber: dee, client: clients.chris, at: '2027-02-09 10:00' });
  await pay(marco, '15');
  await pay(dee, '40');
  const phone = await openPhone({ as: marco });
  const OTHERS = /Dee|Olga|Chris Okafor|\$40|\$55/;
  const onScreen = () => phone.page.locator('body').ariaSnapshot();

  // Action: open Agenda and Reports. Expected: nothing of the others.
  await phone.control(/^Ben Carter, /).waitFor();
  await seeIncome(phone, '$15.00');
  expect(await onScreen()).not.toMatch(OTHERS);
  await phone.tap('Reports');
  for (const period of ['Day', 'Year']) {
    await phone.tap(period);
    await phone.control(`Previous ${period.toLowerCase()}`).waitFor();
    await seeEarnings(phone, '$15.00');
    await seeFigure(phone, 'Appointments', '1');
    expect(await onScreen()).not.toMatch(OTHERS);
    expect(await phone.text('By barber').count()).toBe(0);
  }
});

test('10. A client and a booking made offline are 2 pending changes, then reach a second device', async () => {
  // Start: airplane mode is on.
  const { openPhone, olga, marco } = await testCuts();
  const phone = await openPhone({ as: marco });
  const second = await openPhone({ as: olga });
  await installed(phone);
  await goOffline(phone);

  // Action: add a client and a booking, then reconnect.
  await phone.tap('Clients');
  await phone.tap('Add client');
  await phone.fill('Name', 'Ana Ruiz');
  await phone.tap('Save');
  await phone.see('Attendance');
  await phone.tap('Back');
  await phone.tap('Agenda');
  await phone.tap('Book Marco at 10:00');
  await phone.fill(SEARCH, 'ruiz');
  await phone.tap(/^Ana Ruiz/);
  await phone.tap('Save');

  // Expected
  await phone.see('Offline – 2 changes pending');
  await goOnline(phone);
  await phone.seeNo('pending');
  await second.control(/^Ana Ruiz, 10:00–/).waitFor();
  await openClient(second, /Ana Ruiz/);
  await second.see('Tue 9 Feb 2027');
});

test('11. Delete my data signs the owner out, and signing back in leads to Create Shop', async () => {
  // Start: an owner account with data.
  const { openPhone, olga, marco } = await withBooking();
  await pay(marco, '15');
  const phone = await openPhone({ as: olga });

  // Action: Delete my data and type the shop name.
  await phone.tap('More');
  await phone.tap(/^Settings/);
  await phone.tap(/^Delete my data/);
  await phone.fill('Type the shop name', 'Test Cuts');
  await phone.tap('Delete for good');

  // Expected
  await phone.control('Sign in').waitFor();
  await phone.signIn(olga);
  await phone.role('heading', 'Create Shop').waitFor();
});
