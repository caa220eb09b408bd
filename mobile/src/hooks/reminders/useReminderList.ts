import type { Appointment } from '@barbershop/rules/records';
import { addDays } from '@barbershop/rules/time';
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

interface ReminderList {
  days: { title: string; bookings: Appointment[] }[];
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
    days: [...new Set(due.map(titleOf))].map((title) => ({
      title,
      bookings: due.filter((booking) => titleOf(booking) === title),
    })),
    leadHours,
    offerNotifications,
    decline() {
      void writeLedger({ declined: true });
      if (!due.length) goBack();
    },
    skipAll: () => void skip(due),
  };
}
