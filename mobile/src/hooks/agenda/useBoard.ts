import type { Day } from '@barbershop/rules/records';
import type { Span } from '@barbershop/rules/time';
import { useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import type { Surface } from '@/src/lib/agenda/dragger';
import {
  DOCK_ROOM,
  laneOffset,
  offsetOf,
  stretchAt,
  stretchFrom,
  timeAt,
} from '@/src/lib/agenda/grid';
import { leadInto } from '@/src/lib/agenda/plan';
import { Scroller } from '@/src/lib/agenda/scroller';
import { now } from '@/src/services/device';
import { useAgenda, type Aim } from '@/src/store/useAgenda';

interface Board {
  scroller: Scroller;
  /** The stretch that was last brought into view. */
  sight: Span;
}

function isInSight(
  { grid, view }: Surface,
  scroller: Scroller,
  at: number,
): boolean {
  const [from, length] = grid.rows
    ? [scroller.at.x, view.width]
    : [scroller.at.y, view.height - DOCK_ROOM];
  return (
    at >= timeAt(grid, from) &&
    at <= timeAt(grid, from + length - grid.hourSize / 2)
  );
}

/** A day or a request to scroll, and the stretch that it brings into view. */
interface Opening {
  day: Day;
  aim: Aim;
  sight: Span;
  /** What was asked for is in view already. */
  stays: boolean;
}

function openingOf(
  surface: Surface,
  aim: Aim,
  today: Day,
  scroller?: Scroller,
): Opening {
  const { plan, grid, view } = surface;
  const stays = !!scroller && !!aim.at && isInSight(surface, scroller, aim.at);
  const at = aim.at ?? (plan.day === today ? now() : plan.begins);
  const sight = stays
    ? stretchAt(grid, view, grid.rows ? scroller.at.x : scroller.at.y)
    : stretchFrom(grid, view, leadInto(plan, at));
  return { day: plan.day, aim, sight, stays };
}

/** Scrolls a day to now, to its first booking, or to where it was asked to. */
export function useBoard(surface: Surface, today: Day): Board {
  const { plan, grid, view } = surface;
  const [scroller] = useState(() => new Scroller());
  const aim = useAgenda((state) => state.aim);
  // A booking that arrives or changes must not move the board.
  const [last, setLast] = useState(() => openingOf(surface, aim, today));
  const sameDay = last.day === plan.day;
  const opening =
    sameDay && last.aim === aim
      ? last
      : openingOf(surface, aim, today, sameDay ? scroller : undefined);
  if (opening !== last) setLast(opening);

  useLayoutEffect(() => {
    scroller.limit({
      x: grid.content.width - view.width,
      y: grid.content.height - view.height,
    });
  }, [scroller, grid, view]);

  const opened = useRef<Opening>(null);
  useLayoutEffect(() => {
    if (opened.current === opening) return;
    opened.current = opening;
    const lane = plan.lanes.findIndex(
      ({ member }) => member.id === aim.memberId,
    );
    const top = laneOffset(grid, lane);
    const below = laneOffset(grid, lane + 1) + DOCK_ROOM - view.height;
    if (grid.rows && lane >= 0) {
      scroller.to({ y: Math.min(top, Math.max(below, scroller.at.y)) });
    }
    if (opening.stays) return;
    const offset = offsetOf(grid, opening.sight.start);
    const go = (): void =>
      scroller.to(grid.rows ? { x: offset } : { y: offset });
    go();
    // A phone sizes the new content after this effect, and stops a scroll at the old end.
    if (Platform.OS !== 'web') requestAnimationFrame(go);
  });

  return { scroller, sight: opening.sight };
}
