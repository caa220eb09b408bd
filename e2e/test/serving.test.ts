import { expect, test } from 'vitest';
import { emptyWorld, sampleShop } from '../src/world';

test('the sample shop opens under the content security policy', async () => {
  const { openPhone, owner, shop } = await sampleShop();
  const phone = await openPhone({ as: owner });

  await phone.goto('/more');
  await phone.see(shop.name);
  expect(phone.faults).toEqual([]);
});

test('the app cannot reach another origin, and trying is noticed', async () => {
  const { openPhone } = await emptyWorld();
  const other = await emptyWorld();
  const phone = await openPhone();

  const target = `${other.server.url}/health`;
  await expect(phone.page.evaluate(`fetch('${target}')`)).rejects.toThrow();
  await expect.poll(() => phone.faults.join()).toContain(target);
  phone.faults.length = 0;
});

test('the deletion page needs no sign-in and leads to the app', async () => {
  const { openPhone, server } = await emptyWorld();
  const phone = await openPhone();

  await phone.page.goto(`${server.url}/delete-account`);
  await phone.see('Delete your Barbershop account');
  expect(await phone.axe()).toEqual([]);
  await phone.tap('Open Barbershop');
  await phone.field('E-mail').waitFor();
});
