import type { Service } from '@barbershop/rules/records';
import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import { Section } from '@/src/components/common/Section';
import { ServiceList } from '@/src/components/services/ServiceList';
import { ServiceSheet } from '@/src/components/services/ServiceSheet';
import { OwnerOnly } from '@/src/components/shell/OwnerOnly';
import { useBook, useIsOwner } from '@/src/hooks/useBook';
import { servicesOnOffer } from '@/src/lib/lookups';
import { returnToAgenda } from '@/src/lib/navigation';

export function ServicesScreen(): ReactElement {
  const { t } = useTranslation();
  const { first } = useLocalSearchParams<{ first?: string }>();
  const services = useBook((book) => book.services);
  const [editing, setEditing] = useState<Service | 'new' | null>(null);
  if (!useIsOwner()) return <OwnerOnly title={t('services.title')} />;

  const offered = servicesOnOffer(services);
  const archived = [...services.values()].filter((service) => service.archived);
  const readyToBook = !!first && offered.length > 0;

  return (
    <Screen
      back
      title={t('services.title')}
      footer={
        <>
          <Button
            kind={readyToBook ? 'secondary' : 'primary'}
            icon={Plus}
            label={t('services.add')}
            onPress={() => setEditing('new')}
          />
          {readyToBook && (
            <Button label={t('services.toAgenda')} onPress={returnToAgenda} />
          )}
        </>
      }
    >
      {offered.length > 0 ? (
        <ServiceList services={offered} onPick={setEditing} />
      ) : (
        <EmptyState
          icon={Scissors}
          title={t('services.empty')}
          message={t('services.emptyHint')}
        />
      )}
      {archived.length > 0 && (
        <Section title={t('services.archived')}>
          <ServiceList services={archived} onPick={setEditing} />
        </Section>
      )}
      {editing && (
        <ServiceSheet
          service={editing === 'new' ? null : editing}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
