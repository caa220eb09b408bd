import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MessageSquare from 'lucide-react-native/icons/message-square';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useDeferredValue } from 'react';
import type { Tone } from '@/src/constants/theme';
import { useRemindersDue } from '@/src/hooks/reminders/useRemindersDue';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { useNow } from '@/src/hooks/useNow';
import { t } from '@/src/i18n';
import { conflictsIn } from '@/src/lib/conflicts';
import { clientName } from '@/src/lib/lookups';
import { textsToSend } from '@/src/lib/owed-texts';
import { remindable } from '@/src/lib/reminders';
import { openNotificationSettings } from '@/src/services/push/settings';
import { useBrowser } from '@/src/store/useBrowser';
import { useDevice } from '@/src/store/useDevice';
import { useReminders } from '@/src/store/useReminders';

export interface AgendaBanner {
  label: string;
  tone: Tone;
  icon: LucideIcon;
  count?: number;
  /** Shown where there is room. */
  detail?: string;
  onPress: () => void;
  aside?: { icon: LucideIcon; label: string; onPress: () => void };
}

const NAMED = 3;

const opens = (href: Href) => (): void => router.navigate(href);

/** What needs the barber's attention, most pressing first. */
export function useAgendaBanners(): AgendaBanner[] {
  const shop = useBook((book) => book.shop);
  // Each banner reads every booking, so they follow a change in the background.
  const appointments = useDeferredValue(useBook((book) => book.appointments));
  const clients = useBook((book) => book.clients);
  const members = useBook((book) => book.members);
  const myId = useBook((book) => book.me.id);
  const refused = useDevice((state) => state.notSaved.length);
  const permission = useReminders((state) => state.permission);
  const declined = useReminders((state) => state.declined);
  const update = useBrowser((state) => state.update);
  const format = useFormat();
  const now = useNow();
  const due = useRemindersDue(appointments);

  const book = { shop, appointments, clients, members };
  const conflicts = conflictsIn(appointments);
  const texts = textsToSend(book, now).map(({ first }) => first);
  const listing = (bookings: typeof due) => ({
    count: bookings.length,
    detail: bookings
      .slice(0, NAMED)
      .map(
        (row) => `${clientName(book, row.clientId)} ${format.time(row.start)}`,
      )
      .join(', '),
  });

  const banners: AgendaBanner[] = [];
  if (conflicts.length)
    banners.push({
      ...listing(conflicts),
      label: t('offline.conflicts.title', { count: conflicts.length }),
      tone: 'bad',
      icon: TriangleAlert,
      onPress: opens('/conflicts'),
    });
  if (refused)
    banners.push({
      count: refused,
      label: t('offline.notSaved.title'),
      tone: 'bad',
      icon: CircleAlert,
      onPress: opens('/not-saved'),
    });
  if (update)
    banners.push({
      label: t('offline.banners.update'),
      detail: t('offline.banners.updateHint'),
      tone: 'good',
      icon: RefreshCw,
      onPress: update,
    });
  if (texts.length)
    banners.push({
      ...listing(texts),
      label: t('offline.banners.texts'),
      tone: 'info',
      icon: MessageSquare,
      onPress: opens('/texts'),
    });

  const reminders = { icon: Bell, onPress: opens('/reminders') };
  const settings = {
    icon: Settings,
    label: t('reminders.openSettings'),
    onPress: () => void openNotificationSettings(),
  };
  if (due.length)
    banners.push({
      ...reminders,
      ...listing(due),
      label: t('reminders.title'),
      tone: 'done',
      aside: permission === 'denied' ? settings : undefined,
    });
  // The moment to ask is when there is a first booking to be reminded of.
  else if (
    permission === 'unasked' &&
    !declined &&
    remindable(book, now).some(({ memberId }) => memberId === myId)
  )
    banners.push({ ...reminders, label: t('reminders.invite'), tone: 'done' });
  return banners;
}
