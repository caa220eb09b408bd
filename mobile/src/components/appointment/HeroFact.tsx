import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';

interface Props {
  label: string;
  value: string;
}

export function HeroFact({ label, value }: Props): ReactElement {
  return (
    <View style={styles.fact}>
      <Text variant="label" color="onHeroSoft">
        {label}
      </Text>
      <Text variant="item" color="onHero">
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
