import { formatDay } from '@barbershop/rules/dates';
import type { Day } from '@barbershop/rules/records';
import type { ReactElement } from 'react';
import { t } from '@/src/i18n';
import type { DayPlan } from '@/src/lib/agenda/plan';
import { byStart } from '@/src/lib/lookups';
import { useAgenda } from '@/src/store/useAgenda';
import { BookingList } from './BookingList';
import { MonthSheet } from './MonthSheet';
import { OptionsSheet } from './OptionsSheet';

export function AgendaSheets({
  plan,
  today,
}: {
  plan: DayPlan;
  today: Day;
}): ReactElement | null {
  const sheet = useAgenda((state) => state.sheet);
  if (!sheet) return null;
  if (sheet === 'month') return <MonthSheet day={plan.day} today={today} />;
  if (sheet === 'options') return <OptionsSheet plan={plan} today={today} />;
  const drawn =
    sheet === 'list'
      ? plan.lanes.flatMap((lane) => lane.blocks.map(({ booking }) => booking))
      : [];
  return (
    <BookingList
      title={t(
        sheet === 'list' ? 'agenda.options.list' : 'agenda.list.cancelled',
      )}
      subtitle={formatDay(plan.day, 'EEEE d MMMM')}
      bookings={[...drawn, ...plan.cancelled].sort(byStart)}
    />
  );
}
