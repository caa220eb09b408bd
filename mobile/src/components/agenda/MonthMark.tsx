import type { Day } from '@barbershop/rules/records';
import type { ReactElement } from 'react';
import { useDayLoad } from './DayLoads';
import { LoadBar } from './LoadBar';

export function MonthMark({
  day,
  selected,
}: {
  day: Day;
  selected: boolean;
}): ReactElement {
  return (
    <LoadBar fullness={useDayLoad(day)?.fullness ?? null} selected={selected} />
  );
}
