import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/src/components/host/View';
import { RADIUS } from '@/src/constants/theme';
import type { BlockFacts } from '@/src/hooks/agenda/useBlockFacts';
import { useTheme } from '@/src/hooks/useTheme';
import type { Box } from '@/src/lib/agenda/grid';
import { standingOf } from '@/src/lib/agenda/words';
import { MARK_ICONS, STANDING_ICONS, toneOf } from './marks';
import { RowFace } from './RowFace';
import { TimelineFace } from './TimelineFace';

interface Props extends Box, BlockFacts {
  services: string;
  inRow: boolean;
  zoom: number;
  /** It is being moved, and this is the place that it would leave. */
  lifted: boolean;
}

/** The drawing of a booking. `BlockButton` lies over it. */
export const Block = memo(function Block(props: Props): ReactElement {
  const { booking, format, inRow, zoom } = props;
  const standing = standingOf(booking);
  const tint = useTheme().tints[toneOf(standing)];
  const icons = [
    props.textOwed && MARK_ICONS.text,
    props.unsynced && MARK_ICONS.unsynced,
    STANDING_ICONS[standing],
  ].filter((icon) => !!icon);
  const [gapX, gapY] = inRow ? [1, 2] : [3, 1];
  const width = props.width - 2 * gapX;
  const height = props.height - 2 * gapY;
  const Face = inRow ? RowFace : TimelineFace;
  return (
    <View
      aria-hidden
      testID={`block ${props.client}`}
      style={[
        styles.block,
        standing === 'conflict' && styles.conflict,
        props.lifted && styles.lifted,
        {
          left: props.left + gapX,
          top: props.top + gapY,
          width,
          height,
          backgroundColor: tint.fill,
          borderColor: tint.edge,
        },
      ]}
    >
      <Face
        client={props.client}
        start={format.time(booking.start)}
        times={format.times(booking)}
        services={props.services}
        notes={booking.notes}
        standing={standing}
        icons={icons}
        color={tint.text}
        width={width / zoom}
        height={height / zoom}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    borderRadius: RADIUS.block,
    borderLeftWidth: 3,
  },
  conflict: { borderWidth: 1 },
  lifted: { opacity: 0.4 },
});
