import { expect, test } from 'vitest';
import { pay } from '../src/money';
import { testCuts } from '../src/world';

/** 75.00 today, and a payment a minute before the shop's midnight. */
async function takings() {
  const world = await testCuts({ now: '2027-02-09 21:00' });
  const { marco, dee, clients, instant } = world;
  await pay(marco, '99', { paidAt: instant('2027-02-08 23:59') });
  await pay(marco, '15', {
    paidAt: instant('2027-02-09 00:00'),
    clientId: clients.ben.id,
  });
  await pay(marco, '20', { method: 'card' });
  await pay(dee, '40', { method: 'transfer', clientId: clients.chris.id });
  return world;
}

const income = async ({ page }) =>
  (await page.getByTestId('income').innerText()).replace(/\s+/g, ' ');

test('the owner sees the shop’s day by method and by barber, wherever the phone is', async () => {
  const { openPhone, olga, setTime } = await takings();
  const phone = await openPhone({ as: olga, timezone: 'Asia/Tokyo' });
  await phone.tap('Finance');
  await expect
    .poll(() => income(phone))
    .toContain(
      '$75.00 3 payments Cash $15.00 Card $20.00 Transfer $40.00 Other $0.00',
    );
  expect(await phone.axe()).toEqual([]);

  await phone.tap(phone.role('radio', 'Marco'));
  await expect.poll(() => income(phone)).toContain('$35.00 2 payments');
  await phone.seeNo('Chris Okafor');
  await phone.tap('Walk-in sale');
  await phone.field('Tip').waitFor();
  expect(await phone.role('radio', 'Marco').isChecked()).toBe(true);
  await phone.tap('Back');

  await setTime('2027-02-10 00:01');
  await phone.see('No payments today');
});

test('a void asks first, and the payment stays listed without counting', async () => {
  const { openPhone, olga } = await takings();
  const phone = await openPhone({ as: olga });
  await phone.tap('Finance');
  await phone.tap(/^Chris Okafor/);
  await phone.tap('Void payment');
  await phone.tap('Keep it');
  expect(await phone.axe()).toEqual([]);
  expect((await olga.list('/payments')).filter(({ voided }) => voided)).toEqual(
    [],
  );

  await phone.tap('Void payment');
  await phone.see('Void this payment of $40.00?');
  await phone.tap('Void payment');
  await phone.see('It does not count');
  await phone.tap('Back');
  await phone.control(/^Chris Okafor.*Voided/).waitFor();
  expect(await income(phone)).toContain('$35.00 2 payments');
});

test('a barber sees only their own payments, and cannot void them', async () => {
  const { openPhone, marco } = await takings();
  const phone = await openPhone({ as: marco });
  await phone.tap('Finance');
  await expect.poll(() => income(phone)).toContain('$35.00 2 payments');
  expect(await phone.role('radio').count()).toBe(0);
  await phone.tap(/^Ben Carter/);
  await phone.see('Paid by');
  expect(await phone.control('Void payment').count()).toBe(0);
});

test('a voided payment leads to its appointment, which can be charged again', async () => {
  const { openPhone, olga, marco, clients, book } = await testCuts();
  const { id } = await book({
    barber: marco,
    client: clients.ben,
    at: '2027-02-09 10:00',
  });
  const wrong = await pay(marco, '51', {
    appointmentId: id,
    discount: '2',
    tip: '3',
  });
  await olga.patch(`/payments/${wrong.id}`, { voided: true });
  const phone = await openPhone({ as: olga });
  await phone.tap('Finance');
  await phone.tap(/^Ben Carter.*Voided/);
  for (const amount of ['$51.00', '-$2.00', '$3.00', '$52.00'])
    await phone.see(amount);
  await phone.tap('View appointment');
  await phone.tap('Charge again');
  await phone.tap('Charge $15.00');
  await phone.tap('Done');
  await expect.poll(() => income(phone)).toContain('$15.00 1 payment');
});
