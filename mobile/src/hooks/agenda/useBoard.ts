import type { Day } from '@barbershop/rules/records';
import type { Span } from '@barbershop/rules/time';
import { useRef, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';
import type { Surface } from '@/src/lib/agenda/dragger';
import {
  DOCK_ROOM,
  laneOffset,
  offsetOf,
  stretchFrom,
  timeAt,
} from '@/src/lib/agenda/grid';
import { leadInto } from '@/src/lib/agenda/plan';
import { Scroller } from '@/src/lib/agenda/scroller';
import { now } from '@/src/services/device';
import { useAgenda, type Aim } from '@/src/store/useAgenda';

interface Board {
  scroller: Scroller;
  /** The stretch that the day opens at. */
  sight: Span;
}

function sightOf({ plan, grid, view }: Surface, aim: Aim, today: Day): Span {
  const at = aim.at ?? (plan.day === today ? now() : plan.begins);
  return stretchFrom(grid, view, leadInto(plan, at));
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

/** Scrolls a day to now, to its first booking, or to where it was asked to. */
export function useBoard(surface: Surface, today: Day): Board {
  const { plan, grid, view } = surface;
  const [scroller] = useState(() => new Scroller());
  const aim = useAgenda((state) => state.aim);
  const sight = sightOf(surface, aim, today);
  const [opened, setOpened] = useState({ day: plan.day, sight });
  if (opened.day !== plan.day) setOpened({ day: plan.day, sight });

  useLayoutEffect(() => {
    scroller.limit({
      x: grid.content.width - view.width,
      y: grid.content.height - view.height,
    });
  }, [scroller, grid, view]);

  const aimed = useRef<{ day: Day; aim: Aim }>(null);
  useLayoutEffect(() => {
    // A booking that arrives or changes must not move the board.
    const sameDay = aimed.current?.day === plan.day;
    if (sameDay && aimed.current?.aim === aim) return;
    aimed.current = { day: plan.day, aim };
    const lane = plan.lanes.findIndex(
      ({ member }) => member.id === aim.memberId,
    );
    const top = laneOffset(grid, lane);
    const below = laneOffset(grid, lane + 1) + DOCK_ROOM - view.height;
    if (grid.rows && lane >= 0) {
      scroller.to({ y: Math.min(top, Math.max(below, scroller.at.y)) });
    }
    if (sameDay && aim.at && isInSight(surface, scroller, aim.at)) return;
    const offset = offsetOf(grid, sight.start);
    const go = (): void =>
      scroller.to(grid.rows ? { x: offset } : { y: offset });
    go();
    // A phone sizes the new content after this effect, and stops a scroll at the old end.
    if (Platform.OS !== 'web') requestAnimationFrame(go);
  });

  return { scroller, sight: opened.sight };
}
