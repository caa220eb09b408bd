import type { Day } from '@barbershop/rules/records';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/common/Button';
import { Row } from '@/src/components/common/Row';
import { View } from '@/src/components/host/View';
import { RADIUS, SHADOW, SPACE } from '@/src/constants/theme';
import { useMoveState } from '@/src/hooks/agenda/useMoveState';
import { t } from '@/src/i18n';
import { countOf, type DayPlan } from '@/src/lib/agenda/plan';
import { startBooking } from '@/src/services/agenda';
import { openSheet, pickDay, useAgenda } from '@/src/store/useAgenda';
import { setMove, useMove } from '@/src/store/useMove';
import { EmptyDay } from './EmptyDay';
import { MoveBar } from './MoveBar';

interface Props {
  plan: DayPlan;
  today: Day;
  /** The day's bookings are all on the phone. */
  known: boolean;
}

/** What floats under the thumb: Book and Today, or the booking being moved. */
export function Dock({ plan, today, known }: Props): ReactElement {
  const { day, lanes, cancelled } = plan;
  const move = useMoveState();
  const memberId = useAgenda((state) => state.focusId) ?? undefined;
  // Another phone can cancel or finish a booking while it is picked up here.
  const lost = useMove((state) => state.move !== null) && !move;
  useEffect(() => {
    if (lost) setMove(null);
  }, [lost]);

  if (move) {
    return (
      <View style={styles.dock}>
        <MoveBar move={move} />
      </View>
    );
  }
  return (
    <View style={styles.dock}>
      {known && lanes.length > 0 && countOf(plan) === 0 && (
        <EmptyDay
          isToday={day === today}
          open={lanes.some(({ free }) => free.length > 0)}
        />
      )}
      <Row style={styles.buttons}>
        {day !== today && (
          <Button
            small
            kind="secondary"
            label={t('agenda.today')}
            onPress={() => pickDay(today)}
            style={styles.chip}
          />
        )}
        {known && cancelled.length > 0 && (
          <Button
            small
            kind="secondary"
            label={t('agenda.cancelled', { count: cancelled.length })}
            onPress={() => openSheet('cancelled')}
            style={styles.chip}
          />
        )}
        {lanes.length > 0 && (
          <Button
            icon={Plus}
            label={t('agenda.book')}
            onPress={() => startBooking({ day, memberId })}
            style={styles.book}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    bottom: 10,
    gap: SPACE.md,
    pointerEvents: 'box-none',
  },
  buttons: { pointerEvents: 'box-none', gap: 6 },
  chip: {
    flexShrink: 1,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOW.raised,
  },
  book: { marginLeft: 'auto', boxShadow: SHADOW.raised },
});
