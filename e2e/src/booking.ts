/** Steps that the booking tests share. */
import type { Appointment } from '@barbershop/rules/records';
import type { Person, TestCuts } from '@barbershop/server/testing/test-cuts';
import { VERDICT_WAIT_MS } from '@barbershop/sync/verdicts';
import type { Phone } from './phone';

export const SEARCH = 'Search or add a client';

/** The form as a tap on that slot opens it, for days that the Agenda is not on. */
export async function openSlot(
  phone: Phone,
  shop: Pick<TestCuts, 'instant'>,
  barber: Person,
  at: string,
): Promise<void> {
  const start = Date.parse(shop.instant(at));
  await phone.goto(`/book?memberId=${barber.member.id}&start=${start}`);
  await phone.see('New appointment');
}

/** On a 24-hour clock. */
export async function pickTime(phone: Phone, clock: string): Promise<void> {
  await phone.tap(/^Time, /);
  await phone.tap(clock.slice(0, 2));
  await phone.tap(clock.slice(2));
}

/** What the server holds, in time order. */
export const stored = (owner: Person): Promise<Appointment[]> =>
  owner.list('/appointments');

export const storedStarts = async (owner: Person): Promise<string[]> =>
  (await stored(owner)).map(({ start }) => start);

/**
 * Holds back the news of other phones, as a slow connection does. The wait for
 * a verdict is stretched too, so that a slow machine still hears the refusal.
 */
export async function stopListening(phone: Phone): Promise<void> {
  await phone.page.evaluate(`{
    const real = setTimeout;
    window.setTimeout = (run, ms, ...rest) =>
      real(run, ms === ${VERDICT_WAIT_MS} ? 60000 : ms, ...rest);
  }`);
  let held = (): void => undefined;
  const holding = new Promise<void>((resolve) => (held = resolve));
  await phone.context.route('**/sync', (route) =>
    route.request().postDataJSON().wait ? held() : route.continue(),
  );
  await phone.resume();
  await holding;
}
