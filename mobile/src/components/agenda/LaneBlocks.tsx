import type { ReactElement } from 'react';
import { useUnsynced, type FactsOf } from '@/src/hooks/agenda/useBlockFacts';
import { useBook } from '@/src/hooks/useBook';
import { boxOf, type Grid } from '@/src/lib/agenda/grid';
import type { Placed } from '@/src/lib/agenda/plan';
import { serviceNames } from '@/src/lib/lookups';
import { useMove } from '@/src/store/useMove';
import { Block } from './Block';

interface Props {
  blocks: Placed[];
  index: number;
  grid: Grid;
  factsOf: FactsOf;
}

/** Keyed by position, so that another day reuses the views of this one. */
export function LaneBlocks({
  blocks,
  index,
  grid,
  factsOf,
}: Props): ReactElement[] {
  const services = useBook((book) => book.services);
  const unsynced = useUnsynced(blocks);
  const liftedId = useMove((state) => state.move?.id);
  return blocks.map(({ booking, ...span }, n) => (
    <Block
      key={n}
      {...boxOf(grid, index, span)}
      {...factsOf(booking)}
      unsynced={unsynced.includes(booking.id)}
      services={serviceNames({ services }, booking.serviceIds)}
      inRow={grid.rows}
      zoom={grid.zoom}
      lifted={booking.id === liftedId}
    />
  ));
}
