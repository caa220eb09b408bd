import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { initialsOf } from '@/src/components/common/Avatar';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';
import { t } from '@/src/i18n';
import { bareTime } from '@/src/lib/agenda/words';
import type { FaceProps } from './face';

/** A block in a barber's row says as much as its length leaves room for. */
export function RowFace(props: FaceProps): ReactElement | null {
  const { client, standing, color, width, height } = props;
  if (width < 20) return null;
  const narrow = width < 54;
  const wide = width >= 150;
  const lines = Math.max(1, Math.floor((height - 6) / 16));
  const nameLines = lines > 2 && !narrow && width < 120 ? 2 : 1;
  const signs = props.icons.map((Icon, index) => (
    <Icon key={index} size={12} strokeWidth={2.6} color={color} />
  ));
  const start = width > 36 && bareTime(props.start);
  const when =
    standing === 'conflict' && !narrow
      ? t('common.status.conflict')
      : wide
        ? props.times
        : start;
  return (
    <View
      style={[styles.face, narrow && styles.narrow, lines === 1 && styles.flat]}
    >
      <Text
        variant="smallStrong"
        numberOfLines={nameLines}
        style={[styles.name, standing === 'no_show' && styles.struck]}
      >
        {narrow ? initialsOf(client) : client}
      </Text>
      {!narrow && lines > nameLines + 1 && (
        <Text
          variant="small"
          numberOfLines={1}
          style={[styles.detail, { color }]}
        >
          {props.services}
        </Text>
      )}
      <View
        style={[
          styles.foot,
          lines > 1 && styles.low,
          narrow && lines > 1 && styles.column,
        ]}
      >
        {lines > 1 && (
          <Text
            variant="smallStrong"
            style={[styles.detail, !narrow && styles.time, { color }]}
          >
            {when}
          </Text>
        )}
        {signs}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    overflow: 'hidden',
    paddingVertical: SPACE.xs,
    paddingLeft: 5,
    paddingRight: SPACE.xs,
  },
  narrow: { paddingLeft: 3, paddingRight: 0 },
  flat: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 0,
  },
  name: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
  detail: { fontSize: 11, lineHeight: 15 },
  time: { flexGrow: 1 },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,

    minHeight: 15,
  },
  low: { marginTop: 'auto' },
  column: { flexWrap: 'wrap-reverse', columnGap: 1, rowGap: 0 },
});
