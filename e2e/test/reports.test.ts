import { expect, test } from 'vitest';
import {
  barsOf,
  centsIn,
  chart,
  pay,
  seeEarnings,
  seeFigure,
} from '../src/money';
import { goOffline, goOnline } from '../src/offline';
import { sampleShop, testCuts } from '../src/world';

const dollars = (amount) =>
  Number(amount).toLocaleString('en-US', {
    style: 'currency',
    currency: 'USD',
  });
const rowsOf = async (phone, list) =>
  (await phone.role('list', list).getByRole('listitem').allInnerTexts()).map(
    (row) => row.replace(/\s+/g, ' '),
  );

test('the figures that a phone works out offline equal the server’s', async () => {
  const { openPhone, owner, signIns } = await sampleShop({
    size: { barbers: 3, clients: 150, historyDays: 12 },
  });
  const phone = await openPhone({
    as: signIns[0],
    timezone: 'Pacific/Auckland',
  });
  await phone.tap('Reports');
  await goOffline(phone);

  for (const [tab, period] of [
    ['Day', 'day'],
    ['Week', 'week'],
    ['Month', 'month'],
  ]) {
    const report = await owner.get(`/reports?period=${period}&date=2027-02-09`);
    expect(Number(report.earnings)).toBeGreaterThan(0);
    await phone.tap(tab);
    await seeEarnings(phone, dollars(report.earnings));
    expect((await barsOf(phone)).map(centsIn).filter(Boolean)).toEqual(
      report.bars.map((bar) => centsIn(dollars(bar.earnings))).filter(Boolean),
    );
    await seeFigure(
      phone,
      'Appointments',
      report.appointmentCount.toLocaleString('en-US'),
    );
    expect(await rowsOf(phone, 'Top services')).toEqual(
      report.topServices.map(
        (row) => `${row.name} ${row.count} sold ${dollars(row.earnings)}`,
      ),
    );
    expect((await rowsOf(phone, 'By barber')).map(centsIn)).toEqual(
      report.byBarber.map((row) => centsIn(dollars(row.earnings))),
    );
  }
  expect(await phone.axe()).toEqual([]);
});

test('weeks start on Monday, the navigator steps, and a touched bar gives its amount', async () => {
  const { openPhone, olga, marco, clients, book, instant } = await testCuts();
  await pay(marco, '40', { paidAt: instant('2027-02-07 23:30') });
  await pay(marco, '15', { paidAt: instant('2027-02-08 00:10') });
  const visit = (at) =>
    book({ barber: marco, client: clients.ben, at: `2027-02-08 ${at}` });
  const [missed, dropped] = [await visit('10:00'), await visit('11:00')];
  await olga.patch(`/appointments/${missed.id}`, { status: 'no_show' });
  await olga.patch(`/appointments/${dropped.id}`, { status: 'cancelled' });
  for (const at of ['12:00', '13:00'])
    await pay(marco, '10', { appointmentId: (await visit(at)).id });

  const phone = await openPhone({ as: olga });
  await phone.tap('Reports');
  await phone.tap('Week');
  await phone.see('8 – 14 Feb 2027');
  await seeEarnings(phone, '$35.00');
  await seeFigure(phone, 'Appointments', '3');
  await seeFigure(phone, 'No-show rate', '33.3%');
  await phone.see('Best: Tuesday 9 Feb · $20.00');
  await chart(phone).tap({ position: { x: 10, y: 100 } });
  await phone.see('Monday 8 Feb · $15.00');

  await phone.tap('Previous week');
  await seeEarnings(phone, '$40.00');
  await seeFigure(phone, 'No-show rate', '–');
  await phone.tap(/Back to this week/);
  await seeEarnings(phone, '$35.00');
});

test('an older period never shows a short total', async () => {
  const { openPhone, olga, marco, instant } = await testCuts();
  await pay(marco, '40', { paidAt: instant('2027-01-02 10:00') });
  const phone = await openPhone({ as: olga });
  await phone.tap('Reports');
  await phone.tap('Year');
  await seeEarnings(phone, '$40.00');
  await pay(marco, '10');
  await seeEarnings(phone, '$50.00');

  await goOffline(phone);
  await phone.see('This report needs a connection');
  expect(await phone.text('$').count()).toBe(0);
  expect(await phone.axe()).toEqual([]);
  await goOnline(phone);
  await seeEarnings(phone, '$50.00');

  const held = [];
  await phone.context.route('**/sync', (route) =>
    route.request().postDataJSON().ops.length && held.length === 0
      ? held.push(route)
      : route.continue(),
  );
  await phone.tap('Finance');
  await phone.tap('Walk-in sale');
  await phone.tap(/^Fade/);
  await phone.tap('Charge $15.00');
  await phone.tap('Done');
  await phone.tap('Reports');
  await phone.see('1 payment change on this phone is not in these figures yet');
  await held[0].continue();
  await seeEarnings(phone, '$65.00');
  await phone.seeNo('not in these figures');
});
