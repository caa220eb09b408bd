import { router } from 'expo-router';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/src/components/common/Card';
import { ListRow } from '@/src/components/common/ListRow';
import { Screen } from '@/src/components/common/Screen';
import { NotificationSettings } from '@/src/components/reminders/NotificationSettings';
import { AccountSection } from '@/src/components/settings/AccountSection';
import { useBook } from '@/src/hooks/useBook';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useBook((book) => book.me);
  return (
    <Screen back title={t('settings.title')}>
      <Card flush>
        <ListRow
          icon={UserRound}
          title={t('team.profile')}
          subtitle={me.displayName}
          onPress={() => router.push(`/team/${me.id}`)}
        />
        {me.role === 'owner' && (
          <ListRow
            icon={Store}
            title={t('settings.shop')}
            subtitle={t('settings.shopHint')}
            onPress={() => router.push('/settings/shop')}
          />
        )}
        <ListRow
          icon={MessageSquareText}
          title={t('settings.texts')}
          subtitle={t('settings.textsHint')}
          onPress={() => router.push('/settings/texts')}
        />
      </Card>
      <NotificationSettings />
      <AccountSection />
    </Screen>
  );
}
