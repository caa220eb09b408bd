import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { addServiceWorker } from '../../mobile/scripts/service-worker.mjs';
import { bookSlot, goOffline, installed, seeBlock } from '../src/offline';
import { WEB_DIR, testCuts } from '../src/world';

const MARCO_AT_10 = /^Book Marco at 10:00/;
const OTHER_TAB = 'Barbershop is open in another tab';

test('the app starts on any of its paths with the server gone, and keeps no API reply', async () => {
  const { openPhone, server, marco, clients, book } = await testCuts();
  const { id } = await book({
    barber: marco,
    client: clients.ben,
    at: '2027-02-09 10:00',
  });
  const phone = await openPhone({ as: marco });
  await seeBlock(phone, 'Ben Carter');
  await installed(phone);
  await server.close();

  for (const path of [
    '',
    '/',
    '?from=home',
    '/clients',
    `/appointment/${id}`,
  ]) {
    await phone.goto(path);
    await phone.page
      .getByText('Ben Carter')
      .filter({ visible: true })
      .first()
      .waitFor();
  }
  const cached = await phone.page.evaluate<string[]>(`(async () => {
    const all = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return all.flat().map(({ url }) => new URL(url).pathname);
  })()`);
  expect(cached).toContain('/app/index.html');
  expect(cached.filter((path) => !path.startsWith('/app/'))).toEqual([]);

  await server.restart();
  const reply = await phone.page.goto(`${server.url}/appointments`);
  expect(reply?.status()).toBe(401);
});

test('the browser finds it installable', async () => {
  const { openPhone } = await testCuts();
  const phone = await openPhone();
  await installed(phone);
  const devtools = await phone.context.newCDPSession(phone.page);
  expect(await devtools.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    data: expect.stringContaining('standalone'),
  });
  const { installabilityErrors } = await devtools.send(
    'Page.getInstallabilityErrors',
  );
  // A test's browser profile is a private one.
  expect(
    installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
  ).toEqual([]);
});

test('a second tab asks, takes over with the first one’s changes, and a reload asks nothing', async () => {
  const { openPhone, server, marco } = await testCuts();
  const phone = await openPhone({ as: marco });
  await installed(phone);
  await goOffline(phone);
  await bookSlot(phone, MARCO_AT_10, /Ben Carter/);
  await expect.poll(() => phone.shares).toHaveLength(1);

  const second = await phone.context.newPage();
  await second.goto(`${server.url}/app`);
  await second.getByText(OTHER_TAB).waitFor();
  await phone.page.reload();
  await phone.see('Offline – 1 change pending');

  await second.getByRole('button', { name: 'Use this tab' }).tap();
  await second.getByText('Offline – 1 change pending').waitFor();
  await phone.see(OTHER_TAB);
  expect(await phone.axe()).toEqual([]);

  await second.close();
  await phone.setOffline(false);
  await phone.tap('Use this tab');
  await seeBlock(phone, 'Ben Carter');
  await expect.poll(() => marco.list('/appointments')).toHaveLength(1);
});

/** A copy of the export, and a way to replace it with a release whose script differs. */
function releases() {
  const webDir = mkdtempSync(join(tmpdir(), 'barbershop-web-'));
  onTestFinished(() => rmSync(webDir, { recursive: true }));
  cpSync(WEB_DIR, webDir, {
    recursive: true,
    filter: (path) => !/\.(br|gz)$/.test(path),
  });
  const page = join(webDir, 'index.html');
  const html = readFileSync(page, 'utf8');
  const [, oldScript] = /\/app\/([^"]*index-\w+\.js)/.exec(html);
  const newScript = oldScript.replace(/\w+\.js$/, `${'2'.repeat(32)}.js`);
  async function publish() {
    const code = readFileSync(join(webDir, oldScript), 'utf8');
    writeFileSync(join(webDir, newScript), `window.release = 2;${code}`);
    writeFileSync(page, html.replace(oldScript, newScript));
    rmSync(join(webDir, oldScript));
    await addServiceWorker(webDir);
  }
  return { webDir, oldScript, publish };
}

test('a new release waits for the barber, and keeps the open form, the old files and the outbox', async () => {
  const { webDir, oldScript, publish } = releases();
  const { openPhone, marco } = await testCuts({ webDir });
  const phone = await openPhone({ as: marco });
  const { page } = phone;
  await installed(phone);
  await phone.tap(MARCO_AT_10);
  await phone.tap(/Ben Carter/);
  await phone.fill('Notes', 'Half typed');

  await publish();
  await phone.resume();
  await expect
    .poll(() =>
      page.evaluate(
        'navigator.serviceWorker.ready.then(({ waiting }) => !!waiting)',
      ),
    )
    .toBe(true);
  expect(await phone.field('Notes').inputValue()).toBe('Half typed');
  expect(
    await page.evaluate(`fetch('/app/${oldScript}').then(({ ok }) => ok)`),
  ).toBe(true);

  await phone.setOffline(true);
  await phone.tap('Save');
  await expect.poll(() => phone.shares).toHaveLength(1);
  expect(await page.evaluate('window.release')).toBeUndefined();
  await phone.tap(/^Update ready/);
  await expect
    .poll(() => page.evaluate('window.release').catch(() => null))
    .toBe(2);
  await phone.see('Offline – 1 change pending');
  await phone.seeNo('Update ready');

  await phone.setOffline(false);
  await expect
    .poll(() => marco.list('/appointments'))
    .toMatchObject([{ notes: 'Half typed' }]);
});
