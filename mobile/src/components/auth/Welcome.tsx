import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { RADIUS, SPACE } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

export function Welcome(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.hero, { backgroundColor: colors.hero }]}>
      <Image
        aria-hidden
        source={require('@/assets/mark.png')}
        resizeMode="contain"
        style={styles.mark}
      />
      <Text variant="title" color="onHero" maxFontSizeMultiplier={1.4}>
        {t('auth.product')}
      </Text>
      <Text color="onHeroSoft" style={styles.pitch}>
        {t('auth.pitch')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    maxHeight: 320,
    justifyContent: 'flex-end',
    gap: SPACE.xs,
    marginTop: SPACE.sm,
    padding: SPACE.xl,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  mark: {
    position: 'absolute',
    top: '-35%',
    right: '-52%',
    width: '140%',
    height: '170%',
    opacity: 0.16,
    transform: [{ rotate: '16deg' }],
  },
  pitch: { maxWidth: 220 },
});
