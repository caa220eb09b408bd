import type { Day } from '@barbershop/rules/records';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';
import { useBook } from '@/src/hooks/useBook';
import { useToday } from '@/src/hooks/useNow';
import { useCoverage, type Coverage } from '@/src/hooks/useServerRead';
import { planDay, type DayPlan } from '@/src/lib/agenda/plan';
import { reachOf } from '@/src/lib/agenda/window';
import { useAgenda } from '@/src/store/useAgenda';
import { useDaySource } from './useDaySource';

interface AgendaDay {
  today: Day;
  plan: DayPlan;
  coverage: Coverage;
}

/** `planDay` that keeps whatever a change leaves equal, so that only that barber's lane renders. */
function steadyPlanner(): typeof planDay {
  let last: DayPlan | undefined;
  return (source, day) => {
    const next = planDay(source, day);
    return (last = last?.day === day ? replaceEqualDeep(last, next) : next);
  };
}

export function useAgendaDay(): AgendaDay {
  const today = useToday();
  const day = useAgenda((state) => state.day) ?? today;
  const focusId = useAgenda((state) => state.focusId);
  const zone = useBook((book) => book.shop.timeZone);
  const reach = reachOf(day, zone);
  const source = useDaySource(reach, focusId);
  const coverage = useCoverage(reach);
  const [planOf] = useState(steadyPlanner);
  return { today, plan: planOf(source, day), coverage };
}
