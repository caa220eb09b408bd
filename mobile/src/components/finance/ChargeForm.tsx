import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/common/Button';
import { Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { SPACE } from '@/src/constants/theme';
import { useChargeForm } from '@/src/hooks/finance/useChargeForm';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { t } from '@/src/i18n';
import type { Sale } from '@/src/lib/charge-form';
import { clientName } from '@/src/lib/lookups';
import { AmountField } from './AmountField';
import { ChargeItems } from './ChargeItems';
import { ChargeNotice } from './ChargeNotice';
import { MethodField } from './MethodField';
import { RatingFields } from './RatingFields';
import { WalkInFields } from './WalkInFields';

interface Props {
  paymentId: string;
  sale: Sale;
}

export function ChargeForm({ paymentId, sale }: Props): ReactElement {
  const { booking } = sale;
  const { control, total, fault, charge } = useChargeForm(paymentId, sale);
  const client = useBook(
    (book) => booking && clientName(book, booking.clientId),
  );
  const format = useFormat();

  return (
    <Screen
      back
      title={t('finance.charge.title')}
      subtitle={client ?? t('finance.walkInSale')}
      footer={
        <Button
          label={
            total === null
              ? t('finance.charge.title')
              : t('finance.charge.submit', { total: format.money(total) })
          }
          onPress={charge}
        />
      }
    >
      {booking && <ChargeNotice booking={booking} />}
      <ChargeItems control={control} fault={fault} />
      <MethodField control={control} />
      {!booking && <WalkInFields control={control} />}
      <Row gap={SPACE.md} style={styles.pair}>
        {(['discount', 'tip'] as const).map((name) => (
          <AmountField
            key={name}
            {...{ control, name, fault }}
            label={t(`finance.${name}`)}
            style={styles.half}
          />
        ))}
      </Row>
      {booking && <RatingFields control={control} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flex: 1 },
});
