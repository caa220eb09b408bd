import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

/** The box that typed and picked values share. */
export function useFieldBox(
  error?: string,
  focused?: boolean,
): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  const edge = focused ? colors.primary : colors.line;
  return [
    styles.box,
    { backgroundColor: colors.card, borderColor: error ? colors.danger : edge },
  ];
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 50,
    paddingHorizontal: SPACE.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.field,
  },
});
