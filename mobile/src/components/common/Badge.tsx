import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/src/components/host/View';
import { RADIUS, SPACE, type Tone } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({
  label,
  tone = 'neutral',
  icon: Icon,
}: Props): ReactElement {
  const { fill, text } = useTheme().tints[tone];
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, { backgroundColor: fill }]}>
        {Icon && <Icon size={13} strokeWidth={2.5} color={text} />}
        <Text variant="smallStrong" style={[styles.label, { color: text }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge as narrow as its text inside a column.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.tile,
  },
  label: { flexShrink: 1 },
});
