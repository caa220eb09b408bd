import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AgendaHeader } from '@/src/components/agenda/AgendaHeader';
import { AgendaSheets } from '@/src/components/agenda/AgendaSheets';
import { Board } from '@/src/components/agenda/Board';
import { DayStrip } from '@/src/components/agenda/DayStrip';
import { Dock } from '@/src/components/agenda/Dock';
import { AgendaBanners } from '@/src/components/banners/AgendaBanners';
import { Screen } from '@/src/components/common/Screen';
import { View } from '@/src/components/host/View';
import { useAgendaDay } from '@/src/hooks/agenda/useAgendaDay';
import { countOf } from '@/src/lib/agenda/plan';

export function AgendaScreen(): ReactElement {
  const { plan, today, coverage } = useAgendaDay();
  const known = coverage === 'ready';
  return (
    <Screen scroll={false} wide>
      <View testID="agenda" style={styles.agenda}>
        <AgendaHeader
          day={plan.day}
          today={today}
          count={known ? countOf(plan) : null}
        />
        <DayStrip day={plan.day} today={today} />
        <AgendaBanners>
          <View style={styles.agenda}>
            <Board plan={plan} today={today} coverage={coverage} />
            <Dock plan={plan} today={today} known={known} />
          </View>
        </AgendaBanners>
      </View>
      <AgendaSheets plan={plan} today={today} />
    </Screen>
  );
}

const styles = StyleSheet.create({ agenda: { flex: 1 } });
