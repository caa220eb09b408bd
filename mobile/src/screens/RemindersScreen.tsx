import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import { Section } from '@/src/components/common/Section';
import { NotificationSettings } from '@/src/components/reminders/NotificationSettings';
import { ReminderRow } from '@/src/components/reminders/ReminderRow';
import { useReminderList } from '@/src/hooks/reminders/useReminderList';
import { t } from '@/src/i18n';

export function RemindersScreen(): ReactElement {
  const {
    days,
    later,
    showLater,
    leadHours,
    offerNotifications,
    decline,
    skipAll,
  } = useReminderList();
  return (
    <Screen back title={t('reminders.title')}>
      {offerNotifications && <NotificationSettings onDecline={decline} />}
      {days.map(({ title, bookings }) => (
        <Section key={title} title={title}>
          <Card flush>
            {bookings.map((booking) => (
              <ReminderRow key={booking.id} booking={booking} />
            ))}
          </Card>
        </Section>
      ))}
      {later > 0 && (
        <Button
          small
          kind="secondary"
          label={t('reminders.later', { count: later })}
          onPress={showLater}
        />
      )}
      {days.length ? (
        <Button
          small
          kind="ghost"
          label={t('reminders.skipAll')}
          onPress={skipAll}
        />
      ) : (
        <EmptyState
          icon={BellRing}
          title={t('reminders.empty')}
          message={t('reminders.emptyHint', { count: leadHours })}
        />
      )}
    </Screen>
  );
}
