import { HOUR } from '@barbershop/rules/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/src/hooks/useTheme';
import { laneOffset, offsetOf, type Grid } from '@/src/lib/agenda/grid';

interface Props {
  grid: Grid;
  lanes: number;
  hours: number[];
}

/** One line across all lanes for each hour, and a fainter one for each half. */
export function HourLines({ grid, lanes, hours }: Props): ReactElement[] {
  const { colors } = useTheme();
  const halves = hours
    .map((at) => at + HOUR / 2)
    .filter((at) => at < grid.window.end);
  return [...hours, ...halves].map((at, n) => (
    <View
      key={n}
      style={[
        styles.line,
        n >= hours.length && styles.half,
        grid.rows
          ? {
              left: offsetOf(grid, at),
              top: 0,
              width: 1,
              height: laneOffset(grid, lanes),
            }
          : {
              top: offsetOf(grid, at),
              left: grid.gutter,
              width: grid.laneSize,
              height: 1,
            },
        { backgroundColor: colors.outline },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  line: { position: 'absolute', opacity: 0.3 },
  half: { opacity: 0.12 },
});
