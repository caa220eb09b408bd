import { formatDay } from '@barbershop/rules/dates';
import type { Day } from '@barbershop/rules/records';
import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Coffee from 'lucide-react-native/icons/coffee';
import List from 'lucide-react-native/icons/list';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { Card } from '@/src/components/common/Card';
import { ListRow } from '@/src/components/common/ListRow';
import { Sheet } from '@/src/components/common/Sheet';
import { t } from '@/src/i18n';
import { choose } from '@/src/lib/dialog';
import { countOf, type DayPlan } from '@/src/lib/agenda/plan';
import { callInSick } from '@/src/services/absences';
import { addTimeOff, openWeek } from '@/src/services/agenda';
import { closeSheet, openSheet } from '@/src/store/useAgenda';
import { Legend } from './Legend';

const andClose = (action: () => void) => (): void => {
  closeSheet();
  action();
};

export function OptionsSheet({
  plan,
  today,
}: {
  plan: DayPlan;
  today: Day;
}): ReactElement {
  const { day, lanes } = plan;
  const barbers = lanes
    .filter((lane) => lane.takesBookings)
    .map((lane) => lane.member);
  const memberId = barbers.length === 1 ? barbers[0]?.id : undefined;

  async function askWhoIsSick(): Promise<void> {
    const id = await choose({
      title: t('agenda.options.whoIsSick'),
      message: t('agenda.options.sickEffect', { date: formatDay(day) }),
      choices: barbers.map(({ id: value, displayName: label }) => ({
        value,
        label,
        kind: 'secondary',
      })),
    });
    if (!id) return;
    closeSheet();
    await callInSick(id, day);
  }

  return (
    <Sheet
      title={t('agenda.options.title')}
      subtitle={formatDay(day, 'EEEE d MMMM')}
      onClose={closeSheet}
    >
      <Card flush>
        <ListRow
          icon={CalendarRange}
          title={t('agenda.week.title')}
          onPress={andClose(() => openWeek(day, memberId))}
        />
        {countOf(plan) > 0 && (
          <ListRow
            icon={List}
            title={t('agenda.options.list')}
            onPress={() => openSheet('list')}
          />
        )}
        <ListRow
          icon={Coffee}
          title={t('agenda.options.addTimeOff')}
          onPress={andClose(() => addTimeOff({ day, memberId }))}
        />
        {day >= today && barbers.length > 0 && (
          <ListRow
            icon={Thermometer}
            title={t('agenda.options.sick')}
            onPress={askWhoIsSick}
          />
        )}
        <ListRow
          icon={CalendarOff}
          title={t('agenda.options.allTimeOff')}
          onPress={andClose(() => router.navigate('/absences'))}
        />
      </Card>
      <Legend />
    </Sheet>
  );
}
