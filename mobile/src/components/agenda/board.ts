import type { Day } from '@barbershop/rules/records';
import type { Grid, Size } from '@/src/lib/agenda/grid';
import type { DayPlan } from '@/src/lib/agenda/plan';
import type { Sight } from '@/src/lib/agenda/sight';

export interface BoardProps {
  plan: DayPlan;
  today: Day;
  size: Size;
  zoom: number;
}

export interface Page {
  plan: DayPlan;
  grid: Grid;
  /** What the day opened on. */
  sight: Sight;
}
