import type { Absence, Member } from '@barbershop/rules/records';
import { iso } from '@barbershop/rules/time';
import { useFocusedBook } from '@/src/hooks/useFocusedBook';
import { useNow } from '@/src/hooks/useNow';
import { t } from '@/src/i18n';
import { affectedBookings } from '@/src/lib/affected';
import { choose } from '@/src/lib/dialog';
import { bookableBarbers, byStart } from '@/src/lib/lookups';
import { callInSick } from '@/src/services/absences';

interface Absences {
  now: number;
  coming: Absence[];
  past: Absence[];
  /** How many bookings no longer fit the hours or someone's time off. */
  misfits: number;
  reportSick: () => void;
}

async function reportSick(barbers: Member[]): Promise<void> {
  const memberId = await choose({
    title: t('absences.whoIsSick'),
    message: t('absences.sickMessage'),
    choices: barbers.map(({ id, displayName }) => ({
      value: id,
      label: displayName,
    })),
  });
  if (memberId) await callInSick(memberId);
}

export function useAbsences(): Absences {
  const book = useFocusedBook();
  const now = useNow();
  const all = [...book.absences.values()]
    .filter(({ memberId }) => !memberId || book.members.get(memberId)?.active)
    .sort(byStart);
  const at = iso(now);
  return {
    now,
    coming: all.filter(({ end }) => end > at),
    past: all.filter(({ end }) => end <= at).reverse(),
    misfits: affectedBookings(book, now).length,
    reportSick: () => void reportSick(bookableBarbers(book)),
  };
}
