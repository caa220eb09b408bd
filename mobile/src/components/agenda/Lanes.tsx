import type { Span } from '@barbershop/rules/time';
import type { ReactElement } from 'react';
import { useBook } from '@/src/hooks/useBook';
import type { Grid } from '@/src/lib/agenda/grid';
import type { Lane } from '@/src/lib/agenda/plan';
import { hoursIn } from '@/src/lib/agenda/window';
import { HourLines } from './HourLines';
import { LaneGround } from './LaneGround';
import { LaneItems } from './LaneItems';
import { MoveLayer } from './MoveLayer';
import { NowLine } from './NowLine';

interface Props {
  lanes: Lane[];
  grid: Grid;
  only: Span | null;
}

/** The scrolling content of either board, from the back to the front. */
export function Lanes({ lanes, grid, only }: Props): ReactElement {
  const zone = useBook((book) => book.shop.timeZone);
  return (
    <>
      {lanes.map((lane, index) => (
        <LaneGround key={lane.member.id} {...{ lane, index, grid }} />
      ))}
      <HourLines
        grid={grid}
        lanes={lanes.length}
        hours={hoursIn(grid.window, zone)}
      />
      <NowLine grid={grid} lanes={lanes.length} />
      {lanes.map((lane, index) => (
        <LaneItems key={lane.member.id} {...{ lane, index, grid, only }} />
      ))}

      <MoveLayer grid={grid} lanes={lanes} />
    </>
  );
}
