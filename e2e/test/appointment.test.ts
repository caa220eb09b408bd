import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { testCuts } from '../src/world';

/** Ben with Marco, opened on a phone. */
async function opened({
  at = '2027-02-09 10:00',
  now,
  as = 'olga',
  query = '',
} = {}) {
  const world = await testCuts({ now });
  const { book, marco, clients, olga } = world;
  const booking = await book({ barber: marco, client: clients.ben, at });
  const phone = await world.openPhone({ as: world[as] });
  await phone.goto(`/appointment/${booking.id}${query}`);
  await phone.see('Ben Carter');
  const stored = () => olga.get(`/appointments/${booking.id}`);
  const status = async () => (await stored()).status;
  return { ...world, booking, phone, stored, status };
}

test('check 5: No-show is refused before the start and allowed after it', async () => {
  const { phone, status, setTime, olga, clients } = await opened({
    now: '2027-02-09 09:50',
    as: 'marco',
  });
  await phone.see('After 10:00');
  await phone.tap('No-show');
  await phone.see('No-show is allowed after the start time');
  expect(await status()).toBe('booked');
  expect(await phone.axe()).toEqual([]);

  await setTime('2027-02-09 10:05');
  await phone.see(/\d min late/);
  await phone.tap('No-show');
  await phone.see('1 no-show');
  await expect.poll(status).toBe('no_show');
  const { figures } = await olga.get(`/clients/${clients.ben.id}`);
  expect(figures.noShow).toBe(1);

  await phone.tap('Undo no-show');
  await phone.see('Only the owner can undo this');
  await phone.tap('Walk-in sale');
  await expect.poll(() => phone.page.url()).toContain('/charge?memberId=');
});

test('the owner undoes a no-show for 24 hours', async () => {
  const { phone, status, setTime } = await opened({ now: '2027-02-09 10:10' });
  await phone.tap('No-show');
  await phone.tap('Undo no-show');
  await phone.tap('No-show');
  await phone.see('Walk-in sale');
  await expect.poll(status).toBe('no_show');
  await setTime('2027-02-10 10:30');
  await phone.see('Over 24 h ago');
  await phone.tap('Undo no-show');
  await phone.see('only be undone within 24 hours');
});

test('confirm, check in and undo work offline, and reach the server later', async () => {
  const { phone, status, stored } = await opened({ as: 'marco' });
  await phone.setOffline(true);
  await phone.tap('Confirm');
  await phone.tap('Check in');
  await phone.see('Checked in');
  await phone.tap('Undo check-in');
  await phone.see('Confirmed');
  await phone.tap('Check in');
  await phone.see('Not synced yet');
  await phone.setOffline(false);
  await phone.resume();
  await expect.poll(status).toBe('checked_in');
  expect((await stored()).statusBeforeArrival).toBe('confirmed');
});

test('it shows the payment and rating, which the owner’s undo takes back', async () => {
  const { phone, status, olga, marco, fade, booking } = await opened();
  const payment = await marco.post('/payments', {
    appointmentId: booking.id,
    memberId: marco.member.id,
    items: [{ serviceId: fade.id, name: 'Fade', price: '15' }],
    discount: '2',
    tip: '3',
    method: 'cash',
    rating: { stars: 4, note: 'On time' },
  });
  for (const words of ['Paid in cash', '$16.00', '-$2.00', 'On time'])
    await phone.see(words);
  await phone.role('img', '4 of 5 stars').waitFor();
  expect(await phone.axe()).toEqual([]);

  await olga.patch(`/payments/${payment.id}`, { voided: true });
  await phone.see('The payment was voided');
  await phone.see('Charge again');
  await phone.tap('Undo completion');
  await phone.tap('Undo and void');
  await expect.poll(status).toBe('checked_in');
  await phone.seeNo('On time');
});

test('case 12: one visit of three is cancelled alone, or with the following', async () => {
  const { openPhone, olga, marco, clients, book } = await testCuts();
  const seriesId = randomUUID();
  const visits = [];
  for (const day of ['02-12', '02-26', '03-12', '03-26']) {
    const at = `2027-${day} 17:00`;
    visits.push(
      await book({ barber: marco, client: clients.ben, at }, { seriesId }),
    );
  }
  const stored = () => olga.list(`/appointments?clientId=${clients.ben.id}`);
  const phone = await openPhone({ as: marco });

  await phone.goto(`/appointment/${visits[1].id}`);
  await phone.see('2 more visits');
  await phone.tap('Cancel');
  expect(await phone.axe()).toEqual([]);
  await phone.tap('Cancel without a text');
  await expect
    .poll(stored)
    .toEqual([
      visits[0],
      expect.objectContaining({ status: 'cancelled', textSkipped: true }),
      visits[2],
      visits[3],
    ]);
  expect(phone.shares).toEqual([]);

  await phone.goto(`/appointment/${visits[2].id}`);
  await phone.tap('Cancel');
  await phone.tap(/This and the following/);
  await phone.tap('Cancel and send a text');
  await expect
    .poll(() => phone.shares)
    .toEqual([
      expect.stringContaining('Fri 12 Mar, Fri 26 Mar at 17:00 is cancelled'),
    ]);
  await expect
    .poll(async () => (await stored()).map((row) => !!row.cancellationSentAt))
    .toEqual([false, false, true, true]);
  expect((await stored())[0]).toEqual(visits[0]);
});

test('case 21: a reminder opens ready to send, but not once it is cancelled', async () => {
  const { phone, olga, booking } = await opened({ query: '?text=reminder' });
  await phone.see('a reminder: Tue 9 Feb at 10:00');
  expect(await phone.axe()).toEqual([]);
  await phone.tap('Send reminder');
  await phone.see('Reminder shared');
  expect(phone.shares).toEqual([expect.stringContaining('a reminder')]);

  await olga.patch(`/appointments/${booking.id}`, { status: 'cancelled' });
  await phone.see('No reminder is needed: this appointment was cancelled');
  await phone.seeNo('a reminder:');
  await phone.seeNo('Send reminder');
});

test('a conflict says what is in the way, and moves in one tap', async () => {
  const { phone, olga, marco, clients, fade, instant } = await opened();
  const id = randomUUID();
  const updatedAt = instant('2027-02-09 07:00');
  const payload = {
    id,
    updatedAt,
    clientId: clients.chris.id,
    memberId: marco.member.id,
    serviceIds: [fade.id],
    start: instant('2027-02-09 10:00'),
  };
  const op = { id: randomUUID(), table: 'appointments', op: 'upsert', payload };
  await marco.post('/sync', {
    cursor: null,
    ops: [{ ...op, createdAt: updatedAt }],
  });

  await phone.goto(`/appointment/${id}`);
  await phone.see('This booking holds no slot');
  await phone.see('Ben Carter');
  await phone.seeNo('Confirmation text');
  expect(await phone.axe()).toEqual([]);
  await phone.tap(/10:30/);
  await expect
    .poll(() => phone.shares)
    .toEqual([expect.stringContaining('10:30')]);
  expect(await olga.get(`/appointments/${id}`)).toMatchObject({
    conflict: false,
  });
});

test('one from before the cache is fetched with its payment; another barber’s is not', async () => {
  const { openPhone, marco, dee, clients, fade, book, instant } =
    await testCuts();
  const old = await book({
    barber: marco,
    client: clients.ben,
    at: '2026-10-06 10:00',
  });
  await marco.post('/payments', {
    appointmentId: old.id,
    memberId: marco.member.id,
    items: [{ serviceId: fade.id, name: 'Fade', price: '12' }],
    discount: '0',
    tip: '0',
    method: 'card',
    paidAt: instant('2026-10-06 10:30'),
  });
  const hers = await book({
    barber: dee,
    client: clients.ben,
    at: '2027-02-09 10:00',
  });
  const phone = await openPhone({ as: marco });

  await phone.goto(`/appointment/${old.id}`);
  await phone.see('Tue 6 Oct 2026');
  await phone.see('Paid by card');
  for (const id of [hers.id, 'nonsense']) {
    await phone.goto(`/appointment/${id}`);
    await phone.see('This appointment is not here');
  }

  await phone.page.route('**/appointments/*', (route) => route.abort());
  await phone.goto(`/appointment/${randomUUID()}`);
  await phone.see('Not on this phone yet');
  await phone.page.unrouteAll();
  await phone.tap('Try again');
  await phone.see('This appointment is not here');
});
