import { router } from 'expo-router';
import Scissors from 'lucide-react-native/icons/scissors';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/src/components/common/Card';
import { ListRow } from '@/src/components/common/ListRow';
import { Section } from '@/src/components/common/Section';
import { useBook } from '@/src/hooks/useBook';
import { servicesOnOffer, teamOf } from '@/src/lib/lookups';

export function ShopLinks(): ReactElement {
  const { t } = useTranslation();
  const services = useBook((book) => servicesOnOffer(book.services).length);
  const members = useBook((book) => teamOf(book.members).length);
  return (
    <Section title={t('settings.more.shop')}>
      <Card flush>
        <ListRow
          icon={Scissors}
          title={t('services.title')}
          subtitle={t('settings.more.offered', { count: services })}
          onPress={() => router.push('/services')}
        />
        <ListRow
          icon={UsersRound}
          title={t('team.title')}
          subtitle={t('team.count', { count: members })}
          onPress={() => router.push('/team')}
        />
      </Card>
    </Section>
  );
}
