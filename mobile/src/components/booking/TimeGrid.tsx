import type { FreeTime } from '@barbershop/rules/free-times';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/src/components/common/Row';
import { useTimeColumns } from '@/src/hooks/booking/useTimeColumns';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { barberName } from '@/src/lib/lookups';
import type { Destination } from '@/src/lib/moves';
import { TimeChip } from './TimeChip';

/** Around each time, as a percentage of the row. */
const MARGIN = 0.8;

export interface TimeGridProps {
  times: FreeTime[];
  showBarber?: boolean;
  /** Makes the times radio buttons, with this start ticked. */
  chosen?: number;
  onPick: (time: Destination) => void;
}

export function TimeGrid({
  times,
  showBarber,
  chosen,
  onPick,
}: TimeGridProps): ReactElement {
  const format = useFormat();
  const members = useBook((book) => book.members);
  const width = `${100 / useTimeColumns() - 2 * MARGIN - 0.05}%` as const;
  return (
    <Row wrap gap={0} style={styles.grid}>
      {times.map(({ memberId, start }) => (
        <TimeChip
          key={start}
          date={format.date(start)}
          time={format.time(start)}
          barber={showBarber ? barberName({ members }, memberId) : undefined}
          selected={chosen === undefined ? undefined : start === chosen}
          onPress={() => onPick({ memberId, start })}
          style={[styles.chip, { width }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch', margin: `-${MARGIN}%` },
  chip: { margin: `${MARGIN}%` },
});
