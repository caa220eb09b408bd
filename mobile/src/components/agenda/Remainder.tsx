import { overlaps, type Span } from '@barbershop/rules/time';
import { Fragment, memo, type ReactElement } from 'react';
import type { FactsOf } from '@/src/hooks/agenda/useBlockFacts';
import type { Page } from './board';
import { LaneBlocks } from './LaneBlocks';
import { LaneButtons } from './LaneButtons';

interface Props extends Page {
  factsOf: FactsOf;
  /** Only the buttons of the blocks in sight, for the board's very first frame. */
  bare: boolean;
}

/** What a day's first frame can do without: blocks out of sight, and the clear buttons. */
export const Remainder = memo(function Remainder({
  plan,
  grid,
  sight,
  factsOf,
  bare,
}: Props): ReactElement[] {
  const inSight = (block: Span): boolean => overlaps(block, sight);
  return plan.lanes.map((lane, index) => (
    <Fragment key={lane.member.id}>
      <LaneBlocks
        blocks={bare ? [] : lane.blocks.filter((block) => !inSight(block))}
        index={index}
        grid={grid}
        factsOf={factsOf}
      />
      <LaneButtons
        lane={
          bare
            ? {
                ...lane,
                blocks: lane.blocks.filter(inSight),
                free: [],
                overtime: [],
              }
            : lane
        }
        index={index}
        grid={grid}
        factsOf={factsOf}
      />
    </Fragment>
  ));
});
