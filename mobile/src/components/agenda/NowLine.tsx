import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/src/constants/theme';
import { useNow } from '@/src/hooks/useNow';
import { useTheme } from '@/src/hooks/useTheme';
import { laneOffset, offsetOf, type Grid } from '@/src/lib/agenda/grid';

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
  const offset = offsetOf(grid, now) - 1;
  return (
    <View
      testID="now-line"
      style={[
        styles.line,
        grid.rows
          ? { left: offset, top: 0, width: 2, height: laneOffset(grid, lanes) }
          : {
              top: offset,
              left: grid.gutter - SPACE.xs,
              width: grid.laneSize + SPACE.xs,
              height: 2,
            },
        { backgroundColor: colors.danger },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', pointerEvents: 'none' },
});
