import type { Day } from '@barbershop/rules/records';
import { addDays, daysBetween } from '@barbershop/rules/time';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { SPACE } from '@/src/constants/theme';
import { t } from '@/src/i18n';
import { DayLoads } from './DayLoads';
import { DayTile } from './DayTile';

/** Days to swipe through, around the day that the strip was last centred on. */
const BEFORE = 42;
const OFFSETS = Array.from({ length: BEFORE + 140 }, (_, n) => n - BEFORE);
const TILE_WIDTH = 54;

export function DayStrip({
  day,
  today,
}: {
  day: Day;
  today: Day;
}): ReactElement {
  const screenWidth = useWindowDimensions().width - 2 * SPACE.sm;
  const count = Math.max(7, Math.floor(screenWidth / TILE_WIDTH));
  const width = Math.max(44, Math.floor(screenWidth / count));
  const [centre, setCentre] = useState(day);
  const index = daysBetween(centre, day) + BEFORE;
  if (index < 1 || index > OFFSETS.length - count) setCentre(day);

  const list = useRef<FlatList<number>>(null);
  const scrolled = useRef<number | null>(null);
  // The days on either side of the chosen one stay in view, a tap away.
  useEffect(() => {
    const first = Math.round(
      (scrolled.current ?? (BEFORE - 1) * width) / width,
    );
    if (index > first && index < first + count - 1) return;
    const near = index >= first && index < first + count;
    const back = near && index === first ? count - 2 : 1;
    list.current?.scrollToOffset({
      offset: (index - back) * width,
      animated: near,
    });
  }, [index, centre, count, width]);

  return (
    <DayLoads>
      <FlatList
        horizontal
        ref={list}
        role="radiogroup"
        aria-label={t('agenda.days')}
        data={OFFSETS}
        keyExtractor={String}
        renderItem={({ item }) => (
          <DayTile day={addDays(centre, item)} today={today} width={width} />
        )}
        getItemLayout={(_, n) => ({
          index: n,
          length: width,
          offset: n * width,
        })}
        initialScrollIndex={BEFORE - 1}
        initialNumToRender={count + 1}
        windowSize={3}
        snapToInterval={width}
        showsHorizontalScrollIndicator={false}
        onScroll={({ nativeEvent }) => {
          scrolled.current = nativeEvent.contentOffset.x;
        }}
        style={[styles.strip, { width: count * width }]}
      />
    </DayLoads>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, alignSelf: 'center', height: 60 },
});
