import { expect, test } from 'vitest';
import { pay, seeIncome } from '../src/money';
import { goOffline, goOnline, installed } from '../src/offline';
import { testCuts } from '../src/world';

/** Ben's Fade with Marco, opened for charging from Marco's Agenda. */
async function charging(options = {}) {
  const world = await testCuts({ now: '2027-02-09 10:25' });
  const { book, marco, olga, clients } = world;
  const booking = await book({
    barber: marco,
    client: clients.ben,
    at: '2027-02-09 10:00',
  });
  const phone = await world.openPhone({ as: marco, ...options });
  await phone.tap(/^Ben Carter, /);
  await phone.tap('Complete & charge');
  await phone.field('Fade price').waitFor();
  const payments = () => olga.list('/payments');
  const stored = () => olga.get(`/appointments/${booking.id}`);
  return { ...world, booking, phone, payments, stored };
}

test('charging takes three taps from the Agenda, then offers Book again', async () => {
  const { phone, payments, stored, booking, marco, instant } = await charging();
  expect(await phone.axe()).toEqual([]);
  await phone.tap('Charge $15.00');
  await phone.see('$15.00 paid');
  expect(phone.taps).toBe(3);
  expect(await phone.axe()).toEqual([]);

  await expect.poll(payments).toMatchObject([
    {
      appointmentId: booking.id,
      memberId: marco.member.id,
      total: '15.00',
      method: 'cash',
    },
  ]);
  expect((await stored()).status).toBe('completed');
  // The browser's own clock is on another date: the time is the server's.
  const [{ paidAt }] = await payments();
  expect(paidAt.slice(0, 13)).toBe(instant('2027-02-09 10:25').slice(0, 13));

  await phone.tap('Book again');
  await expect
    .poll(() => phone.page.url())
    .toContain(`/book-again?id=${booking.id}`);
});

test('a double tap charges once and stays on the receipt', async () => {
  const { phone, payments } = await charging({ size: 'small' });
  await phone.control('Charge $15.00').dblclick({ delay: 30 });
  await phone.see('$15.00 paid');
  await expect.poll(payments).toHaveLength(1);
  await phone.tap('Done');
  await seeIncome(phone, '$15.00');
  expect(await phone.text(/not saved/i).count()).toBe(0);
  expect(await payments()).toHaveLength(1);
});

test('commas, an added service, a method and a rating are stored exactly', async () => {
  const { phone, payments, stored, olga, fade, beard, clients } =
    await charging();
  await phone.fill('Fade price', '15,1');
  await phone.tap('Add a service');
  expect(await phone.axe()).toEqual([]);
  await phone.tap(/^Beard/);
  await phone.fill('Beard price', ' 10,20 ');
  await phone.fill('Discount', ',1');
  await phone.fill('Tip', '$2.05');
  await phone.tap('Card');
  await phone.tap('4 stars');
  await phone.fill('Note on the rating', ' Ten minutes <b>late</b> ');
  await phone.tap('Charge $27.25');

  await expect.poll(payments).toMatchObject([
    {
      items: [
        { serviceId: fade.id, price: '15.10' },
        { serviceId: beard.id, name: 'Beard', price: '10.20' },
      ],
      discount: '0.10',
      tip: '2.05',
      total: '27.25',
      method: 'card',
    },
  ]);
  expect((await stored()).serviceIds).toEqual([fade.id]);
  expect(await olga.list(`/ratings?clientId=${clients.ben.id}`)).toMatchObject([
    { stars: 4, note: 'Ten minutes <b>late</b>' },
  ]);
});

test('a bad amount is named, charges nothing and keeps the form', async () => {
  const { phone, payments } = await charging();
  await phone.fill('Tip', '3');
  for (const [label, typed, message, mended] of [
    ['Discount', '15.01', 'The discount cannot be more than 15.00', ''],
    ['Discount', '-1', 'An amount cannot be negative', ''],
    ['Fade price', '1e3', 'Enter an amount such as 15.00', '15'],
    ['Fade price', '15.005', 'USD has at most 2 decimals', '15'],
  ]) {
    await phone.fill(label, typed);
    await phone.see(message);
    await phone.tap('Charge');
    expect(await phone.field(label).inputValue()).toBe(typed);
    await phone.fill(label, mended);
    await phone.control('Charge $18.00').waitFor();
  }
  await phone.tap('Remove Fade');
  await phone.tap('Charge $3.00');
  await phone.see('Add at least one service');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  expect(await payments()).toEqual([]);

  await phone.tap(/^Full/);
  await phone.tap('Charge $43.00');
  await expect.poll(payments).toMatchObject([{ total: '43.00' }]);
});

test('an offline charge is one change, counts at once and survives a reload', async () => {
  const { phone, payments, stored, olga, clients } = await charging();
  await installed(phone);
  await phone.setOffline(true);
  await phone.tap('5 stars');
  await phone.tap('Charge $15.00');
  await phone.tap('Done');
  await phone.see('Offline – 1 change pending');
  await phone.page.reload();
  await seeIncome(phone, '$15.00');
  await phone.control(/^Ben Carter, .*Completed/).waitFor();
  expect(await payments()).toEqual([]);

  await goOnline(phone);
  await expect.poll(payments).toMatchObject([{ total: '15.00' }]);
  expect((await stored()).status).toBe('completed');
  const { figures } = await olga.get(`/clients/${clients.ben.id}`);
  expect(figures).toMatchObject({ averageRating: 5, totalSpent: '15.00' });
  await seeIncome(phone, '$15.00');
});

test('a booking that another phone has just charged is not charged again', async () => {
  const { phone, payments, marco, booking } = await charging();
  await phone.fill('Tip', '2');
  await pay(marco, '20', { appointmentId: booking.id });
  await phone.see('This appointment is already paid');
  await phone.tap('Charge $17.00');
  await phone.role('alert').filter({ hasText: 'already paid' }).waitFor();
  expect(await phone.field('Tip').inputValue()).toBe('2');
  expect(await payments()).toMatchObject([{ total: '20.00' }]);
});

test('a booking cancelled meanwhile can be sold as a walk-in', async () => {
  const { phone, payments, olga, booking, clients } = await charging();
  await olga.patch(`/appointments/${booking.id}`, { status: 'cancelled' });
  await phone.tap(/^This appointment was cancelled/);
  await phone.tap(/^Fade/);
  await phone.tap('Charge $15.00');
  await expect
    .poll(payments)
    .toMatchObject([{ appointmentId: null, clientId: clients.ben.id }]);
});

test('a walk-in sale goes to the chosen barber and client, offline too', async () => {
  const { openPhone, olga, dee, clients } = await testCuts();
  const phone = await openPhone({ as: olga });
  await phone.tap('Finance');
  await phone.see('No payments today');
  expect(await phone.axe()).toEqual([]);
  await goOffline(phone);
  await phone.tap('Walk-in sale');
  await phone.tap(/^Other.*Any price/);
  await phone.fill('Other price', '8,5');
  await phone.tap('Dee');
  await phone.tap('Client, No client');
  await phone.fill('Search by name or phone', 'nunez');
  expect(await phone.axe()).toEqual([]);
  await phone.tap(/Álvaro Núñez/);
  expect(await phone.control('5 stars').count()).toBe(0);
  await phone.tap('Charge $8.50');
  await phone.tap('Done');
  await phone.see('1 payment');

  await goOnline(phone);
  await expect
    .poll(() => olga.list('/payments'))
    .toMatchObject([
      {
        appointmentId: null,
        memberId: dee.member.id,
        clientId: clients.alvaro.id,
        total: '8.50',
      },
    ]);
});

test('case 27: yen have no decimals', async () => {
  const { openPhone, olga } = await testCuts({ shop: { currency: 'JPY' } });
  const phone = await openPhone({ as: olga });
  await phone.tap('Finance');
  await phone.tap('Walk-in sale');
  await phone.tap(/^Fade/);
  await phone.fill('Fade price', '3500.5');
  await phone.tap('Charge');
  await phone.see('JPY has no decimals');
  await phone.fill('Fade price', '3500');
  await phone.fill('Discount', '500');
  await phone.tap('Charge ¥3,000');
  await phone.see('¥3,000 paid');
  await expect
    .poll(() => olga.list('/payments'))
    .toMatchObject([{ total: '3000' }]);
});
