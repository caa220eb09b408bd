import type { PaymentItem } from '@barbershop/rules/records';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/src/components/common/Chip';
import { Row } from '@/src/components/common/Row';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { t } from '@/src/i18n';
import { itemFor } from '@/src/lib/charge-form';
import { servicesOnOffer } from '@/src/lib/lookups';

interface Props {
  onPick: (item: PaymentItem) => void;
}

export function ServiceMenu({ onPick }: Props): ReactElement {
  const services = useBook((book) => servicesOnOffer(book.services));
  const format = useFormat();
  const other = t('finance.charge.otherItem');
  return (
    <Row wrap style={styles.menu}>
      {services.map((service) => (
        <Chip
          key={service.id}
          label={service.name}
          detail={format.money(service.price)}
          onPress={() => onPick(itemFor(service))}
          style={styles.tile}
        />
      ))}
      <Chip
        label={other}
        detail={t('finance.charge.anyPrice')}
        onPress={() => onPick({ serviceId: null, name: other, price: '' })}
        style={styles.tile}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  menu: { alignItems: 'stretch' },
  tile: { flexGrow: 1, minHeight: 56 },
});
