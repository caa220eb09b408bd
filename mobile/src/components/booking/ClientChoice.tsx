import { formatPhone } from '@barbershop/rules/phone';
import type { Client } from '@barbershop/rules/records';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/src/components/common/Avatar';
import { ListRow } from '@/src/components/common/ListRow';
import { useBook } from '@/src/hooks/useBook';
import { t } from '@/src/i18n';
import { formatFor } from '@/src/lib/format';

interface Props {
  client: Client;
  /** A last visit before this needs its year. */
  since: number;
  onChoose: (client: Client) => void;
}

export function ClientChoice({ client, since, onChoose }: Props): ReactElement {
  const shop = useBook((book) => book.shop);
  const { lastVisit } = client.figures;
  const longAgo = Date.parse(lastVisit ?? '') < since;
  const facts = [
    client.phone
      ? formatPhone(client.phone, shop.country)
      : t('booking.client.noPhone'),
    lastVisit &&
      t('booking.client.lastVisit', {
        date: formatFor(shop).date(lastVisit, longAgo ? 'MMM yyyy' : 'd MMM'),
      }),
  ];
  return (
    <ListRow
      title={client.name}
      subtitle={facts.filter(Boolean).join(' · ')}
      leading={<Avatar name={client.name} size={40} />}
      trailing={null}
      onPress={() => onChoose(client)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 6 } });
