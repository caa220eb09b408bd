import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { RADIUS, SPACE } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';
import { useDevice } from '@/src/store/useDevice';

/** Rises behind the tab bar, where it shows on every tab and moves nothing above it. */
export function OfflineBanner({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { fill, text: color } = useTheme().tints.warn;
  const count = useDevice((state) =>
    state.online ? null : state.unsynced.size,
  );
  return (
    <View style={count !== null && [styles.ground, { backgroundColor: fill }]}>
      <View role="status" aria-live="polite">
        {count !== null && (
          <View style={styles.line}>
            <CloudOff size={15} strokeWidth={2.4} color={color} />
            <Text
              variant="smallStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
              style={[styles.text, { color }]}
            >
              {t('offline.pending', { count })}
            </Text>
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 6,
  },
  text: { flexShrink: 1 },
});
