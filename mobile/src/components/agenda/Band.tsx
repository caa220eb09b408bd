import type { Span } from '@barbershop/rules/time';
import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { View } from '@/src/components/host/View';
import type { FactsOf } from '@/src/hooks/agenda/useBlockFacts';
import { bandOf, type Grid } from '@/src/lib/agenda/grid';
import type { Lane } from '@/src/lib/agenda/plan';
import { shows, type Sight } from '@/src/lib/agenda/sight';
import { LaneBlocks } from './LaneBlocks';
import { LaneButtons } from './LaneButtons';

interface Props {
  lane: Lane;
  index: number;
  grid: Grid;
  sight: Sight;
  factsOf: FactsOf;
  /** Only the buttons of the blocks in sight, for the board's very first frame. */
  bare: boolean;
}

/** What of a lane a day's first frame can do without: blocks out of sight, and the clear buttons. */
export const Band = memo(function Band({
  lane,
  index,
  grid,
  sight,
  factsOf,
  bare,
}: Props): ReactElement {
  const inSight = (block: Span): boolean => shows(sight, index, block);
  const pressable = bare
    ? { ...lane, blocks: lane.blocks.filter(inSight), free: [], overtime: [] }
    : lane;
  return (
    <View style={[styles.band, bandOf(grid, index)]}>
      <LaneBlocks
        blocks={bare ? [] : lane.blocks.filter((block) => !inSight(block))}
        index={0}
        grid={grid}
        factsOf={factsOf}
      />
      <LaneButtons lane={pressable} grid={grid} factsOf={factsOf} />
    </View>
  );
});

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    pointerEvents: 'box-none',
    // A browser then passes over the other bands when it paints or traces a touch.
    ...Platform.select({ web: { contain: 'strict' } as ViewStyle }),
  },
});
