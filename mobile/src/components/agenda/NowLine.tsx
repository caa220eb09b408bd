import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/src/components/host/View';
import { useNow } from '@/src/hooks/useNow';
import { useTheme } from '@/src/hooks/useTheme';
import { lineAt, type Grid } from '@/src/lib/agenda/grid';

export function NowLine({
  grid,
  lanes,
}: {
  grid: Grid;
  lanes: number;
}): ReactElement | null {
  const { colors } = useTheme();
  const now = useNow();
  if (now < grid.window.start || now > grid.window.end) return null;
  return (
    <View
      testID="now-line"
      style={[
        styles.line,
        lineAt(grid, lanes, now, 2),
        { backgroundColor: colors.danger },
      ]}
    />
  );
}

const styles = StyleSheet.create({ line: { position: 'absolute' } });
