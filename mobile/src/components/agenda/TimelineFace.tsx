import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';
import { t } from '@/src/i18n';
import type { FaceProps } from './face';

export function TimelineFace(props: FaceProps): ReactElement | null {
  const { standing, color, width, height } = props;
  if (height < 16) return null;
  const oneLine = height < 46;
  const roomy = width > 220;
  const noteLines = Math.floor((height - 56) / 16);
  return (
    <View style={[styles.face, height < 70 && styles.centred]}>
      <View style={styles.line}>
        <Text
          variant={height < 22 ? 'smallStrong' : 'strong'}
          numberOfLines={1}
          style={[styles.name, standing === 'no_show' && styles.struck]}
        >
          {props.client}
        </Text>
        {props.icons.map((Icon, index) => (
          <Icon key={index} size={14} strokeWidth={2.4} color={color} />
        ))}
        {roomy && (
          <Text variant="smallStrong" style={{ color }}>
            {oneLine && standing !== 'conflict'
              ? props.times
              : t(`common.status.${standing}`)}
          </Text>
        )}
      </View>
      {!oneLine && (
        <Text variant="small" numberOfLines={1} style={{ color }}>
          {!roomy && standing === 'conflict'
            ? t('common.status.conflict')
            : `${props.times} · ${props.services}`}
        </Text>
      )}
      {noteLines > 0 && !!props.notes && (
        <Text variant="small" numberOfLines={noteLines} style={styles.notes}>
          {props.notes}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, overflow: 'hidden', paddingHorizontal: 10, paddingTop: 10 },
  centred: { justifyContent: 'center', paddingTop: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  name: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
  notes: { marginTop: SPACE.xs },
});
