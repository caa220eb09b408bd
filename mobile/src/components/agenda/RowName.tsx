import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tap } from '@/src/components/common/Tap';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { RADIUS, SPACE, TARGET } from '@/src/constants/theme';
import { useNow } from '@/src/hooks/useNow';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';
import type { Lane } from '@/src/lib/agenda/plan';
import { laneSummary } from '@/src/lib/agenda/words';
import { tapName } from '@/src/services/agenda';

interface Props {
  lane: Lane;
  top: number;
  height: number;
}

export function RowName({ lane, top, height }: Props): ReactElement {
  const { colors } = useTheme();
  const now = useNow();
  const { id, displayName, colour } = lane.member;
  const reach = Math.max(TARGET, height);
  return (
    <View style={[styles.band, { top, height }]}>
      <Tap
        aria-label={t('agenda.only', { barber: displayName })}
        onPress={() => tapName(id)}
        style={[styles.name, { height: reach }]}
      >
        <View style={[styles.plate, { backgroundColor: colors.page }]}>
          <View style={[styles.dot, { backgroundColor: colour }]} />
          <Text variant="strong" numberOfLines={1} style={styles.words}>
            {displayName}
          </Text>
          <ChevronRight size={14} color={colors.soft} />
        </View>
      </Tap>
      <Text
        variant="small"
        color="soft"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={[styles.summary, { backgroundColor: colors.page }]}
      >
        {laneSummary(lane, now)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: SPACE.md,
    paddingTop: SPACE.xs,
    pointerEvents: 'box-none',
  },
  name: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
  },
  // Lines scroll past behind the words.
  plate: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
  words: { flexShrink: 1 },
  summary: { pointerEvents: 'none' },
});
