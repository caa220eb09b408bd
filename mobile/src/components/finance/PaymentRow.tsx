import type { Payment } from '@barbershop/rules/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/src/components/common/Badge';
import { Text } from '@/src/components/common/Text';
import { useFormat } from '@/src/hooks/useFormat';
import { t } from '@/src/i18n';
import { RecordRow } from '@/src/components/common/RecordRow';

interface Props {
  payment: Payment;
  title: string;
  lines: string[];
}

export function PaymentRow({ payment, title, lines }: Props): ReactElement {
  const format = useFormat();
  const { id, total, method, voided } = payment;
  return (
    <RecordRow
      title={title}
      lines={lines}
      onPress={() => router.push(`/payment/${id}`)}
    >
      <Text
        variant="item"
        color={voided ? 'soft' : 'ink'}
        tabular
        style={voided && styles.struck}
      >
        {format.money(total)}
      </Text>
      <Badge
        tone={voided ? 'bad' : 'neutral'}
        label={t(voided ? 'finance.voided' : `finance.method.${method}`)}
      />
    </RecordRow>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
