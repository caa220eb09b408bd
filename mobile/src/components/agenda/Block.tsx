import type { Appointment } from '@barbershop/rules/records';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';
import type { Box } from '@/src/lib/agenda/grid';
import { standingOf } from '@/src/lib/agenda/words';
import type { Format } from '@/src/lib/format';
import { tapBlock } from '@/src/services/agenda';
import { Cover } from './Cover';
import { MARK_ICONS, STANDING_ICONS, toneOf } from './marks';
import { RowFace } from './RowFace';
import { TimelineFace } from './TimelineFace';

interface Props extends Box {
  booking: Appointment;
  client: string;
  barber: string;
  services: string;
  format: Format;
  inRow: boolean;
  zoom: number;
  textOwed: boolean;
  unsynced: boolean;
  /** It is being moved, and this is the place that it would leave. */
  lifted: boolean;
}

export const Block = memo(function Block(props: Props): ReactElement {
  const { booking, client, format, inRow, zoom, textOwed, unsynced } = props;
  const standing = standingOf(booking);
  const tint = useTheme().tints[toneOf(standing)];
  const times = format.times(booking);
  const label = [
    client,
    times,
    props.barber,
    t(`common.status.${booking.status}`),
    standing === 'conflict' && t('common.status.conflict'),
    textOwed && t('agenda.mark.text'),
    unsynced && t('agenda.mark.unsynced'),
  ];
  const icons = [
    textOwed && MARK_ICONS.text,
    unsynced && MARK_ICONS.unsynced,
    STANDING_ICONS[standing],
  ].filter((icon) => !!icon);
  const box = {
    left: props.left,
    top: props.top,
    width: props.width,
    height: props.height,
  };
  const [gapX, gapY] = inRow ? [1, 2] : [3, 1];
  const width = box.width - 2 * gapX;
  const height = box.height - 2 * gapY;
  const Face = inRow ? RowFace : TimelineFace;
  return (
    <>
      <View
        aria-hidden
        style={[
          styles.block,
          standing === 'conflict' && styles.conflict,
          booking.conflict && styles.raised,
          props.lifted && styles.faded,
          {
            left: box.left + gapX,
            top: box.top + gapY,
            width,
            height,
            backgroundColor: tint.fill,
            borderColor: tint.edge,
          },
        ]}
      >
        <Face
          client={client}
          start={format.time(booking.start)}
          times={times}
          services={props.services}
          notes={booking.notes}
          standing={standing}
          icons={icons}
          color={tint.text}
          width={width / zoom}
          height={height / zoom}
        />
      </View>
      <Cover
        label={label.filter(Boolean).join(', ')}
        onPress={() => tapBlock(booking.id)}
        style={[box, booking.conflict && styles.raised]}
      />
    </>
  );
});

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: RADIUS.block,
    borderLeftWidth: 3,
  },
  conflict: { borderWidth: 1 },
  // A conflict holds no time, so free slots can lie beneath it.
  raised: { zIndex: 1 },
  faded: { opacity: 0.4 },
});
