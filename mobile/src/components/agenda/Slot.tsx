import { memo, type ReactElement } from 'react';
import { t } from '@/src/i18n';
import type { Box } from '@/src/lib/agenda/grid';
import type { Format } from '@/src/lib/format';
import { tapFreeTime } from '@/src/services/agenda';
import { Cover } from './Cover';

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
  return (
    <Cover
      label={t(overtime ? 'agenda.bookOvertime' : 'agenda.bookAt', {
        barber,
        time: format.time(start),
      })}
      onPress={() => tapFreeTime({ memberId, start })}
      style={box}
    />
  );
});
