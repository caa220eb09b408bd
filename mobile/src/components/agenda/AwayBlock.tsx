import { spanOf } from '@barbershop/rules/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/src/components/host/View';
import { RADIUS } from '@/src/constants/theme';
import { useFormat } from '@/src/hooks/useFormat';
import { useTheme } from '@/src/hooks/useTheme';
import type { Box } from '@/src/lib/agenda/grid';
import type { Away } from '@/src/lib/agenda/plan';
import { absenceName } from '@/src/lib/agenda/words';
import { tapAbsence } from '@/src/services/agenda';
import { Captions } from './Captions';
import { Cover } from './Cover';
import { groundOf } from './ground';

interface Props {
  away: Away;
  barber: string;
  box: Box;
  rows: boolean;
}

export function AwayBlock({
  away: { absence },
  barber,
  box,
  rows,
}: Props): ReactElement {
  const theme = useTheme();
  const format = useFormat();
  const { start, end } = spanOf(absence);
  const [first, last] = [format.date(start), format.date(end - 1)];
  const wholeDays = [start, end].every(
    (at) => format.dayOf(at - 1) !== format.dayOf(at),
  );
  const dates = first === last ? first : `${first} – ${last}`;
  const times =
    first === last
      ? format.times(absence)
      : `${first} ${format.time(start)} – ${format.date(end)} ${format.time(end)}`;
  const when = wholeDays ? dates : times;
  const name = absenceName(absence);
  return (
    <View
      style={[
        styles.away,
        box,
        {
          backgroundColor: groundOf(theme).shut,
          borderColor: theme.colors.outline,
        },
      ]}
    >
      <Captions
        text={
          rows && box.width < 110
            ? name
            : `${name}${rows ? '\n' : ' · '}${when}`
        }
        rows={rows}
        width={box.width}
        height={box.height}
      />
      <Cover
        label={`${name}, ${when}, ${barber}`}
        onPress={() => tapAbsence(absence)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  away: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: RADIUS.block,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
