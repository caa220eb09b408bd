import type { FreeTime } from '@barbershop/rules/free-times';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/src/components/common/Row';
import { useFormat } from '@/src/hooks/useFormat';
import { t } from '@/src/i18n';
import { TimeChip } from './TimeChip';

interface Props {
  times: FreeTime[];
  onPick: (time: FreeTime) => void;
}

/** Free times to choose from, in time order. Each is named "Tue 9 Feb, 10:30". */
export function NearestTimes({ times, onPick }: Props): ReactElement {
  const format = useFormat();
  return (
    <Row wrap gap={6} role="group" aria-label={t('booking.nearest')}>
      {[...times]
        .sort((a, b) => a.start - b.start)
        .map((time) => (
          <TimeChip
            key={`${time.memberId}/${time.start}`}
            showDate
            date={format.date(time.start)}
            time={format.time(time.start)}
            onPress={() => onPick(time)}
            style={styles.chip}
          />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
});
