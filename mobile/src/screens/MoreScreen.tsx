import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/src/components/common/Card';
import { HeroCard } from '@/src/components/common/HeroCard';
import { ListRow } from '@/src/components/common/ListRow';
import { Screen } from '@/src/components/common/Screen';
import { Section } from '@/src/components/common/Section';
import { ShopLinks } from '@/src/components/settings/ShopLinks';
import { useBook } from '@/src/hooks/useBook';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useBook((book) => book.me);
  const shop = useBook((book) => book.shop.name);
  return (
    <Screen title={t('common.tabs.more')}>
      <HeroCard
        label={t(`team.role.${me.role}`)}
        value={me.displayName}
        detail={shop}
      />
      {me.role === 'owner' && <ShopLinks />}
      <Section title={t('settings.more.work')}>
        <Card flush>
          <ListRow
            icon={CalendarOff}
            title={t('settings.more.timeOff')}
            subtitle={t('settings.more.timeOffHint')}
            onPress={() => router.push('/absences')}
          />
          <ListRow
            icon={Send}
            title={t('settings.more.texts')}
            subtitle={t('settings.more.textsHint')}
            onPress={() => router.push('/texts')}
          />
        </Card>
      </Section>
      <Card flush>
        <ListRow
          icon={Settings}
          title={t('settings.title')}
          subtitle={t('settings.more.settingsHint')}
          onPress={() => router.push('/settings')}
        />
      </Card>
    </Screen>
  );
}
