import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/src/components/common/Text';
import { RADIUS, SHADOW } from '@/src/constants/theme';
import type { MoveState } from '@/src/hooks/agenda/useMoveState';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';
import type { Box } from '@/src/lib/agenda/grid';
import { bareTime } from '@/src/lib/agenda/words';
import { clientName } from '@/src/lib/lookups';
import { Glider } from './motion';

/** The carried booking where it would land, in red if it may not. */
export function Ghost({
  move,
  box,
}: {
  move: MoveState;
  box: Box;
}): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const client = useBook((book) => clientName(book, move.booking.clientId));
  const { left, top, width, height } = box;
  const [fill, ink] = move.problem
    ? (['danger', 'onDanger'] as const)
    : (['primary', 'onPrimary'] as const);
  const time = bareTime(format.time(move.to.start));
  return (
    <Glider
      x={left}
      y={top}
      aria-hidden
      testID="ghost"
      style={[
        styles.ghost,
        width > 2 * height && styles.flat,
        { width, height, backgroundColor: colors[fill] },
      ]}
    >
      <Text variant={width < 60 ? 'smallStrong' : 'strong'} color={ink}>
        {time}
      </Text>
      {width >= 60 && (
        <Text
          variant="smallStrong"
          color={ink}
          numberOfLines={height < 40 ? 1 : 2}
          style={styles.name}
        >
          {move.problem ? t('booking.slotTaken') : client}
        </Text>
      )}
    </Glider>
  );
}

const styles = StyleSheet.create({
  ghost: {
    position: 'absolute',
    left: 0,
    top: 0,
    zIndex: 2,
    justifyContent: 'center',
    alignItems: 'center',
    columnGap: 10,
    paddingHorizontal: 3,
    borderRadius: RADIUS.block,
    boxShadow: SHADOW.raised,
  },
  flat: { flexDirection: 'row' },
  name: { flexShrink: 1, textAlign: 'center' },
});
