import type { Day } from '@barbershop/rules/records';
import {
  firstDayOf,
  shiftPeriod,
  type Period,
} from '@barbershop/rules/reports';
import { useState } from 'react';
import { useToday } from '@/src/hooks/useNow';

export interface PeriodChoice {
  period: Period;
  /** The first day of the period shown. */
  first: Day;
  isCurrent: boolean;
  choosePeriod: (period: Period) => void;
  step: (count: 1 | -1) => void;
  backToNow: () => void;
}

export function useReportPeriod(): PeriodChoice {
  const today = useToday();
  const [period, choosePeriod] = useState<Period>('day');
  // Null follows today, past midnight too.
  const [day, setDay] = useState<Day | null>(null);
  const first = firstDayOf(period, day ?? today);
  const current = firstDayOf(period, today);
  return {
    period,
    first,
    isCurrent: first === current,
    choosePeriod,
    step(count) {
      const next = shiftPeriod(period, first, count);
      setDay(next === current ? null : next);
    },
    backToNow: () => setDay(null),
  };
}
