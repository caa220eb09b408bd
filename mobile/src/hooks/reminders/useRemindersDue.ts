import type { Appointment } from '@barbershop/rules/records';
import type { Book } from '@barbershop/sync/book';
import { useBook } from '@/src/hooks/useBook';
import { useNow } from '@/src/hooks/useNow';
import { remindersDue } from '@/src/lib/reminders';
import { useReminders } from '@/src/store/useReminders';

export function useRemindersDue(
  appointments: Book['appointments'],
): Appointment[] {
  const shop = useBook((book) => book.shop);
  const clients = useBook((book) => book.clients);
  const members = useBook((book) => book.members);
  const done = useReminders((state) => state.done);
  const now = useNow();
  return remindersDue({ shop, appointments, clients, members }, now, done);
}
