import type { Day } from '@barbershop/rules/records';
import type { Span } from '@barbershop/rules/time';
import type { Grid, Size } from '@/src/lib/agenda/grid';
import type { DayPlan } from '@/src/lib/agenda/plan';

export interface BoardProps {
  plan: DayPlan;
  today: Day;
  size: Size;
  zoom: number;
}

export interface Page {
  plan: DayPlan;
  grid: Grid;
  /** The stretch that was last brought into view. */
  sight: Span;
}
