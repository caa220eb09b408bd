import { formatDay } from '@barbershop/rules/dates';
import type { Day } from '@barbershop/rules/records';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tap } from '@/src/components/common/Tap';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { RADIUS } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';
import { pickDay, useAgenda } from '@/src/store/useAgenda';
import { useDayLoad } from './DayLoads';
import { LoadBar } from './LoadBar';
import { WeekdayLabel } from './WeekdayLabel';

interface Props {
  day: Day;
  today: Day;
  width: number;
}

export const DayTile = memo(function DayTile({
  day,
  today,
  width,
}: Props): ReactElement {
  const { colors, tints } = useTheme();
  const selected = useAgenda((state) => (state.day ?? today) === day);
  const load = useDayLoad(day);
  const fullness = load?.fullness ?? null;
  const unfinished = day < today ? (load?.open ?? 0) : 0;
  const closed = !!load && fullness === null;
  const label = [
    formatDay(day, 'EEEE d MMMM'),
    day === today && t('agenda.today'),
    load && t('agenda.bookings', { count: load.bookings }),
    closed && t('agenda.shade.off'),
    !!fullness && t('agenda.full', { percent: Math.round(fullness * 100) }),
    unfinished > 0 && t('agenda.unfinished', { count: unfinished }),
  ];
  return (
    <Tap
      role="radio"
      aria-checked={selected}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => pickDay(day)}
      style={{ width }}
    >
      <View
        style={[
          styles.tile,
          {
            backgroundColor: selected
              ? colors.primary
              : closed
                ? colors.clear
                : colors.card,
            borderColor:
              selected || day === today
                ? colors.primary
                : closed
                  ? colors.clear
                  : colors.line,
          },
        ]}
      >
        <WeekdayLabel day={day} onInk={selected} />
        <Text
          variant="subheading"
          color={selected ? 'onPrimary' : closed ? 'soft' : 'ink'}
          maxFontSizeMultiplier={1.15}
          style={styles.number}
        >
          {Number(day.slice(8))}
        </Text>
        <LoadBar fullness={fullness} selected={selected} />
      </View>
      {unfinished > 0 && (
        <View
          style={[
            styles.flag,
            { backgroundColor: tints.warn.edge, borderColor: colors.page },
          ]}
        />
      )}
    </Tap>
  );
});

const styles = StyleSheet.create({
  tile: {
    height: 54,
    margin: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.tile,
  },
  number: { lineHeight: 22, marginBottom: 2 },
  flag: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 13,
    height: 13,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
