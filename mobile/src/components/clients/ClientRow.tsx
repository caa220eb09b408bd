import { formatPhone } from '@barbershop/rules/phone';
import type { Client, Shop } from '@barbershop/rules/records';
import type { ReactElement } from 'react';
import { Avatar } from '@/src/components/common/Avatar';
import { Text } from '@/src/components/common/Text';
import { RecordRow } from '@/src/components/common/RecordRow';
import { t } from '@/src/i18n';
import { formatFor } from '@/src/lib/format';
import { memoizeOn } from '@/src/lib/memoize';

interface Props {
  client: Client;
  shop: Shop;
  onPick: (id: string) => void;
}

// A search shows the same clients again and again, and parsing a number is slow.
const linesIn = memoizeOn((shop: Shop) =>
  memoizeOn(({ phone, figures: { lastVisit } }: Client) => [
    phone ? formatPhone(phone, shop.country) : t('clients.noPhone'),
    lastVisit
      ? t('clients.lastVisit', {
          date: formatFor(shop).date(lastVisit, 'd MMM yyyy'),
        })
      : t('clients.noVisits'),
  ]),
);

export function ClientRow({ client, shop, onPick }: Props): ReactElement {
  const { id, name } = client;
  const count = client.figures.completed;
  return (
    <RecordRow
      title={name}
      leading={<Avatar name={name} />}
      lines={linesIn(shop)(client)}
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
