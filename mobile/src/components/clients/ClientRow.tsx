import { formatPhone } from '@barbershop/rules/phone';
import type { Client, Shop } from '@barbershop/rules/records';
import type { ReactElement } from 'react';
import { Avatar } from '@/src/components/common/Avatar';
import { Text } from '@/src/components/common/Text';
import { RecordRow } from '@/src/components/common/RecordRow';
import { t } from '@/src/i18n';
import { formatFor } from '@/src/lib/format';

interface Props {
  client: Client;
  shop: Shop;
  onPick: (id: string) => void;
}

export function ClientRow({ client, shop, onPick }: Props): ReactElement {
  const { id, name, phone, figures } = client;
  const { completed: count, lastVisit } = figures;
  return (
    <RecordRow
      title={name}
      leading={<Avatar name={name} />}
      lines={[
        phone ? formatPhone(phone, shop.country) : t('clients.noPhone'),
        lastVisit
          ? t('clients.lastVisit', {
              date: formatFor(shop).date(lastVisit, 'd MMM yyyy'),
            })
          : t('clients.noVisits'),
      ]}
      onPress={() => onPick(id)}
    >
      <Text variant="subheading" tabular>
        {count}
      </Text>
      <Text variant="small" color="soft">
        {t('clients.visits', { count })}
      </Text>
    </RecordRow>
  );
}
