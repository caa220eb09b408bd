import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/src/components/host/View';
import { Card } from './Card';
import { Text } from './Text';
import { SPACE } from '@/src/constants/theme';

interface Props {
  title: string;
  /** Empty ones are left out. */
  lines: string[];
  leading?: ReactNode;
  /** Stacked at the far end. */
  children: ReactNode;
  onPress: () => void;
}

/** One card in a long list of payments, visits or clients. */
export function RecordRow({
  title,
  lines,
  leading,
  children,
  onPress,
}: Props): ReactElement {
  return (
    <Card onPress={onPress} style={styles.row}>
      {leading}
      <View style={styles.words}>
        <Text variant="item" numberOfLines={2}>
          {title}
        </Text>
        <Text color="soft">{lines.filter(Boolean).join('\n')}</Text>
      </View>
      <View style={styles.end}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.sm,
    paddingVertical: SPACE.md,
  },
  words: { flex: 1 },
  end: { alignItems: 'flex-end', gap: SPACE.xs },
});
