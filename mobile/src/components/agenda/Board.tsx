import type { Day } from '@barbershop/rules/records';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { useBoardSize } from '@/src/hooks/agenda/useBoardSize';
import type { Coverage } from '@/src/hooks/useServerRead';
import { t } from '@/src/i18n';
import type { DayPlan } from '@/src/lib/agenda/plan';
import { RowsBoard } from './RowsBoard';
import { TimelineBoard } from './TimelineBoard';
import { Uncovered } from './Uncovered';

interface Props {
  plan: DayPlan;
  today: Day;
  coverage: Coverage;
}

export function Board({ plan, today, coverage }: Props): ReactElement {
  const { size, zoom, onLayout } = useBoardSize();
  const [first, second] = plan.lanes;
  const board = { plan, today, size, zoom };
  return (
    <View onLayout={onLayout} style={styles.board}>
      {coverage !== 'ready' ? (
        <Uncovered coverage={coverage} />
      ) : second ? (
        <RowsBoard {...board} />
      ) : first ? (
        <TimelineBoard {...board} lane={first} />
      ) : (
        <EmptyState
          icon={Users}
          title={t('agenda.noBarbers.title')}
          message={t('agenda.noBarbers.message')}
        >
          <Button
            label={t('agenda.noBarbers.open')}
            onPress={() => router.navigate('/team')}
          />
        </EmptyState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ board: { flex: 1 } });
