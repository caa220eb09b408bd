import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';
import { boxOf, type Grid } from '@/src/lib/agenda/grid';
import type { Lane } from '@/src/lib/agenda/plan';
import { Captions } from './Captions';
import { groundOf } from './ground';

interface Props {
  lane: Lane;
  index: number;
  grid: Grid;
}

/** Working time is bright, and the rest is shaded and named. */
export function LaneGround({ lane, index, grid }: Props): ReactElement {
  const { open, shut } = groundOf(useTheme());
  return (
    <>
      <View
        style={[
          styles.stretch,
          boxOf(grid, index, grid.window),
          { backgroundColor: open },
        ]}
      />
      {lane.shades.map((span, n) => {
        const box = boxOf(grid, index, span);
        return (
          <View
            key={n}
            style={[styles.stretch, box, { backgroundColor: shut }]}
          >
            <Captions
              text={t(`agenda.shade.${span.kind}`)}
              rows={grid.rows}
              width={box.width}
              height={box.height}
            />
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ stretch: { position: 'absolute' } });
