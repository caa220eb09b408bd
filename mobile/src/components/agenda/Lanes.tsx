import { overlaps } from '@barbershop/rules/time';
import { Fragment, type ReactElement, useDeferredValue } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { View } from '@/src/components/host/View';
import { useBlockFacts } from '@/src/hooks/agenda/useBlockFacts';
import { boxOf } from '@/src/lib/agenda/grid';
import { AwayBlock } from './AwayBlock';
import { Backdrop } from './Backdrop';
import type { Page } from './board';
import { LaneBlocks } from './LaneBlocks';
import { MoveLayer } from './MoveLayer';
import { NowLine } from './NowLine';
import { Remainder } from './Remainder';

/**
 * The scrolling content of either board, from the back to the front. What is
 * brought into view is drawn at once; the old remainder hides until the new
 * one has been rendered in the background.
 */
export function Lanes({ plan, grid, sight }: Page): ReactElement {
  const { lanes } = plan;
  const factsOf = useBlockFacts();
  const page = { plan, grid, sight, factsOf };
  const earlier = useDeferredValue<typeof page | null>(page, null);
  const stale = !!earlier && earlier.sight !== sight;
  const rest = stale ? earlier : page;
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
            blocks={blocks.filter((block) => overlaps(block, sight))}
            index={index}
            grid={grid}
            factsOf={factsOf}
          />
        </Fragment>
      ))}
      <View style={[styles.rest, stale && styles.hidden]}>
        <Remainder {...rest} bare={!earlier} />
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
