import { formatDay } from '@barbershop/rules/dates';
import { addDays } from '@barbershop/rules/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Uncovered } from '@/src/components/agenda/Uncovered';
import { WeekGrid } from '@/src/components/agenda/WeekGrid';
import { BarberChips } from '@/src/components/common/BarberChips';
import { IconButton } from '@/src/components/common/IconButton';
import { Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { Text } from '@/src/components/common/Text';
import { SPACE } from '@/src/constants/theme';
import { useWeek } from '@/src/hooks/agenda/useWeek';
import { t } from '@/src/i18n';
import { lengthInWords } from '@/src/lib/agenda/words';

export function WeekScreen(): ReactElement {
  const { monday, barber, barbers, coverage, ...week } = useWeek();
  return (
    <Screen
      back
      wide
      scroll={false}
      title={t('agenda.week.title')}
      subtitle={
        week.free
          ? `${barber.displayName} · ${t('agenda.free', { length: lengthInWords(week.free) })}`
          : barber.displayName
      }
      pinned={
        barbers.length > 1 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.chips}
          >
            <BarberChips
              label={t('agenda.week.barber')}
              barbers={barbers}
              value={barber.id}
              onChange={week.chooseBarber}
            />
          </ScrollView>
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

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
});
