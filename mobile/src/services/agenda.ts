/** Where a tap on the Agenda leads. */
import type { Absence, Day } from '@barbershop/rules/records';
import { router } from 'expo-router';
import { t } from '@/src/i18n';
import { choose, confirm } from '@/src/lib/dialog';
import { formatFor } from '@/src/lib/format';
import { barberName, servicesOnOffer } from '@/src/lib/lookups';
import type { Destination } from '@/src/lib/moves';
import { openAppointment } from '@/src/lib/navigation';
import { toast, toastError } from '@/src/lib/toast';
import { currentBook } from '@/src/services/device';
import { moveAndText } from '@/src/services/move';
import { focusOn } from '@/src/store/useAgenda';
import { setMove, useMove } from '@/src/store/useMove';

let mutedUntil = 0;

/** The board ignores taps for this long, because the press is a drag. */
export function muteTaps(ms: number): void {
  mutedUntil = performance.now() + ms;
}

const muted = (): boolean => performance.now() < mutedUntil;

export const openServices = (): void => router.navigate('/services');

export const openWeek = (day: Day, memberId?: string): void =>
  router.navigate({ pathname: '/week', params: { day, memberId } });

interface Prefill {
  day?: Day;
  start?: number;
  memberId?: string;
}

export const addTimeOff = (params: Prefill): void =>
  router.navigate({ pathname: '/absence', params: { ...params } });

export async function startBooking(
  params: Prefill & { clientId?: string },
): Promise<void> {
  const { services, me } = currentBook();
  if (servicesOnOffer(services).length) {
    router.navigate({ pathname: '/book', params: { ...params } });
  } else if (me.role !== 'owner') toast(t('agenda.services.askOwner'));
  else if (
    await confirm({
      title: t('agenda.services.title'),
      message: t('agenda.services.why'),
      confirmLabel: t('agenda.services.add'),
    })
  ) {
    openServices();
  }
}

/** Books there; or, while a booking is picked up, makes it that booking's new place. */
export function tapFreeTime(to: Destination): void {
  if (muted()) return;
  const { move } = useMove.getState();
  if (move) setMove({ ...move, to });
  else void startBooking(to);
}

export async function holdFreeTime(slot: Destination): Promise<void> {
  const book = currentBook();
  const choice = await choose({
    title: `${barberName(book, slot.memberId)}, ${formatFor(book.shop).time(slot.start)}`,
    choices: [
      { value: 'book', label: t('agenda.book'), kind: 'primary' },
      {
        value: 'off',
        label: t('agenda.options.addTimeOff'),
        kind: 'secondary',
      },
    ],
  });
  if (choice === 'book') await startBooking(slot);
  if (choice === 'off') addTimeOff(slot);
}

export function tapBlock(id: string): void {
  if (muted()) return;
  setMove(null);
  openAppointment(id);
}

export function tapAbsence({ id, memberId }: Absence): void {
  if (muted()) return;
  if (memberId || currentBook().me.role === 'owner') {
    router.navigate({ pathname: '/absence', params: { id } });
  } else toast(t('agenda.closureIsOwners'));
}

export function tapName(memberId: string): void {
  if (!muted()) focusOn(memberId);
}

/** Saves the picked-up booking's move. After a refusal it is picked up again. */
export async function confirmMove(overrideHours: boolean): Promise<void> {
  const { move } = useMove.getState();
  if (!move) return;
  setMove(null);
  try {
    const refusal = await moveAndText(move, move.to, { overrideHours });
    if (refusal) throw refusal;
  } catch (error) {
    toastError(error);
    if (!useMove.getState().move) setMove(move);
  }
}
