import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';

export function Loading(): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.soft}
      style={styles.room}
    />
  );
}

const styles = StyleSheet.create({ room: { flexGrow: 1, padding: SPACE.xl } });
