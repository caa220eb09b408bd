import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tap } from '@/src/components/common/Tap';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { RADIUS, SPACE } from '@/src/constants/theme';
import type { AgendaBanner } from '@/src/hooks/banners/useAgendaBanners';
import { useTheme } from '@/src/hooks/useTheme';

interface Props {
  banner: AgendaBanner;
  /** It has the line to itself, so its icon and detail fit. */
  alone: boolean;
}

export function BannerPill({ banner, alone }: Props): ReactElement {
  const { label, tone, icon: Icon, count, detail, onPress, aside } = banner;
  const { fill, text: color } = useTheme().tints[tone];
  return (
    <View
      style={[styles.pill, alone && styles.shrinks, { backgroundColor: fill }]}
    >
      <Tap
        aria-label={[label, count, detail].filter(Boolean).join(', ')}
        onPress={onPress}
        style={[
          styles.main,
          alone ? styles.wide : styles.tight,
          aside && styles.beforeAside,
        ]}
      >
        {alone && <Icon size={17} color={color} />}
        <Text variant="strong" numberOfLines={1} style={{ color }}>
          {label}
        </Text>
        {!!count && (
          <View style={[styles.count, { backgroundColor: color }]}>
            <Text variant="smallStrong" tabular style={{ color: fill }}>
              {count}
            </Text>
          </View>
        )}
        {alone && (
          <Text numberOfLines={1} style={[styles.detail, { color }]}>
            {detail}
          </Text>
        )}
      </Tap>
      {aside && (
        <Tap
          aria-label={aside.label}
          onPress={aside.onPress}
          style={styles.aside}
        >
          <aside.icon size={18} color={color} />
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexGrow: 1, flexDirection: 'row', borderRadius: RADIUS.tile },
  shrinks: { flexShrink: 1 },
  main: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  wide: { flexShrink: 1, gap: SPACE.sm, paddingHorizontal: SPACE.md },
  tight: { justifyContent: 'center', gap: 6, paddingHorizontal: SPACE.sm },
  beforeAside: { paddingRight: 0 },
  count: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
  detail: { flex: 1 },
  aside: { alignItems: 'center', justifyContent: 'center' },
});
