import type { Appointment } from '@barbershop/rules/records';
import { addDays } from '@barbershop/rules/time';
import { useState } from 'react';
import { useRemindersDue } from '@/src/hooks/reminders/useRemindersDue';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { useToday } from '@/src/hooks/useNow';
import { t } from '@/src/i18n';
import { confirm } from '@/src/lib/dialog';
import { goBack } from '@/src/lib/navigation';
import {
  markReminded,
  useReminders,
  writeLedger,
} from '@/src/store/useReminders';

/** More than a screenful. A busy shop's owner has a hundred due. */
const ROWS = 12;
const MORE_ROWS = 24;

interface ReminderList {
  days: { title: string; bookings: Appointment[] }[];
  /** How many are due after those in `days`. */
  later: number;
  showLater: () => void;
  leadHours: number;
  /** Notifications are off, and the barber has not said "Not now". */
  offerNotifications: boolean;
  decline: () => void;
  skipAll: () => void;
}

async function skip(bookings: Appointment[]): Promise<void> {
  const sure = await confirm({
    title: t('reminders.skipAllTitle', { count: bookings.length }),
    message: t('reminders.skipAllMessage'),
    confirmLabel: t('reminders.skipAllConfirm'),
  });
  if (sure) markReminded(bookings.map(({ id }) => id));
}

export function useReminderList(): ReminderList {
  const due = useRemindersDue(useBook((whole) => whole.appointments));
  const [rows, setRows] = useState(ROWS);
  const shown = due.slice(0, rows);
  const format = useFormat();
  const today = useToday();
  const leadHours = useBook((book) => book.shop.reminderLeadHours);
  const offerNotifications = useReminders(
    ({ permission, declined }) =>
      permission === 'denied' || (permission === 'unasked' && !declined),
  );
  const named = {
    [today]: t('reminders.today'),
    [addDays(today, 1)]: t('reminders.tomorrow'),
  };
  const titleOf = ({ start }: Appointment): string =>
    named[format.dayOf(start)] ?? format.date(start);
  return {
    days: [...new Set(shown.map(titleOf))].map((title) => ({
      title,
      bookings: shown.filter((booking) => titleOf(booking) === title),
    })),
    later: due.length - shown.length,
    showLater: () => setRows(rows + MORE_ROWS),
    leadHours,
    offerNotifications,
    decline() {
      void writeLedger({ declined: true });
      if (!due.length) goBack();
    },
    skipAll: () => void skip(due),
  };
}
