import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { RADIUS } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

export interface CoverProps {
  label: string;
  onPress: () => void;
  /** Where it lies; over all of its parent unless given. */
  style?: StyleProp<ViewStyle>;
}

/** A clear button over a drawing, whose label says in full what the drawing shortens. */
export function Cover({
  label,
  onPress,
  style = StyleSheet.absoluteFill,
}: CoverProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.cover,
        style,
        pressed && [styles.pressed, { backgroundColor: colors.outline }],
      ]}
    />
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', borderRadius: RADIUS.block },
  pressed: { opacity: 0.3 },
});
