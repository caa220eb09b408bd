import type { Absence, Day } from '@barbershop/rules/records';
import { MINUTE, dayOf, daySpan, iso } from '@barbershop/rules/time';
import { rowsWithin } from '@barbershop/sync/book';
import { router } from 'expo-router';
import { t } from '@/src/i18n';
import { affectedBookings } from '@/src/lib/affected';
import { haptics } from '@/src/lib/haptics';
import { barberName } from '@/src/lib/lookups';
import { toast, toastError } from '@/src/lib/toast';
import { currentBook, newId, now, save } from '@/src/services/device';

const STEP = 5 * MINUTE;

/** Blocks what is left of the day, then lists the bookings to rehome. */
export async function callInSick(memberId: string, day?: Day): Promise<void> {
  const book = currentBook();
  const zone = book.shop.timeZone;
  const whole = daySpan(day ?? dayOf(now(), zone), zone);
  const underWay = now() > whole.start && now() < whole.end;
  const start = iso(underWay ? Math.floor(now() / STEP) * STEP : whole.start);
  const end = iso(whole.end);
  const already = rowsWithin(book.absences, whole).find(
    (row) => row.memberId === memberId && row.start <= start && row.end >= end,
  );
  const absenceId = already?.id ?? newId();
  if (!already) {
    const create = { memberId, start, end, label: t('absences.reasons.sick') };
    await save([{ table: 'absences', id: absenceId, create }]).catch(
      toastError,
    );
  }
  if (!currentBook().absences.has(absenceId)) return;
  haptics.success();
  if (affectedBookings(currentBook(), now(), { absenceId }).length)
    router.navigate({ pathname: '/affected', params: { absenceId } });
  else toast(t('absences.sickSaved', { name: barberName(book, memberId) }));
}

/** Asks nothing first, since the toast can bring it back. */
export async function deleteAbsence(absence: Absence): Promise<void> {
  const { id, memberId, start, end, label } = absence;
  await save([{ table: 'absences', id, remove: true }]);
  const create = { memberId, start, end, label };
  toast(t('absences.deleted'), {
    action: {
      label: t('absences.undo'),
      onPress: () =>
        void save([{ table: 'absences', id: newId(), create }]).catch(
          toastError,
        ),
    },
  });
}
