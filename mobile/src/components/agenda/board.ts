import type { Day } from '@barbershop/rules/records';
import type { Size } from '@/src/lib/agenda/grid';
import type { DayPlan } from '@/src/lib/agenda/plan';

export interface BoardProps {
  plan: DayPlan;
  today: Day;
  size: Size;
  zoom: number;
}
