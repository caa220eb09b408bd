import { formatDay } from '@barbershop/rules/dates';
import { MINUTE, type Span } from '@barbershop/rules/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { RADIUS, SPACE } from '@/src/constants/theme';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { useNow } from '@/src/hooks/useNow';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';
import { freeFrom, type DayPlan } from '@/src/lib/agenda/plan';
import { clockSpan, shareOf } from '@/src/lib/agenda/week';
import { bareTime, lengthInWords, standingOf } from '@/src/lib/agenda/words';
import { clientName } from '@/src/lib/lookups';

import { Cover } from './Cover';
import { WeekdayLabel } from './WeekdayLabel';

export const COLUMN_HEAD = 48;

interface Props {
  plan: DayPlan;
  axis: Span;
  isToday: boolean;
  /** Wide enough for clients' names. */
  wide: boolean;
  zoom: number;
  onPress: () => void;
}

/** One day of the week. Bookings recede, so that the gaps are what the eye finds. */
export function WeekColumn({
  plan,
  axis,
  isToday,
  wide,
  zoom,
  onPress,
}: Props): ReactElement {
  const { colors, tints } = useTheme();
  const zone = useBook((book) => book.shop.timeZone);
  const clients = useBook((book) => book.clients);
  const format = useFormat();
  const { day, lanes } = plan;
  const now = useNow();
  const { blocks = [], away = [] } = lanes[0] ?? {};
  const free = lanes.flatMap((lane) => freeFrom(lane, now));
  const place = (span: Span) => {
    const { from, length } = shareOf(clockSpan(span, day, zone), axis);
    return { top: from, height: length };
  };
  const lasts = (span: Span, minutes: number): boolean =>
    span.end - span.start >= minutes * MINUTE;
  const label = [
    formatDay(day, 'EEEE d MMMM'),
    t('agenda.bookings', { count: blocks.length }),
    free.length
      ? t('agenda.week.gaps', { times: free.map(format.times).join(', ') })
      : t('agenda.week.noGaps'),
  ];
  return (
    <View style={styles.column}>
      <View
        aria-hidden
        style={[
          styles.head,
          { height: COLUMN_HEAD * zoom - SPACE.xs },
          isToday && { backgroundColor: colors.primary },
        ]}
      >
        <WeekdayLabel day={day} onInk={isToday} />
        <Text
          variant="item"
          color={isToday ? 'onPrimary' : 'ink'}
          maxFontSizeMultiplier={1.4}
        >
          {Number(day.slice(8))}
        </Text>
      </View>
      <View aria-hidden style={[styles.day, { backgroundColor: colors.fill }]}>
        {away.map((span, n) => (
          <View
            key={n}
            style={[
              styles.stretch,
              styles.away,
              place(span),
              { borderColor: colors.outline },
            ]}
          />
        ))}
        {free.map((gap, n) => (
          <View
            key={n}
            style={[
              styles.stretch,
              styles.gap,
              place(gap),
              {
                backgroundColor: tints.good.fill,
                borderColor: tints.good.edge,
              },
            ]}
          >
            {lasts(gap, 25) && (
              <Text
                variant="smallStrong"
                center
                maxFontSizeMultiplier={1.2}
                style={[styles.words, { color: tints.good.text }]}
              >
                {bareTime(format.time(gap.start))}
                {lasts(gap, wide ? 45 : 60) &&
                  `\n${lengthInWords(gap.end - gap.start)}`}
              </Text>
            )}
          </View>
        ))}
        {blocks.map((block) => (
          <View
            key={block.booking.id}
            style={[
              styles.stretch,
              styles.block,
              place(block),
              { backgroundColor: tints.info.fill, borderColor: colors.page },
              standingOf(block.booking) === 'conflict' && [
                styles.beside,
                { backgroundColor: tints.bad.edge },
              ],
            ]}
          >
            {wide && lasts(block, 25) && !block.booking.conflict && (
              <Text variant="small" numberOfLines={1} style={styles.client}>
                {clientName({ clients }, block.booking.clientId)}
              </Text>
            )}
          </View>
        ))}
      </View>
      <Cover label={label.join(', ')} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, minWidth: 0, paddingHorizontal: 1.5 },
  head: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.xs,
    borderRadius: RADIUS.tile,
  },
  day: { flex: 1, borderRadius: RADIUS.block },
  stretch: {
    position: 'absolute',
    left: 0,
    right: 0,
    overflow: 'hidden',
    borderRadius: 5,
  },
  away: { borderWidth: 1, borderStyle: 'dashed' },
  gap: { borderWidth: 1, paddingTop: 1 },
  block: { borderTopWidth: 1, borderBottomWidth: 1 },
  beside: { left: '60%' },
  words: { fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
  client: { paddingHorizontal: 6, paddingTop: 2 },
});
