import { MINUTE, overlaps, type Span } from '@barbershop/rules/time';
import type { ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { RADIUS, SPACE } from '@/src/constants/theme';
import { useNow } from '@/src/hooks/useNow';
import { useTheme } from '@/src/hooks/useTheme';
import type { Lane } from '@/src/lib/agenda/plan';
import { shareOf } from '@/src/lib/agenda/week';
import { standingOf } from '@/src/lib/agenda/words';
import { groundOf } from './ground';
import { toneOf } from './marks';

interface Props {
  window: Span;
  lane: Lane;
  width: number;
  onScrub: (at: number) => void;
}

/** The whole day at a glance. Touching it scrolls the timeline to that hour. */
export function DayBar({ window, lane, width, onScrub }: Props): ReactElement {
  const theme = useTheme();
  const { colors, tints } = theme;
  const { open, shut } = groundOf(theme);
  const now = useNow();
  const minute = { start: now, end: now + MINUTE };
  const place = (span: Span) => {
    const { from, length } = shareOf(span, window);
    return { left: from, width: length };
  };
  const scrub = ({ nativeEvent }: GestureResponderEvent): void =>
    onScrub(
      window.start +
        (nativeEvent.locationX / width) * (window.end - window.start),
    );
  return (
    <View
      aria-hidden
      testID="day-bar"
      onStartShouldSetResponder={() => true}
      onResponderGrant={scrub}
      onResponderMove={scrub}
      style={[
        styles.bar,
        { width, backgroundColor: open, borderColor: colors.line },
      ]}
    >
      {[...lane.shades, ...lane.away].map((span, n) => (
        <View
          key={n}
          style={[styles.stretch, place(span), { backgroundColor: shut }]}
        />
      ))}
      {lane.blocks.map((block, n) => (
        <View
          key={n}
          style={[
            styles.block,
            block.track > 0 && styles.beside,
            place(block),
            {
              backgroundColor: tints[toneOf(standingOf(block.booking))].edge,
              borderColor: open,
            },
          ]}
        />
      ))}
      {overlaps(minute, window) && (
        <View
          style={[
            styles.stretch,
            place(minute),
            styles.now,
            { backgroundColor: colors.danger },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 24,
    marginHorizontal: SPACE.md,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.block,
    pointerEvents: 'box-only',
  },
  stretch: { position: 'absolute', top: 0, bottom: 0 },
  block: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    borderWidth: 0.5,
    borderRadius: 3,
  },
  beside: { top: '50%' },
  now: { minWidth: 2 },
});
