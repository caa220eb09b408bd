import type { Amount } from '@barbershop/rules/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/src/components/common/Row';
import { Text } from '@/src/components/common/Text';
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
        <Row key={index}>
          <Text color="soft" style={styles.name}>
            {name}
          </Text>
          <Text variant="strong" tabular>
            {money(price)}
          </Text>
        </Row>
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
  name: { flex: 1 },
  total: { borderTopWidth: 1, paddingTop: SPACE.sm },
});
