import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/src/components/host/View';
import { RADIUS } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

interface Props {
  /** Null leaves the room empty. */
  fullness: number | null;
  selected: boolean;
}

export function LoadBar({ fullness, selected }: Props): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = selected ? colors.onPrimary : colors.ink;
  return (
    <View style={styles.bar}>
      {fullness !== null && (
        <>
          <View style={[styles.track, { backgroundColor }]} />
          <View
            style={{
              backgroundColor,
              width: `${fullness && Math.max(12, fullness * 100)}%`,
            }}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    width: 26,
    height: 3,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
  },
  track: { ...StyleSheet.absoluteFillObject, opacity: 0.2 },
});
