import type { Appointment } from '@barbershop/rules/records';
import { useState } from 'react';
import { useFocusedBook } from '@/src/hooks/useFocusedBook';
import { useNow } from '@/src/hooks/useNow';
import { t } from '@/src/i18n';
import { affectedBookings, type AffectedFilter } from '@/src/lib/affected';
import { confirm } from '@/src/lib/dialog';
import { byStart } from '@/src/lib/lookups';
import { textsToSend } from '@/src/lib/owed-texts';
import { cancellation, saveOrExplain } from '@/src/services/appointments';

export interface AffectedItem {
  /** As it was when it joined the list. */
  was: Appointment;
  booking: Appointment;
  state: 'open' | 'kept' | 'settled';
}

export interface Affected {
  items: AffectedItem[];
  /** Those that nothing has been chosen for. */
  open: Appointment[];
  /** How many texts the choices have left to send. */
  texts: number;
  toggleKept: (id: string) => void;
  cancelAll: () => void;
}

async function cancelAll(bookings: Appointment[]): Promise<void> {
  const agreed = await confirm({
    title: t('absences.affected.cancelAllTitle', { count: bookings.length }),
    message: t('absences.affected.cancelAllMessage'),
    confirmLabel: t('absences.affected.cancelAll', { count: bookings.length }),
    cancelLabel: t('absences.affected.keepThem'),
    danger: true,
  });
  if (agreed) await saveOrExplain(bookings.map((row) => cancellation(row)));
}

/** A settled booking keeps its place, so that the list never moves under a thumb. */
export function useAffected(filter: AffectedFilter): Affected {
  const book = useFocusedBook();
  const now = useNow();
  const stranded = affectedBookings(book, now, filter);
  const [listed, setListed] = useState(stranded);
  const [kept, setKept] = useState<string[]>([]);

  const listedIds = new Set(listed.map(({ id }) => id));
  const arrivals = stranded.filter(({ id }) => !listedIds.has(id));
  if (arrivals.length) setListed([...listed, ...arrivals].sort(byStart));

  const strandedIds = new Set(stranded.map(({ id }) => id));
  const items = listed.flatMap((was): AffectedItem[] => {
    const booking = book.appointments.get(was.id);
    if (!booking) return [];
    if (!strandedIds.has(was.id)) return [{ was, booking, state: 'settled' }];
    return [{ was, booking, state: kept.includes(was.id) ? 'kept' : 'open' }];
  });
  const open = stranded.filter(({ id }) => !kept.includes(id));
  return {
    items,
    open,
    texts: textsToSend(book, now).filter(({ appointmentIds }) =>
      appointmentIds.some((id) => listedIds.has(id) && !strandedIds.has(id)),
    ).length,
    toggleKept: (id) =>
      setKept((ids) =>
        ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
      ),
    cancelAll: () => void cancelAll(open),
  };
}
