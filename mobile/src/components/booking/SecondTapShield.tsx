import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShielded } from '@/src/lib/booking/second-tap';

export function SecondTapShield(): ReactElement | null {
  return useShielded() ? (
    <View collapsable={false} style={styles.shield} />
  ) : null;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 120 },
});
