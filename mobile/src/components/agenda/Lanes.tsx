import { Fragment, type ReactElement, useDeferredValue } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { View } from '@/src/components/host/View';
import { useBlockFacts } from '@/src/hooks/agenda/useBlockFacts';
import { boxOf } from '@/src/lib/agenda/grid';
import { shows } from '@/src/lib/agenda/sight';
import { AwayBlock } from './AwayBlock';
import { Backdrop } from './Backdrop';
import { Band } from './Band';
import type { Page } from './board';
import { LaneBlocks } from './LaneBlocks';
import { MoveLayer } from './MoveLayer';
import { NowLine } from './NowLine';

/**
 * The scrolling content of either board, from the back to the front. What a day
 * opens on is drawn at once; the last day's bands hide until this day's have
 * been rendered in the background.
 */
export function Lanes({ plan, grid, sight }: Page): ReactElement {
  const { lanes } = plan;
  const factsOf = useBlockFacts();
  const page = { plan, grid, sight, factsOf };
  const earlier = useDeferredValue<typeof page | null>(page, null);
  const stale = !!earlier && earlier.sight !== sight;
  const { plan: behind, ...rest } = stale ? earlier : page;
  return (
    <>
      <Backdrop lanes={lanes} grid={grid} />
      <NowLine grid={grid} lanes={lanes.length} />
      {lanes.map(({ member, away, blocks }, index) => (
        <Fragment key={member.id}>
          {away.map((stretch, n) => (
            <AwayBlock
              key={n}
              away={stretch}
              barber={member.displayName}
              box={boxOf(grid, index, stretch)}
              rows={grid.rows}
            />
          ))}
          <LaneBlocks
            blocks={blocks.filter((block) => shows(sight, index, block))}
            index={index}
            grid={grid}
            factsOf={factsOf}
          />
        </Fragment>
      ))}
      <View style={[styles.rest, stale && styles.hidden]}>
        {behind.lanes.map((lane, index) => (
          <Band
            key={lane.member.id}
            {...rest}
            lane={lane}
            index={index}
            bare={!earlier}
          />
        ))}
      </View>
      <MoveLayer grid={grid} lanes={lanes} />
    </>
  );
}

const styles = StyleSheet.create({
  rest: { ...StyleSheet.absoluteFillObject, pointerEvents: 'box-none' },
  hidden: Platform.select<ViewStyle>({
    web: { contentVisibility: 'hidden' } as ViewStyle,
    default: { display: 'none' },
  }),
});
