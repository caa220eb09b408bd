import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Row';
import { Text } from './Text';
import { SPACE } from '@/src/constants/theme';

interface Props {
  label: string;
  value: string;
}

/** A label and its value on one line of a card. */
export function Fact({ label, value }: Props): ReactElement {
  return (
    <Row accessible gap={SPACE.lg} style={styles.line}>
      <Text color="soft" style={styles.label}>
        {label}
      </Text>
      <Text variant="strong" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  label: { maxWidth: '60%' },
  value: { flex: 1, textAlign: 'right' },
});
