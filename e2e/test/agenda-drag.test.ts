import type { Appointment } from '@barbershop/rules/records';
import { expect, test } from 'vitest';
import { Finger, centreOf } from '../src/finger';
import type { Phone } from '../src/phone';
import { testCuts } from '../src/world';

const ROW_HOUR = 176;
const TIMELINE_HOUR = 120;

/** Ben is with Marco at 09:30, and the Agenda opens at 08:30. */
async function withBen(who: 'olga' | 'marco' = 'olga') {
  const world = await testCuts();
  const { marco, clients, book, olga } = world;
  const ben = await book({
    barber: marco,
    client: clients.ben,
    at: '2027-02-09 09:30',
  });
  const phone = await world.openPhone({ as: world[who] });
  await phone.control(/^Ben Carter, /).waitFor();
  const stored = () => olga.get<Appointment>(`/appointments/${ben.id}`);
  return { ...world, ben, phone, stored };
}

async function pickUp(phone: Phone, target = phone.control(/^Ben Carter, /)) {
  const finger = await Finger.down(phone.page, await centreOf(target));
  await phone.page.getByTestId('ghost').waitFor();
  return finger;
}

test('a drag to another barber and one tap move a booking and open its text', async () => {
  const { phone, stored, dee, instant } = await withBen();
  const marcos = await centreOf(phone.control(/^Ben Carter, /));
  const dees = await centreOf(phone.control('Book Dee at 09:30'));

  const finger = await pickUp(phone);
  await finger.moveBy(ROW_HOUR / 3 + 4, dees.y - marcos.y);
  await phone.see('09:50–10:20 with Dee');
  await finger.lift();
  expect((await stored()).start).toBe(instant('2027-02-09 09:30'));
  expect(await phone.axe()).toEqual([]);
  await phone.tap('Move');

  await expect
    .poll(() => phone.shares)
    .toEqual([expect.stringContaining('09:50 with Dee')]);
  expect(phone.taps).toBe(2);
  expect(await stored()).toMatchObject({
    memberId: dee.member.id,
    start: instant('2027-02-09 09:50'),
  });
});

test('a taken slot shows before the drop and cannot be confirmed', async () => {
  const { phone, stored, ben, book, marco, clients } = await withBen();
  await book({ barber: marco, client: clients.chris, at: '2027-02-09 10:07' });
  await phone.control(/^Chris Okafor, /).waitFor();

  const finger = await pickUp(phone);
  await finger.moveBy(ROW_HOUR / 3, 0);
  await phone.see('Slot taken');
  await phone.see(/Marco.*Chris Okafor/);
  await finger.lift();
  expect(await phone.control(/^Move/).count()).toBe(0);

  // Picked up again, it snaps to the neighbour's edge, off the five-minute grid.
  const again = await pickUp(phone, phone.page.getByTestId('ghost'));
  await again.rest();
  await again.moveBy((-ROW_HOUR * 14) / 60, 0);
  await phone.see('09:37–10:07 with Marco');
  await again.lift();
  await phone.tap('Cancel');
  await phone.control('Book').waitFor();
  expect(await stored()).toEqual(ben);
});

test('a barber drags in the timeline, but not outside the hours', async () => {
  const { phone, stored, instant } = await withBen('marco');
  const finger = await pickUp(phone);
  await finger.moveBy(0, -TIMELINE_HOUR * 0.75);
  await phone.see('Slot taken');
  await finger.moveBy(0, TIMELINE_HOUR * 2.25);
  await phone.see('11:00–11:30 with Marco');
  await finger.lift();
  await phone.tap('Move');
  await expect
    .poll(async () => (await stored()).start)
    .toBe(instant('2027-02-09 11:00'));
});

test('the board scrolls at its edge, and the owner may move past closing', async () => {
  const { phone, stored, instant } = await withBen();
  const { x } = await centreOf(phone.control(/^Ben Carter, /));
  const finger = await pickUp(phone);
  await finger.moveBy(388 - x, 0);
  await phone.page.getByTestId('ghost').getByText('19:00').waitFor();
  await finger.lift();
  await phone.tap('Move anyway');
  await expect
    .poll(async () => (await stored()).start)
    .toBe(instant('2027-02-09 19:00'));
});

test('an interrupted drag moves nothing, and a swipe only scrolls', async () => {
  const { phone, stored, ben } = await withBen();
  const finger = await pickUp(phone);
  await finger.moveBy(60, 0);
  await finger.interrupt();
  await phone.page.getByTestId('ghost').waitFor({ state: 'detached' });

  const block = phone.control(/^Ben Carter, /);
  const before = await centreOf(block);
  const swipe = await Finger.down(
    phone.page,
    await centreOf(phone.control('Book Dee at 10:00')),
  );
  await swipe.moveBy(-120, 0, 3);
  await swipe.lift();
  await expect
    .poll(async () => (await block.boundingBox())?.x)
    .toBeLessThan(before.x - 90);
  expect(await stored()).toEqual(ben);
});

test('a booking that is picked up goes to another day by taps', async () => {
  const { phone, stored, instant } = await withBen();
  const finger = await pickUp(phone);
  await finger.moveBy(30, 0);
  await finger.lift();
  await phone.tap(/^Thursday 11 February/);
  await phone.tap('Book Marco at 14:00');
  await phone.see('Thu 11 Feb · Ben Carter');
  await phone.tap('Move');
  await expect
    .poll(async () => (await stored()).start)
    .toBe(instant('2027-02-11 14:00'));
});

test('a mouse drags at once, and its release is not a click', async () => {
  const { phone, stored, instant } = await withBen();
  const { mouse } = phone.page;
  const { x, y } = await centreOf(phone.control(/^Ben Carter, /));
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x - ROW_HOUR / 2, y, { steps: 10 });
  await mouse.up();
  await phone.control('Move').click();
  await expect
    .poll(async () => (await stored()).start)
    .toBe(instant('2027-02-09 09:00'));
  expect(phone.page.url()).toMatch(/agenda$/);
});

test('holding free time offers to block it', async () => {
  const { phone } = await withBen();
  const finger = await Finger.down(
    phone.page,
    await centreOf(phone.control('Book Dee at 10:00')),
  );
  await finger.rest();
  await finger.lift();
  await phone.see('Dee, 10:00');
  await phone.tap('Add time off');
  await phone.page.waitForURL(/absence\?.*start=/);
});

test('a hold that goes nowhere is a slow tap', async () => {
  const { phone, ben } = await withBen();
  await (await pickUp(phone)).lift();
  await phone.page.waitForURL(new RegExp(`appointment/${ben.id}`));
});
