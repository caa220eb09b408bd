/** Steps shared by the tests of working without a connection. */
import type { Phone } from './phone';

/** Waits until the service worker can start the app without the server. */
export async function installed({ page }: Phone): Promise<void> {
  await page.evaluate(`navigator.serviceWorker.ready.then(({ active }) =>
    new Promise((done) => {
      const check = () => active.state === 'activated' && done();
      active.addEventListener('statechange', check);
      check();
    }))`);
}

export async function goOffline(phone: Phone): Promise<void> {
  await phone.role('tab', 'Agenda').waitFor();
  await phone.setOffline(true);
  await phone.see(/^Offline – /);
}

export async function goOnline(phone: Phone): Promise<void> {
  await phone.setOffline(false);
  await phone.seeNo(/^Offline – /);
}

/** Waits for the client's block on the Agenda. */
export const seeBlock = (phone: Phone, client: string): Promise<void> =>
  phone.control(new RegExp(`^${client}, \\d`)).waitFor();

/** From the Agenda: a free slot, a known client, Save. */
export async function bookSlot(
  phone: Phone,
  slot: RegExp,
  client: RegExp,
): Promise<void> {
  await phone.tap(slot);
  await phone.tap(client);
  await phone.tap('Save');
}

/** Every key and value in the browser's storage, as one text. */
export const storedText = ({ page }: Phone): Promise<string> =>
  page.evaluate('JSON.stringify(localStorage)');
