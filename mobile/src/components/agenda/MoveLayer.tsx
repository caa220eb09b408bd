import { overlaps } from '@barbershop/rules/time';
import type { ReactElement } from 'react';
import { useMoveState } from '@/src/hooks/agenda/useMoveState';
import { boxOf, type Grid } from '@/src/lib/agenda/grid';
import { movedSpan } from '@/src/lib/agenda/move';
import type { Lane } from '@/src/lib/agenda/plan';
import { useMove } from '@/src/store/useMove';
import { Ghost } from './Ghost';

/** With the bar below, all that a step of a drag renders. */
export function MoveLayer({
  grid,
  lanes,
}: {
  grid: Grid;
  lanes: Lane[];
}): ReactElement | null {
  const move = useMoveState();
  // The place keeps up with the finger; the words may trail it.
  const to = useMove((state) => state.move?.to);
  const lane = lanes.findIndex(({ member }) => member.id === to?.memberId);
  if (!move || !to || lane < 0) return null;
  const span = movedSpan(move.booking, to);
  if (!overlaps(span, grid.window)) return null;
  return <Ghost key={move.id} move={move} box={boxOf(grid, lane, span)} />;
}
