import type { Weekday } from '@barbershop/rules/records';
import { type ReactElement, useState } from 'react';
import { DayHoursSheet, type HoursProps } from './DayHoursSheet';
import { WeekTable } from './WeekTable';

export function HoursEditor(props: HoursProps): ReactElement {
  const [weekday, setWeekday] = useState<Weekday | null>(null);
  return (
    <>
      <WeekTable {...props} onPick={setWeekday} />
      {weekday && (
        <DayHoursSheet
          {...props}
          weekday={weekday}
          onClose={() => setWeekday(null)}
        />
      )}
    </>
  );
}
