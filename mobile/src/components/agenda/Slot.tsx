import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { RADIUS } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';
import type { Box } from '@/src/lib/agenda/grid';
import type { Format } from '@/src/lib/format';
import { tapFreeTime } from '@/src/services/agenda';

interface Props extends Box {
  memberId: string;
  barber: string;
  start: number;
  overtime: boolean;
  format: Format;
}

export const Slot = memo(function Slot({
  memberId,
  barber,
  start,
  overtime,
  format,
  ...box
}: Props): ReactElement {
  const { tints } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={t(overtime ? 'agenda.bookOvertime' : 'agenda.bookAt', {
        barber,
        time: format.time(start),
      })}
      onPress={() => tapFreeTime({ memberId, start })}
      style={({ pressed }) => [
        styles.slot,
        box,
        pressed && { backgroundColor: tints.info.fill },
      ]}
    />
  );
});

const styles = StyleSheet.create({
  slot: { position: 'absolute', borderRadius: RADIUS.block },
});
