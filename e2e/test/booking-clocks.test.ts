import { expect, test } from 'vitest';
import { openSlot, pickTime, stored, storedStarts } from '../src/booking';
import { testCuts } from '../src/world';

test('a booking across a clock change keeps its wall time', async () => {
  const { openPhone, olga } = await testCuts({ now: '2027-11-01 08:00' });
  const phone = await openPhone({ as: olga });
  await phone.tap('Book Marco at 10:00');
  await phone.tap(/^Ben/);
  await phone.tap(/^Date, /);
  await phone.tap('Tuesday 9 November 2027');
  await phone.tap('Save');
  await expect
    .poll(() => phone.shares)
    .toEqual([expect.stringContaining('Tue 9 Nov at 10:00')]);
  expect(await storedStarts(olga)).toEqual(['2027-11-09T15:00:00.000Z']);
  await phone.control(/Ben Carter.*10:00–10:30/).waitFor();
});

test('on the day the clocks go forward, the skipped hour cannot be picked', async () => {
  const world = await testCuts({
    shop: { openingHours: { 0: [{ open: '13:00', close: '18:00' }] } },
  });
  const phone = await world.openPhone({ as: world.marco });
  await openSlot(phone, world, world.marco, '2027-03-14 18:00');
  await phone.tap(/^Ben/);
  await phone.see('Slot taken');
  await phone.tap(/^Time, /);
  expect(await phone.control('02').isDisabled()).toBe(true);
  expect(await phone.control('03').isDisabled()).toBe(false);
  await phone.tap('Done');
  await pickTime(phone, '13:00');
  await phone.tap('Save');
  await expect
    .poll(() => stored(world.olga))
    .toMatchObject([
      {
        start: '2027-03-14T17:00:00.000Z',
        reminderAt: '2027-03-13T17:00:00.000Z',
      },
    ]);
});

test("a phone in Los Angeles books in the Berlin shop's time", async () => {
  const { openPhone, olga } = await testCuts({
    now: Date.parse('2027-06-08T06:00Z'),
    shop: { timeZone: 'Europe/Berlin' },
  });
  const phone = await openPhone({ as: olga, timezone: 'America/Los_Angeles' });
  await phone.tap('Book Marco at 09:00');
  await phone.tap(/^Ben/);
  await phone.tap('Save');
  await phone.control(/Ben Carter.*09:00–09:30/).waitFor();
  await expect
    .poll(() => phone.shares)
    .toEqual([expect.stringContaining('Tue 8 Jun at 09:00')]);
  expect(await storedStarts(olga)).toEqual(['2027-06-08T07:00:00.000Z']);
});
