import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/src/components/host/View';
import { COLUMN_WIDTH, RADIUS, SPACE } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { Text } from './Text';

export interface Summary {
  label: string;
  value?: string;
}

interface Props {
  summary?: Summary;
  children: ReactNode;
}

export function Footer({ summary, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.footer, { borderColor: colors.line }]}>
      <View style={styles.column}>
        {summary && (
          <View style={[styles.pill, { backgroundColor: colors.fillStrong }]}>
            <Text variant="smallStrong" color="soft" style={styles.label}>
              {summary.label}
            </Text>
            <Text variant="strong" tabular>
              {summary.value}
            </Text>
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1, alignItems: 'center' },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  },
  label: { flex: 1 },
});
