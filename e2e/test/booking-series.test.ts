import { expect, test } from 'vitest';
import { openSlot, pickTime, stored, storedStarts } from '../src/booking';
import { testCuts } from '../src/world';

/** Ben with Marco every two weeks, filled in but not saved. */
async function standing(world, at, visits) {
  const phone = await world.openPhone({ as: world.olga });
  await openSlot(phone, world, world.marco, at);
  await phone.tap(/^Ben/);
  await phone.tap('Repeat');
  for (let count = 6; count > visits; count--)
    await phone.tap('Decrease Visits');
  return phone;
}

const bensStarts = async ({ olga, clients }) =>
  (await stored(olga))
    .filter(({ clientId }) => clientId === clients.ben.id)
    .map(({ start }) => start);

test.each([
  ['Skip Fri 30 Apr', []],
  ['Fri 30 Apr, 17:30', ['2027-04-30 17:30']],
])('a taken date is settled before saving: %s', async (choice, third) => {
  const world = await testCuts();
  await world.book({
    barber: world.marco,
    client: world.clients.chris,
    at: '2027-04-30 17:00',
  });
  const phone = await standing(world, '2027-04-02 17:00', 4);
  await phone.tap('Save');
  await phone.see('1 date is taken');
  await phone.see('Marco has Chris Okafor at 17:00–17:30');
  expect(await phone.axe()).toEqual([]);
  expect(await bensStarts(world)).toEqual([]);

  await phone.tap(choice);
  await phone.tap('Save');
  await expect
    .poll(() => phone.shares)
    .toEqual([
      expect.stringContaining('Fri 2 Apr, Fri 16 Apr, Fri 14 May at 17:00'),
    ]);
  expect(phone.shares[0].includes('Fri 30 Apr at 17:30')).toBe(
    third.length > 0,
  );
  expect(await bensStarts(world)).toEqual(
    ['2027-04-02 17:00', '2027-04-16 17:00', ...third, '2027-05-14 17:00'].map(
      world.instant,
    ),
  );
});

test('a reply lost after Save stores no date twice', async () => {
  const world = await testCuts();
  const phone = await standing(world, '2027-04-02 17:00', 4);
  let sent = 0;
  await phone.context.route('**/sync', async (route) => {
    const { ops } = route.request().postDataJSON();
    if (!ops.some(({ payload }) => payload.seriesId) || ++sent > 1)
      return route.continue();
    await route.fetch();
    await route.abort();
  });
  await phone.tap('Save');
  await expect.poll(() => sent).toBeGreaterThan(1);
  await expect
    .poll(async () =>
      (await stored(world.olga)).map((visit) => !!visit.confirmationSentAt),
    )
    .toEqual([true, true, true, true]);
  expect(phone.shares).toEqual([
    expect.stringContaining('Fri 2 Apr, Fri 16 Apr, Fri 30 Apr, Fri 14 May'),
  ]);
});

test('a London series keeps 17:30 across the clock change', async () => {
  const world = await testCuts({ shop: { timeZone: 'Europe/London' } });
  const phone = await standing(world, '2027-10-07 17:30', 3);
  await phone.tap('Save');
  await expect
    .poll(() => storedStarts(world.olga))
    .toEqual([
      '2027-10-07T16:30:00.000Z',
      '2027-10-21T16:30:00.000Z',
      '2027-11-04T17:30:00.000Z',
    ]);
});

test("the owner's leave to run late holds for the whole series", async () => {
  const world = await testCuts();
  const phone = await standing(world, '2027-04-02 19:00', 3);
  await phone.see('2 dates are taken');
  await phone.tap(phone.control('Book anyway').first());
  await phone.seeNo('dates are taken');
  await phone.tap('Save');
  await expect.poll(() => stored(world.olga)).toHaveLength(3);
});

test('one visit moves alone, or with the following onto their own dates', async () => {
  const world = await testCuts();
  const { marco, clients, instant } = world;
  const seriesId = crypto.randomUUID();
  const visits = [];
  for (const day of ['04-02', '04-09', '04-16', '04-23']) {
    const at = `2027-${day} 17:00`;
    visits.push(
      await world.book(
        { barber: marco, client: clients.ben, at },
        { seriesId },
      ),
    );
  }
  const phone = await world.openPhone({ as: marco });
  await phone.goto(`/reschedule?id=${visits[0].id}`);
  await pickTime(phone, '16:00');
  await phone.tap('Save');
  await expect.poll(() => phone.shares).toHaveLength(1);

  await phone.goto(`/reschedule?id=${visits[1].id}`);
  await phone.tap('This and the following');
  await phone.tap(/^Date, /);
  await phone.tap('Friday 16 April 2027');
  await phone.see('3 visits from Fri 16 Apr');
  expect(await phone.axe()).toEqual([]);
  await phone.tap('Save');
  await expect
    .poll(() => phone.shares[1])
    .toContain('Fri 16 Apr, Fri 23 Apr, Fri 30 Apr at 17:00');
  expect(await bensStarts(world)).toEqual(
    [
      '2027-04-02 16:00',
      '2027-04-16 17:00',
      '2027-04-23 17:00',
      '2027-04-30 17:00',
    ].map(instant),
  );
});
