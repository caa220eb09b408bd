import { createResetCode } from '@barbershop/server/auth/reset';
import { expect, test } from 'vitest';
import { emptyWorld, testCuts } from '../src/world';

test('a new owner signs up, creates a shop and adds a service', async () => {
  const { openPhone, server } = await emptyWorld();
  const phone = await openPhone({
    timezone: 'Europe/Berlin',
    context: { locale: 'de-DE' },
  });
  await phone.see('Welcome back');
  expect(await phone.axe()).toEqual([]);
  await phone.fill('E-mail', ' Olga.Berg@Example.com ');
  await phone.tap('Sign up');
  await phone.see('Create your account');
  await phone.fill('Password', 'short');
  await phone.tap('Sign up');
  await phone.see('Use at least 8 characters');
  await phone.fill('Password', 'long enough');
  await phone.tap('Sign up');

  await phone.tap('Create shop');
  await phone.see('Enter a name');
  expect(await phone.axe()).toEqual([]);
  await phone.fill('Shop name', ' Test  Cuts ');
  await phone.fill('Reminder lead time (hours)', '49');
  await phone.tap('Create shop');
  await phone.see('Enter 1 to 48 hours');
  await phone.fill('Reminder lead time (hours)', '2');
  await phone.tap('Create shop');

  await phone.see('No services yet');
  expect(await phone.axe()).toEqual([]);
  await phone.tap('Add service');
  await phone.fill('Name', 'Fade');
  await phone.fill('Price', '15,5');
  await phone.tap('Save');
  await phone.see('15,50');
  await phone.tap('Go to Agenda');
  await phone.see('No appointments today');

  const olga = await server.signIn('olga.berg@example.com', 'long enough');
  const [shop] = await olga.list('/shops');
  expect(shop).toMatchObject({
    name: 'Test Cuts',
    timeZone: 'Europe/Berlin',
    country: 'DE',
    currency: 'EUR',
    hourCycle: 'h23',
    reminderLeadHours: 2,
    openingHours: { 0: [], 6: [{ open: '09:00', close: '19:00' }] },
  });
  expect(await olga.list('/members')).toMatchObject([
    { displayName: 'Olga Berg', bookable: true },
  ]);
  await expect
    .poll(() => olga.list('/services'))
    .toMatchObject([{ name: 'Fade', price: '15.50', durationMin: 30 }]);
});

test('a new shop takes another zone, currency and hours, and an owner who does not cut', async () => {
  const { openPhone, server } = await emptyWorld();
  const user = await server.signUp('kenji@example.com');
  const phone = await openPhone({ as: user });
  await phone.fill('Shop name', 'Tokyo Trims');
  await phone.tap('I take clients');
  await phone.tap('Time zone, America/New York');
  await phone.fill('Search', 'TOKYO');
  expect(await phone.axe()).toEqual([]);
  await phone.tap(/^Asia\/Tokyo/);
  await phone.tap(/^Currency, USD/);
  await phone.fill('Search', 'yen');
  await phone.tap(/^JPY/);

  await phone.tap(/^Monday/);
  await phone.tap('From, 9:00 AM');
  await phone.tap('10 AM');
  expect(await phone.axe()).toEqual([]);
  await phone.tap(':30');
  await phone.tap('Add a break');
  await phone.tap(phone.role('checkbox', 'Sunday'));
  expect(await phone.axe()).toEqual([]);
  await phone.tap('Done');
  await phone.tap(/^Tuesday/);
  await phone.tap('Open');
  await phone.tap('Done');
  await phone.tap('Create shop');
  await phone.see('No services yet');

  const split = [
    { open: '10:30', close: '13:00' },
    { open: '14:00', close: '19:00' },
  ];
  expect(await user.list('/shops')).toMatchObject([
    {
      timeZone: 'Asia/Tokyo',
      currency: 'JPY',
      openingHours: { 0: split, 1: split, 2: [] },
    },
  ]);
  expect(await user.list('/members')).toMatchObject([{ bookable: false }]);
});

test('a wrong password, a taken e-mail and a lost connection keep the form', async () => {
  const { openPhone, olga } = await testCuts();
  const phone = await openPhone();
  await phone.fill('E-mail', olga.email);
  await phone.fill('Password', 'not the password');
  await phone.tap('Sign in');
  await phone
    .role('alert')
    .filter({ hasText: /password/i })
    .waitFor();
  expect(
    await phone.page.evaluate('Object.keys(localStorage).join()'),
  ).not.toMatch(/session/);

  await phone.tap('Sign up');
  await phone.see('Create your account');
  await phone.tap('Sign up');
  await phone.see(/already/);

  await phone.setOffline(true);
  await phone.tap('Sign up');
  await phone.see('The server cannot be reached');
  expect(await phone.field('Password').inputValue()).toBe('not the password');
});

test('a link to a screen asks for a sign-in, and survives a reload after it', async () => {
  const { openPhone, olga } = await testCuts();
  const phone = await openPhone();
  await phone.goto('/team');
  await phone.signIn(olga);
  await phone.role('tab', 'Agenda').waitFor();
  await phone.goto('/team');
  await phone.see('3 members');
  await phone.tap('Back');
  await phone.role('tab', 'Agenda').waitFor();
  await phone.goto('/no-such-screen');
  await phone.role('tab', 'Agenda').waitFor();
});

test('a password is reset with a code from the operator', async () => {
  const { openPhone, olga, server } = await testCuts();
  const phone = await openPhone();
  await phone.fill('E-mail', olga.email);
  await phone.tap('Forgot your password?');
  await phone.tap('Get a code');
  await phone.see('barbershop reset-code');
  expect(await phone.axe()).toEqual([]);

  const code = await createResetCode(
    server.context.store.db,
    server.clock.now(),
    olga.email,
  );
  await phone.fill('New password', 'a brand new one');
  await phone.fill('Code', code?.startsWith('0') ? '11111111' : '00000000');
  await phone.tap('Set password and sign in');
  await phone.role('alert').filter({ hasText: /code/i }).waitFor();
  await phone.fill('Code', ` ${code} `);
  await phone.tap('Set password and sign in');
  await phone.role('tab', 'Agenda').waitFor();
});

test('a barber joins with the code that the owner made', async () => {
  const { openPhone, olga, server } = await testCuts();
  const owner = await openPhone({ as: olga });
  await owner.tap('More');
  await owner.tap(/^Team/);
  await owner.tap('Invite a barber');
  const code = await owner.page.getByTestId('invite-code').innerText();
  await owner.tap('Copy invitation');
  await expect.poll(() => owner.clipboard()).toContain(code);
  expect(await owner.axe()).toEqual([]);
  await owner.tap('Close');

  const barber = await openPhone({
    as: await server.signUp('sam@example.com'),
  });
  await barber.tap(/^Join a shop/);
  await barber.fill('Invite code', '000000');
  await barber.tap('Join shop');
  await barber.see('Code not valid');
  expect(await barber.axe()).toEqual([]);
  await barber.fill('Invite code', ` ${code.toLowerCase()} `);
  await barber.tap('Join shop');
  await barber.role('tab', 'Agenda').waitFor();
  await owner.see('4 members');
  await owner.see('Sam');
});

test('a user with no shop deletes the account', async () => {
  const { openPhone, server } = await emptyWorld();
  const user = await server.signUp('gone@example.com');
  const phone = await openPhone({ as: user });
  await phone.tap('Delete my account');
  await phone.tap('Delete for good');
  await phone.see('Welcome back');
  await expect(server.signIn(user.email, user.password)).rejects.toThrow(/401/);
});
