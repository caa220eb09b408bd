import type { Day } from '@barbershop/rules/records';
import { useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';
import type { Surface } from '@/src/lib/agenda/dragger';
import { DOCK_ROOM, timeAt, type Point } from '@/src/lib/agenda/grid';
import { leadInto } from '@/src/lib/agenda/plan';
import { Scroller } from '@/src/lib/agenda/scroller';
import {
  sightAt,
  towardLane,
  towardTime,
  type Sight,
} from '@/src/lib/agenda/sight';
import { now } from '@/src/services/device';
import { useAgenda, type Aim } from '@/src/store/useAgenda';

interface Board {
  scroller: Scroller;
  /** What the day opened on. */
  sight: Sight;
}

function isInView({ grid, view }: Surface, corner: Point, at: number): boolean {
  const [from, length] = grid.rows
    ? [corner.x, view.width]
    : [corner.y, view.height - DOCK_ROOM];
  return (
    at >= timeAt(grid, from) &&
    at <= timeAt(grid, from + length - grid.hourSize / 2)
  );
}

/** A day or a request to scroll, and where it leads. */
interface Opening {
  day: Day;
  aim: Aim;
  corner: Point;
  sight: Sight;
}

function openingOf(
  surface: Surface,
  aim: Aim,
  today: Day,
  scroller: Scroller,
  last?: Opening,
): Opening {
  const { plan, grid, view } = surface;
  const at = aim.at ?? (plan.day === today ? now() : plan.begins);
  const sameDay = last?.day === plan.day;
  const stays = sameDay && !!aim.at && isInView(surface, scroller.at, at);
  const along = stays
    ? scroller.at
    : towardTime(grid, scroller.at, leadInto(plan, at));
  const lane = plan.lanes.findIndex(({ member }) => member.id === aim.memberId);
  const sight = sightAt(grid, view, towardLane(grid, view, along, lane));
  const { corner } = sight;
  return { day: plan.day, aim, corner, sight: sameDay ? last.sight : sight };
}

/** Scrolls a day to now, to its first booking, or to where it was asked to. */
export function useBoard(surface: Surface, today: Day): Board {
  const { plan, grid, view } = surface;
  const [scroller] = useState(() => new Scroller());
  const aim = useAgenda((state) => state.aim);
  // A booking that arrives or changes must not move the board.
  const [last, setLast] = useState(() =>
    openingOf(surface, aim, today, scroller),
  );
  const opening =
    last.day === plan.day && last.aim === aim
      ? last
      : openingOf(surface, aim, today, scroller, last);
  if (opening !== last) setLast(opening);
  const { corner, sight } = opening;

  useLayoutEffect(() => {
    scroller.limit({
      x: grid.content.width - view.width,
      y: grid.content.height - view.height,
    });
  }, [scroller, grid, view]);

  useLayoutEffect(() => {
    const go = (): void => scroller.to(corner);
    go();
    // A phone sizes the new content after this effect, and stops a scroll at the old end.
    if (Platform.OS !== 'web') requestAnimationFrame(go);
  }, [scroller, corner]);

  return { scroller, sight };
}
