import type { ReactNode } from 'react';
import type { ViewProps } from '@/src/components/host/props';
import type { Point } from '@/src/lib/agenda/grid';
import type { Scroller } from '@/src/lib/agenda/scroller';

/** Follows the `SideScroll` that has the same link. */
export interface RulerProps<Link> {
  link: Link;
  children: ReactNode;
}

export interface SideScrollProps<Link> extends RulerProps<Link> {
  scroller: Scroller;
}

/** Moves to its place without laying out or painting the board again. */
export type GliderProps = ViewProps & Point;
