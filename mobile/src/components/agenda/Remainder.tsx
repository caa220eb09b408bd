import { overlaps } from '@barbershop/rules/time';
import { Fragment, memo, type ReactElement } from 'react';
import type { Page } from './board';
import { LaneBlocks } from './LaneBlocks';
import { LaneButtons } from './LaneButtons';

/** What a day's first frame can do without: blocks out of sight, and the clear buttons. */
export const Remainder = memo(function Remainder({
  plan,
  grid,
  sight,
}: Page): ReactElement[] {
  return plan.lanes.map((lane, index) => (
    <Fragment key={lane.member.id}>
      <LaneBlocks
        blocks={lane.blocks.filter((block) => !overlaps(block, sight))}
        index={index}
        grid={grid}
      />
      <LaneButtons lane={lane} index={index} grid={grid} />
    </Fragment>
  ));
});
