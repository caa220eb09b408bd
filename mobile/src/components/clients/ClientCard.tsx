import { formatPhone } from '@barbershop/rules/phone';
import type { Client } from '@barbershop/rules/records';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/src/components/common/Avatar';
import { Row } from '@/src/components/common/Row';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';
import { useBook } from '@/src/hooks/useBook';
import { t } from '@/src/i18n';

export function ClientCard({
  client: { name, phone },
}: {
  client: Client;
}): ReactElement {
  const country = useBook((book) => book.shop.country);
  return (
    <Row gap={SPACE.lg}>
      <Avatar name={name} size={64} />
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="heading">
          {name}
        </Text>
        <Text variant="item" color="soft" selectable>
          {phone ? formatPhone(phone, country) : t('clients.noPhone')}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
