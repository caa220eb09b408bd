// `npm run screenshots`: takes the manual's pictures again, from the sample shop.
import { launchBrowser } from '@barbershop/e2e/browser';
import { Phone } from '@barbershop/e2e/phone';
import { createSampleShop } from '@barbershop/server/demo/sample-shop';
import { SHOP_SIZES } from '@barbershop/server/demo/sizes';
import { wallTime } from '@barbershop/server/testing/test-cuts';
import { TestClock, TestServer } from '@barbershop/server/testing/test-server';

const SETTLE_MS = 800;

async function main(): Promise<void> {
  const server = await TestServer.start({
    clock: new TestClock(wallTime('2027-02-13 11:20'), true),
    webDir: `${process.cwd()}/dist/web`,
  });
  const { signIns } = await createSampleShop(server.context, {
    size: SHOP_SIZES.demo,
  });
  const browser = await launchBrowser();
  const phone = await Phone.open(browser, server.url, {
    context: { deviceScaleFactor: 2 },
  });
  async function shoot(name: string): Promise<void> {
    await phone.page.waitForTimeout(SETTLE_MS);
    await phone.page.screenshot({ path: `docs/images/${name}.png` });
  }

  await phone.goto();
  await phone.signIn(signIns[0]);
  await phone.page.getByTestId('agenda').waitFor();
  await shoot('agenda');
  await phone.tap(phone.control(/^[^,]+, 12:.*, Confirmed$/).first());
  await shoot('appointment');
  await phone.tap('Back');
  await phone.tap('Book');
  await phone.fill('Search or add a client', 'nunez');
  await phone.tap(phone.control(/Núñez/).first());
  await shoot('booking');
  await phone.tap('Back');
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.tap('Show only Marco');
  await shoot('timeline');

  await browser.close();
  await server.close();
}

void main();
