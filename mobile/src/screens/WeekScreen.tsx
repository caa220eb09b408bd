import { formatDay } from '@barbershop/rules/dates';
import { addDays } from '@barbershop/rules/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { BarberChips } from '@/src/components/agenda/BarberChips';
import { Uncovered } from '@/src/components/agenda/Uncovered';
import { WeekGrid } from '@/src/components/agenda/WeekGrid';
import { IconButton } from '@/src/components/common/IconButton';
import { Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { Text } from '@/src/components/common/Text';
import { useWeek } from '@/src/hooks/agenda/useWeek';
import { t } from '@/src/i18n';

export function WeekScreen(): ReactElement {
  const { monday, barber, barbers, coverage, ...week } = useWeek();
  return (
    <Screen
      back
      wide
      scroll={false}
      title={t('agenda.week.title')}
      subtitle={barber.displayName}
      pinned={
        barbers.length > 1 && (
          <BarberChips
            barbers={barbers}
            value={barber.id}
            onChange={week.chooseBarber}
          />
        )
      }
      footer={
        <Row spread>
          <IconButton
            icon={ChevronLeft}
            kind="filled"
            label={t('agenda.week.previous')}
            onPress={() => week.turn(-1)}
          />
          <Text variant="item" aria-live="polite" maxFontSizeMultiplier={1.2}>
            {formatDay(monday, 'd MMM')} –{' '}
            {formatDay(addDays(monday, 6), 'd MMM yyyy')}
          </Text>
          <IconButton
            icon={ChevronRight}
            kind="filled"
            label={t('agenda.week.next')}
            onPress={() => week.turn(1)}
          />
        </Row>
      }
    >
      {coverage === 'ready' ? (
        <WeekGrid plans={week.plans} today={week.today} onOpen={week.open} />
      ) : (
        <Uncovered coverage={coverage} />
      )}
    </Screen>
  );
}
