import type { Amount } from '@barbershop/rules/records';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Fact } from '@/src/components/common/Fact';
import { Row } from '@/src/components/common/Row';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';
import { useFormat } from '@/src/hooks/useFormat';
import { useTheme } from '@/src/hooks/useTheme';

interface Props {
  lines: { name: string; price: Amount }[];
  totalLabel: string;
  /** Already in words. */
  total: string;
}

export function BillLines({ lines, totalLabel, total }: Props): ReactElement {
  const { colors } = useTheme();
  const { money } = useFormat();
  return (
    <View style={styles.bill}>
      {lines.map(({ name, price }, index) => (
        <Fact key={index} label={name} value={money(price)} />
      ))}
      <Row spread wrap style={[styles.total, { borderColor: colors.line }]}>
        <Text variant="strong">{totalLabel}</Text>
        <Text variant="heading" tabular>
          {total}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bill: { gap: SPACE.sm },
  total: { borderTopWidth: 1, paddingTop: SPACE.sm },
});
