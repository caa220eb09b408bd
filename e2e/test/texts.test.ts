import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { testCuts } from '../src/world';

async function withBooking(client, options) {
  const world = await testCuts();
  const { olga, marco, clients, book } = world;
  const { id } = await book({
    barber: marco,
    client: clients[client],
    at: '2027-02-10 10:00',
  });
  const phone = await world.openPhone({ as: marco, ...options });
  await phone.goto(`/appointment/${id}`);
  await phone.see('Not shared yet');
  const sentAt = async () =>
    (await olga.get(`/appointments/${id}`)).confirmationSentAt;
  return { ...world, id, phone, sentAt };
}

/** The `sms:` links that the page opens, in place of opening them. */
async function smsLinks({ page }) {
  const links = [];
  await page.exposeFunction('open', (link) => links.push(link));
  return links;
}

test('a dismissed sheet marks nothing; "Not sent?" queues a shared text again', async () => {
  const { phone, sentAt } = await withBooking('ben', { share: 'dismissed' });
  await phone.tap('Send');
  await expect.poll(() => phone.shares).toHaveLength(1);
  await phone.page.reload();
  await phone.see('Not shared yet');

  phone.shareMode = 'shared';
  await phone.tap('Send');
  await phone.see('Send again');
  await expect.poll(sentAt).not.toBeNull();
  await phone.tap('Not sent?');
  await phone.see('Not shared yet');
  await expect.poll(sentAt).toBeNull();
});

test('case 16: a texted booking that moves is owed a new text', async () => {
  const { phone, sentAt, olga, id, instant } = await withBooking('ben');
  await phone.tap('Send');
  await expect.poll(sentAt).not.toBeNull();
  const moved = await olga.patch(`/appointments/${id}`, {
    start: instant('2027-02-10 09:30'),
  });
  expect(moved.reminderAt).toBe(instant('2027-02-09 09:30'));
  await phone.see('Not shared yet');
  await phone.tap('Send reminder');
  await phone.goto('/texts');
  await phone.tap('Send to Ben Carter');
  await expect
    .poll(() => phone.shares.slice(1))
    .toEqual([
      expect.stringMatching(/reminder.*09:30/),
      expect.stringMatching(/booked.*09:30/),
    ]);
});

test('a client with no phone gets the share sheet and the clipboard', async () => {
  const { phone } = await withBooking('dan');
  await phone.seeNo('Always use SMS');
  await phone.tap('Send');
  await phone.see('the text was copied');
  await expect.poll(() => phone.shares).toEqual([await phone.clipboard()]);
});

test('with no share sheet the app shows the text with Copy and SMS', async () => {
  const { phone, sentAt } = await withBooking('alvaro', { share: 'missing' });
  const links = await smsLinks(phone);
  await phone.tap('Send');
  const sheet = phone.role('dialog', 'Confirmation text');
  expect(await sheet.innerText()).toContain('Hi Álvaro Núñez');
  expect(await sentAt()).toBeNull();
  expect(await phone.axe()).toEqual([]);

  await phone.tap('Copy');
  await phone.see('Copied');
  const words = await phone.clipboard();
  expect(words).toContain('Wed 10 Feb at 10:00 with Marco');
  await expect.poll(sentAt).not.toBeNull();

  await phone.tap('Send again');
  await phone.tap(sheet.getByRole('button', { name: 'SMS' }));
  await expect
    .poll(() => links)
    .toEqual([`sms:+12125550142?body=${encodeURIComponent(words)}`]);
});

test('"Always use SMS" lasts on this device', async () => {
  const { phone, sentAt } = await withBooking('ben');
  await phone.tap('Always use SMS');
  await phone.control('Share').waitFor();
  await phone.page.reload();
  await phone.control('Share').waitFor();
  const links = await smsLinks(phone);
  await phone.tap('Send');
  await expect
    .poll(() => links)
    .toEqual([expect.stringMatching(/^sms:\+12125550143/)]);
  await expect.poll(sentAt).not.toBeNull();
  expect(phone.shares).toEqual([]);
});

test('Texts to send takes one tap a text, and one text a series', async () => {
  const { openPhone, olga, marco, dee, clients, book } = await testCuts();
  const { alvaro, ben, chris, dan } = clients;
  const seriesId = randomUUID();
  for (const at of ['2027-02-10 17:00', '2027-02-24 17:00'])
    await book({ barber: marco, client: ben, at }, { seriesId });
  const off = await book({
    barber: dee,
    client: chris,
    at: '2027-02-11 10:00',
  });
  await olga.patch(`/appointments/${off.id}`, { status: 'cancelled' });
  for (const at of ['2027-02-12 10:00', '2027-02-13 10:00', '2027-02-15 10:00'])
    await book({ barber: dee, client: alvaro, at });
  await book({ barber: dee, client: chris, at: '2027-02-08 10:00' });
  await book({ barber: dee, client: dan, at: '2027-02-10 10:00' });
  await olga.delete(`/clients/${dan.id}`);

  const his = await openPhone({ as: marco });
  await his.goto('/texts');
  await his.see('1 waiting');

  const phone = await openPhone({ as: olga });
  await phone.tap(/^Texts to send/);
  await phone.see('5 waiting');
  expect(await phone.axe()).toEqual([]);
  phone.taps = 0;
  await phone.tap('Send to Ben Carter');
  await phone.see('4 waiting');
  await phone.tap('Send to Chris Okafor');
  await phone.see('3 waiting');
  expect(phone.taps).toBe(2);
  expect(phone.shares).toEqual([
    expect.stringContaining('Wed 10 Feb, Wed 24 Feb at 17:00'),
    expect.stringContaining('is cancelled'),
  ]);
  await his.see('No texts waiting');

  await phone.tap(/Not sent\?/);
  await phone.see('4 waiting');
  await phone.tap('No text needed');
  await phone.see('3 waiting');
  await phone.tap('No text needed for all');
  await phone.see('No texts waiting');
  await phone.tap('Undo');
  await phone.see('3 waiting');
  await phone.tap(/^Álvaro.*Sat 13 Feb/);
  await phone.see('Saturday 13 Feb');
});

test('the owner edits a template with chips, a preview and a part count', async () => {
  const { openPhone, olga, marco, clients, book } = await testCuts();
  await book({ barber: marco, client: clients.ben, at: '2027-02-10 10:00' });
  const phone = await openPhone({ as: olga });
  await phone.goto('/settings/texts');
  await phone.see('1 SMS part');

  await phone.fill('Confirmation text', 'Hi {nmae}');
  await phone.see('{nmae} is not a placeholder');
  expect(await phone.axe()).toEqual([]);
  await phone.tap('Reminder');
  await phone.tap('Save');
  await phone.see('{nmae} is not a placeholder');

  await phone.fill('Confirmation text', `, you’re in ${'- '.repeat(30)}at`);
  await phone.tap('Insert {time}');
  await phone.field('Confirmation text').press('Control+Home');
  await phone.tap('Insert {client}');
  await phone.see(/^Alex Morgan, you’re in .* at 10:30$/);
  await phone.see('2 SMS parts');
  await phone.tap('Use plain punctuation');
  await phone.see('1 SMS part');
  await phone.tap('Save');
  await phone.see('Templates saved');

  const his = await openPhone({ as: marco });
  await his.goto('/texts');
  await his.see(/^Ben Carter, you're in .* at 10:00$/);
  await his.goto('/settings/texts');
  await his.see('Only the owner can change the wording');
  expect(await his.control('Save').count()).toBe(0);
});
