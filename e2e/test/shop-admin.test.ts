import { expect, test } from 'vitest';
import { centreOf, Finger } from '../src/finger';
import type { Phone } from '../src/phone';
import { testCuts } from '../src/world';

async function open(phone: Phone, ...rows: RegExp[]) {
  await phone.tap('More');
  for (const row of rows) await phone.tap(row);
}

test('services are edited, archived and offered again, and bad input is kept', async () => {
  const { openPhone, olga, fade } = await testCuts();
  const phone = await openPhone({ as: olga });
  await open(phone);
  expect(await phone.axe()).toEqual([]);
  await phone.tap(/^Services/);
  await phone.tap(/^Fade/);
  await phone.fill('Duration (minutes)', '3');
  await phone.tap('Save');
  await phone.see('Enter 5 to 480 minutes');
  await phone.tap('45');
  await phone.fill('Price', '17.505');
  await phone.tap('Save');
  await phone.see('USD has at most 2 decimals');
  expect(await phone.axe()).toEqual([]);
  const finger = await Finger.down(
    phone.page,
    await centreOf(phone.role('heading', 'Edit service')),
  );
  await finger.moveBy(0, 150);
  await finger.rest();
  await finger.lift();
  await phone.tap('Keep editing');
  await phone.fill('Price', '17,5');
  await phone.tap('Save');
  const stored = () => olga.get(`/services/${fade.id}`);
  await expect.poll(stored).toMatchObject({ price: '17.50', durationMin: 45 });

  await phone.tap(/^Fade/);
  await phone.tap('Archive');
  await expect.poll(stored).toMatchObject({ archived: true });
  expect(await phone.axe()).toEqual([]);
  await phone.tap(/^Fade/);
  await phone.tap('Offer again');
  await expect.poll(stored).toMatchObject({ archived: false });
});

test('a break in a barber’s week lists the booking that it strands', async () => {
  const { openPhone, olga, marco, clients, book } = await testCuts();
  await book({ barber: marco, client: clients.ben, at: '2027-02-09 13:00' });
  const phone = await openPhone({ as: olga });
  await open(phone, /^Team/);
  expect(await phone.axe()).toEqual([]);
  await phone.tap(/^Marco/);
  await phone.tap('Own weekly hours');
  await phone.tap(/^Tuesday/);
  await phone.tap('Add a break');
  await phone.tap('Done');
  expect(await phone.axe()).toEqual([]);
  await phone.tap('Save');
  await phone.see('Ben Carter');
  await expect
    .poll(() => olga.list('/members'))
    .toContainEqual(
      expect.objectContaining({
        id: marco.member.id,
        workingHours: expect.objectContaining({
          2: [
            { open: '09:00', close: '13:00' },
            { open: '14:00', close: '19:00' },
          ],
        }),
      }),
    );
});

test('a removed barber loses the shop at once', async () => {
  const { openPhone, olga, dee } = await testCuts();
  const barber = await openPhone({ as: dee });
  await barber.role('tab', 'Agenda').waitFor();
  const phone = await openPhone({ as: olga });
  await open(phone, /^Team/, /^Dee/);
  await phone.tap('Remove from the team');
  await phone.tap('Remove');
  await phone.see('2 members');
  await barber.see('Create Shop');
});

test('a barber with bookings ahead is removed only after they are shown', async () => {
  const { openPhone, olga, dee, clients, book } = await testCuts();
  await book({ barber: dee, client: clients.chris, at: '2027-02-16 10:00' });
  const phone = await openPhone({ as: olga });
  await open(phone, /^Team/, /^Dee/);
  await phone.tap('Remove from the team');
  await phone.see('Chris Okafor');
  expect((await dee.send('GET', '/members')).status).toBe(200);
});

test('shop settings ask before they are dropped, and save only what changed', async () => {
  const { openPhone, olga, shop } = await testCuts();
  const phone = await openPhone({ as: olga });
  await open(phone, /^Settings/);
  expect(await phone.axe()).toEqual([]);
  await phone.tap(/^Shop settings/);
  await phone.fill('Shop name', 'Best Cuts');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  expect(await phone.axe()).toEqual([]);
  await olga.patch(`/shops/${shop.id}`, { reminderLeadHours: 5 });
  await phone.tap('Save');
  await expect
    .poll(() => olga.list('/shops'))
    .toMatchObject([{ name: 'Best Cuts', reminderLeadHours: 5 }]);

  await phone.tap(/^Shop settings/);
  await phone.fill('Shop name', 'Oops');
  await phone.tap('Back');
  await phone.tap('Discard');
  await phone.tap('Back');
  await phone.see('Best Cuts');
});

test('a barber edits their name, and none of the owner’s screens', async () => {
  const { openPhone, olga, marco, dee } = await testCuts();
  const phone = await openPhone({ as: marco });
  await open(phone);
  await phone.see('Time off');
  expect(await phone.control(/^(Services|Team)/).count()).toBe(0);
  await phone.tap(/^Settings/);
  await phone.tap(/^Profile/);
  await phone.fill('Your name', 'Marco B.');
  await phone.tap('Save');
  await expect
    .poll(() => olga.list('/members'))
    .toContainEqual(expect.objectContaining({ displayName: 'Marco B.' }));
  for (const path of [
    '/services',
    '/team',
    `/team/${dee.member.id}`,
    '/settings/shop',
  ]) {
    await phone.goto(path);
    await phone.see('Only the owner can open this');
  }
});

test('signing out asks about pending changes, which go up at the next sign-in', async () => {
  const { openPhone, olga } = await testCuts();
  const phone = await openPhone({ as: olga });
  await open(phone, /^Settings/, /^Profile/);
  await phone.setOffline(true);
  await phone.tap('I take clients');
  await phone.fill('Your name', 'Olga Offline');
  await phone.tap('Save');
  await phone.tap(/^Sign out/);
  await phone.see('1 change is not on the server yet');
  await phone.tap('Sign out anyway');
  await phone.see('Welcome back');
  await phone.setOffline(false);
  await phone.signIn(olga);
  await expect
    .poll(() => olga.list('/members'))
    .toContainEqual(expect.objectContaining({ displayName: 'Olga Offline' }));
});

test('an owner deletes the shop by typing its name, and keeps the sign-in', async () => {
  const { openPhone, olga } = await testCuts();
  const phone = await openPhone({ as: olga });
  await open(phone, /^Settings/, /^Delete my data/);
  await phone.fill('Type the shop name', 'Test');
  await phone.tap('Delete for good');
  await phone.see('That is not the shop’s name');
  expect(await phone.axe()).toEqual([]);
  await phone.fill('Type the shop name', 'test cuts ');
  await phone.tap('Delete for good');
  await phone.see('Welcome back');
  expect(
    await phone.page.evaluate('JSON.stringify(localStorage)'),
  ).not.toContain('Carter');
  await phone.signIn(olga);
  await phone.see('Create Shop');
});

test.each(['olga', 'marco'] as const)(
  '%s deletes the account with the data',
  async (who) => {
    const world = await testCuts();
    const user = world[who];
    const phone = await world.openPhone({ as: user });
    await open(phone, /^Settings/, /^Delete my data/);
    if (who === 'olga') {
      await phone.fill('Type the shop name', 'Test Cuts');
      await phone.tap('Delete my sign-in too');
    }
    await phone.tap('Delete for good');
    await phone.see('Welcome back');
    await expect(
      world.server.signIn(user.email, user.password),
    ).rejects.toThrow(/401/);
  },
);
