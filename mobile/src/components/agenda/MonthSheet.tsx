import type { Day } from '@barbershop/rules/records';
import type { ReactElement } from 'react';
import { MonthCalendar } from '@/src/components/common/MonthCalendar';
import { Sheet } from '@/src/components/common/Sheet';
import { t } from '@/src/i18n';
import { closeSheet, pickDay } from '@/src/store/useAgenda';
import { DayLoads } from './DayLoads';
import { MonthMark } from './MonthMark';

export function MonthSheet({
  day,
  today,
}: {
  day: Day;
  today: Day;
}): ReactElement {
  return (
    <Sheet title={t('agenda.chooseDate')} onClose={closeSheet}>
      <DayLoads>
        <MonthCalendar
          value={day}
          today={today}
          renderMark={(date) => (
            <MonthMark day={date} selected={date === day} />
          )}
          onChange={(date) => {
            closeSheet();
            pickDay(date);
          }}
        />
      </DayLoads>
    </Sheet>
  );
}
