import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { RADIUS, SPACE } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

/** A text as the client will read it. */
export function MessageBubble({ message }: { message: string }): ReactElement {
  const { fill, text } = useTheme().tints.info;
  return (
    <View style={[styles.bubble, { backgroundColor: fill }]}>
      <Text selectable style={{ color: text }}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: SPACE.xs,
  },
});
