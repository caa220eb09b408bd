import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/src/components/host/View';
import { faded, RADIUS } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

interface Props {
  /** Null leaves the room empty. */
  fullness: number | null;
  selected: boolean;
}

export function LoadBar({ fullness, selected }: Props): ReactElement {
  const { colors } = useTheme();
  const ink = selected ? colors.onPrimary : colors.ink;
  if (fullness === null) return <View style={styles.bar} />;
  const width = `${fullness && Math.max(12, fullness * 100)}%` as const;
  return (
    <View style={[styles.bar, { backgroundColor: faded(ink, 0.2) }]}>
      <View style={[styles.bar, { backgroundColor: ink, width }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: 26, height: 3, borderRadius: RADIUS.pill },
});
