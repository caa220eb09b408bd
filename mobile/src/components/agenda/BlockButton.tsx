import { showsConflict } from '@barbershop/rules/status';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BlockFacts } from '@/src/hooks/agenda/useBlockFacts';
import { t } from '@/src/i18n';
import type { Box } from '@/src/lib/agenda/grid';
import { tapBlock } from '@/src/services/agenda';
import { Cover } from './Cover';

export const BlockButton = memo(function BlockButton({
  booking,
  client,
  barber,
  format,
  textOwed,
  unsynced,
  ...box
}: Box & BlockFacts & { barber: string }): ReactElement {
  const label = [
    client,
    format.times(booking),
    barber,
    t(`common.status.${booking.status}`),
    showsConflict(booking) && t('common.status.conflict'),
    textOwed && t('agenda.mark.text'),
    unsynced && t('agenda.mark.unsynced'),
  ];
  return (
    <Cover
      label={label.filter(Boolean).join(', ')}
      onPress={() => tapBlock(booking.id)}
      style={[box, booking.conflict && styles.raised]}
    />
  );
});

// A conflict holds no time, so free slots can lie beneath it.
const styles = StyleSheet.create({ raised: { zIndex: 1 } });
