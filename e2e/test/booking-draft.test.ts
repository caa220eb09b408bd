import { expect, test } from 'vitest';
import { SEARCH, stored } from '../src/booking';
import { testCuts } from '../src/world';

async function halfFilled() {
  const world = await testCuts();
  const phone = await world.openPhone({ as: world.olga });
  await phone.tap('Book Marco at 10:00');
  await phone.fill(SEARCH, 'Sam Cole');
  await phone.tap(/^Add “/);
  await phone.tap(/^Beard/);
  await phone.fill('Notes', 'Wedding');
  return { ...world, phone };
}

const storage = (phone) => phone.page.evaluate('JSON.stringify(localStorage)');

test('an unfinished form is back after the app was closed, until it is saved', async () => {
  const { phone, olga } = await halfFilled();
  for (const reopen of [() => phone.page.reload(), () => phone.goto()]) {
    await reopen();
    await phone.see('10:00–10:45 with Marco');
    expect(await phone.field('Name').inputValue()).toBe('Sam Cole');
    expect(await phone.field('Notes').inputValue()).toBe('Wedding');
  }
  await phone.tap('Save');
  await expect.poll(() => stored(olga)).toMatchObject([{ notes: 'Wedding' }]);
  await phone.goto();
  await phone.tap('Book Dee at 10:00');
  expect(await phone.field('Notes').inputValue()).toBe('');
});

test('leaving asks first, and a discarded form is gone', async () => {
  const { phone } = await halfFilled();
  await phone.tap('Back');
  await phone.tap('Keep editing');
  expect(await storage(phone)).toContain('Wedding');
  await phone.tap('Back');
  await phone.tap('Discard');
  await phone.control('Book Marco at 10:00').waitFor();
  await expect.poll(() => storage(phone)).not.toContain('Wedding');
});

test('the next user of the phone never sees it', async () => {
  const { phone, olga, marco } = await halfFilled();
  await phone.page.evaluate("localStorage.removeItem('barbershop/session')");
  await phone.goto();
  await phone.signIn(marco);
  await phone.tap('Book Marco at 10:00');
  expect(await phone.field('Notes').inputValue()).toBe('');
  expect(await storage(phone)).not.toContain('Wedding');
  expect(await stored(olga)).toEqual([]);
});

test('a change from another phone leaves the form as it is', async () => {
  const { phone, book, marco, clients } = await halfFilled();
  await book({ barber: marco, client: clients.ben, at: '2027-02-09 10:30' });
  await phone.see('Marco has Ben Carter at 10:30–11:00');
  await phone.page.keyboard.type(' on Saturday');
  expect(await phone.field('Notes').inputValue()).toBe('Wedding on Saturday');
});
