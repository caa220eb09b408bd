import { expect, test } from 'vitest';
import {
  bookSlot,
  goOffline,
  goOnline,
  storedText,
  seeBlock,
} from '../src/offline';
import { testCuts } from '../src/world';

const MARCO_AT_10 = /^Book Marco at 10:00/;

test('the next user sees nothing of the last one’s, and does not send their changes', async () => {
  const { openPhone, olga, marco, dee, clients, book } = await testCuts();
  await book(
    { barber: marco, client: clients.chris, at: '2027-02-09 12:00' },
    { notes: 'Owes a favour' },
  );
  const phone = await openPhone({ as: marco });
  await seeBlock(phone, 'Chris Okafor');
  await goOffline(phone);
  await bookSlot(phone, MARCO_AT_10, /Ben Carter/);
  await expect.poll(() => phone.shares).toHaveLength(1);
  await phone.tap('More');
  await phone.tap(/^Settings/);
  await phone.tap(/^Sign out/);
  await phone.see('1 change is not on the server yet');
  await phone.tap('Sign out anyway');
  await phone.field('Password').waitFor();
  await expect
    .poll(() => storedText(phone))
    .not.toMatch(/Okafor|favour|reminders/);

  await phone.setOffline(false);
  await phone.signIn(dee);
  await phone.control(/^Book Dee at 10:00/).waitFor();
  expect(await phone.page.content()).not.toMatch(
    /Carter|Okafor|Marco|Reminders due|Offline –/,
  );
  await bookSlot(phone, /^Book Dee at 11:00/, /Álvaro/);
  await expect.poll(() => dee.list('/appointments')).toHaveLength(1);
  expect(await marco.list('/appointments')).toHaveLength(1);

  await expect.poll(() => phone.shares).toHaveLength(2);
  await phone.goto('/settings');
  await phone.tap(/^Sign out/);
  await phone.signIn(marco);
  await expect.poll(() => olga.list('/appointments')).toHaveLength(3);
});

test.for([false, true])(
  'a removed barber is shown the payment that never arrived, and then the shop is wiped (reloaded: %s)',
  async (reloaded) => {
    const { openPhone, olga, marco, clients, book } = await testCuts();
    await book({ barber: marco, client: clients.ben, at: '2027-02-09 09:00' });
    const phone = await openPhone({ as: marco });
    await seeBlock(phone, 'Ben Carter');
    await goOffline(phone);
    await phone.tap(/^Ben Carter, 09:00/);
    await phone.tap(/^Complete & charge/);
    await phone.tap(/^(Save|Charge|Take)/);
    await phone.see('Book again');
    await olga.delete(`/members/${marco.member.id}`);

    await phone.setOffline(false);
    await phone.see('You are no longer in this shop');
    if (reloaded) await phone.page.reload();
    await phone.see('Charge Ben Carter $15.00');
    expect(await phone.axe()).toEqual([]);
    await phone.tap('Copy the list');
    await expect
      .poll(() => phone.clipboard())
      .toMatch(/Ben Carter \$15\.00 .* Fade \$15\.00 · Cash/);

    await phone.tap('Continue');
    await phone.tap('Erase and continue');
    await phone.field('Shop name').waitFor();
    expect(await storedText(phone)).not.toMatch(/Carter|Fade|outbox|cache/);
  },
);

test('a removed barber with nothing unsent goes straight to Create shop', async () => {
  const { openPhone, olga, dee } = await testCuts();
  const phone = await openPhone({ as: dee });
  await phone.control(/^Book Dee at 10:00/).waitFor();
  await olga.delete(`/members/${dee.member.id}`);
  await phone.field('Shop name').waitFor();
  expect(await storedText(phone)).not.toMatch(/Carter|cache/);
});

const FILL_STORAGE = `
  for (let size = 1 << 20, n = 0; size >= 1; ) {
    try { localStorage.setItem('filler' + n++, 'x'.repeat(size)); } catch { size >>= 1; }
  }`;

test('with storage full the cache gives way to the outbox', async () => {
  const { openPhone, marco } = await testCuts();
  const phone = await openPhone({ as: marco });
  await phone.control(MARCO_AT_10).waitFor();
  await goOffline(phone);
  await phone.page.evaluate(FILL_STORAGE);
  await bookSlot(phone, MARCO_AT_10, /Ben Carter/);
  await phone.see('Offline – 1 change pending');
  await goOnline(phone);
  await expect.poll(() => marco.list('/appointments')).toHaveLength(1);
});

test('when not even the outbox can be written, Save says so and keeps the form', async () => {
  const { openPhone, marco } = await testCuts();
  const phone = await openPhone({ as: marco });
  await phone.tap(MARCO_AT_10);
  await phone.tap(/Ben Carter/);
  await phone.fill('Notes', 'Keep me');
  await phone.page.evaluate(`
    window.setItem = Storage.prototype.setItem;
    Storage.prototype.setItem = () => { throw new DOMException('', 'QuotaExceededError'); }; 0`);
  await phone.tap('Save');
  await phone.see('this device has no storage left');
  expect(await phone.field('Notes').inputValue()).toBe('Keep me');
  expect(phone.shares).toEqual([]);
  expect(await marco.list('/appointments')).toEqual([]);

  await phone.page.evaluate('Storage.prototype.setItem = window.setItem; 0');
  await phone.tap('Save');
  await expect
    .poll(() => marco.list('/appointments'))
    .toMatchObject([{ notes: 'Keep me' }]);
});

test('storage from a newer release is left alone, unless the user erases it', async () => {
  const { openPhone, marco } = await testCuts();
  const phone = await openPhone({ as: marco });
  await phone.control(MARCO_AT_10).waitFor();
  await phone.page.evaluate(`localStorage.setItem('barbershop/format', '99')`);
  await phone.page.reload();
  await phone.see('Your saved data could not be read');
  expect(await storedText(phone)).toContain('Ben Carter');
  expect(await phone.axe()).toEqual([]);

  await phone.tap('Start afresh');
  await phone.tap('Erase');
  await phone.signIn(marco);
  await phone.control(MARCO_AT_10).waitFor();
});
