import { overlaps } from '@barbershop/rules/time';
import type { ReactElement } from 'react';
import { useMoveState } from '@/src/hooks/agenda/useMoveState';
import { boxOf, type Grid } from '@/src/lib/agenda/grid';
import type { Lane } from '@/src/lib/agenda/plan';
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
  const lane = lanes.findIndex(({ member }) => member.id === move?.to.memberId);
  if (!move || lane < 0 || !overlaps(move.span, grid.window)) return null;
  return <Ghost key={move.id} move={move} box={boxOf(grid, lane, move.span)} />;
}
