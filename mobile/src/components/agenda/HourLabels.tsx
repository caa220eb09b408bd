import { View } from '@/src/components/host/View';
import { hoursIn } from '@/src/lib/agenda/window';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/src/components/common/Text';
import { RADIUS, SPACE } from '@/src/constants/theme';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { useNow } from '@/src/hooks/useNow';
import { useTheme } from '@/src/hooks/useTheme';
import { clamp, offsetOf, type Grid } from '@/src/lib/agenda/grid';
import { bareTime, hourInWords } from '@/src/lib/agenda/words';

const LABEL = { width: 48, height: 18 };

/** The hours along the time axis, and the time now in place of any that it would cover. */
export function HourLabels({ grid }: { grid: Grid }): ReactElement {
  const { colors } = useTheme();
  const zone = useBook((book) => book.shop.timeZone);
  const format = useFormat();
  const now = useNow();
  const width = LABEL.width * grid.zoom;
  const height = LABEL.height * grid.zoom;
  const showsNow = now >= grid.window.start && now <= grid.window.end;
  const place = (at: number) =>
    grid.rows
      ? {
          width,
          top: 3,
          left: clamp(
            offsetOf(grid, at) - width / 2,
            0,
            grid.content.width - width,
          ),
        }
      : {
          width,
          top: offsetOf(grid, at) - height / 2,
          left: grid.gutter - width - SPACE.xs,
        };
  const covered = (at: number): boolean =>
    showsNow &&
    Math.abs(offsetOf(grid, at) - offsetOf(grid, now)) <
      (grid.rows ? width : height) - 2;
  return (
    <View aria-hidden>
      {hoursIn(grid.window, zone).map(
        (at, n) =>
          !covered(at) && (
            <Text
              key={n}
              variant="smallStrong"
              color="soft"
              center
              style={[styles.label, place(at)]}
            >
              {hourInWords(format.time(at))}
            </Text>
          ),
      )}
      {showsNow && (
        <Text
          variant="smallStrong"
          color="onDanger"
          center
          style={[
            styles.label,
            styles.now,
            place(now),
            { backgroundColor: colors.danger },
          ]}
        >
          {bareTime(format.time(now))}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', lineHeight: LABEL.height },
  now: { borderRadius: RADIUS.block, overflow: 'hidden' },
});
