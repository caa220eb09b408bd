import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/common/Button';
import { IconButton } from '@/src/components/common/IconButton';
import { Row } from '@/src/components/common/Row';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';
import { useNow } from '@/src/hooks/useNow';
import { t } from '@/src/i18n';
import type { DayPlan, Lane } from '@/src/lib/agenda/plan';
import { laneSummary } from '@/src/lib/agenda/words';
import { openWeek } from '@/src/services/agenda';
import { focusOn, useAgenda } from '@/src/store/useAgenda';
import { DayBar } from './DayBar';

export const WHOLE_DAY_HEIGHT = 76;

interface Props {
  plan: DayPlan;
  lane: Lane;
  width: number;
  onScrub: (at: number) => void;
}

export function WholeDay({ plan, lane, width, onScrub }: Props): ReactElement {
  const now = useNow();
  const focused = useAgenda((state) => state.focusId !== null);
  return (
    <View style={styles.whole}>
      <Row gap={0} style={styles.head}>
        {focused && (
          <IconButton
            icon={ChevronLeft}
            label={t('agenda.everyone')}
            onPress={() => focusOn(null)}
          />
        )}
        <View style={[styles.words, !focused && styles.alone]}>
          <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {lane.member.displayName}
          </Text>
          <Text
            variant="small"
            color="soft"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {laneSummary(lane, now)}
          </Text>
        </View>
        <Button
          small
          kind="ghost"
          icon={CalendarRange}
          label={t('agenda.week.short')}
          onPress={() => openWeek(plan.day, lane.member.id)}
          style={styles.week}
        />
      </Row>
      <DayBar
        window={plan.window}
        lane={lane}
        width={width - 2 * SPACE.md}
        onScrub={onScrub}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { height: WHOLE_DAY_HEIGHT },
  head: { height: 46 },
  words: { flex: 1 },
  alone: { paddingLeft: SPACE.lg },
  week: { paddingVertical: 0 },
});
