import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';
import { SPACE } from '@/src/constants/theme';

interface Props {
  label: string;
  value: string;
}

/** One number on a tile. Tiles share a wrapping `Row`. */
export function Figure({ label, value }: Props): ReactElement {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}, ${value}`}
      style={styles.tile}
    >
      <Text variant="smallStrong" color="soft">
        {label}
      </Text>
      <Text variant="heading" tabular>
        {value}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignSelf: 'stretch', minWidth: '40%', gap: SPACE.xs },
});
