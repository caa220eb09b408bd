import type { Service } from '@barbershop/rules/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/src/components/common/Card';
import { ListRow } from '@/src/components/common/ListRow';
import { useFormat } from '@/src/hooks/useFormat';

interface Props {
  services: Service[];
  onPick: (service: Service) => void;
}

export function ServiceList({ services, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card flush>
      {services.map((service) => (
        <ListRow
          key={service.id}
          title={service.name}
          subtitle={t('services.minutes', { count: service.durationMin })}
          value={format.money(service.price)}
          onPress={() => onPick(service)}
        />
      ))}
    </Card>
  );
}
