import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The button for what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.empty}>
      <IconTile icon={icon} size={64} />
      <Text variant="subheading" center>
        {title}
      </Text>
      {!!message && (
        <Text color="soft" center style={styles.message}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.xl,
  },
  message: { maxWidth: 320 },
});
