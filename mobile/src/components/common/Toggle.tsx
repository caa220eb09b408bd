import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/src/components/host/View';
import { RADIUS, SPACE } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

interface Props extends TapProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so a thumb cannot miss it. */
export function Toggle({
  label,
  hint,
  value,
  onChange,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Tap
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      {...rest}
      style={[styles.row, style]}
    >
      <View style={styles.words}>
        <Text variant="item">{label}</Text>
        {!!hint && (
          <Text variant="small" color="soft">
            {hint}
          </Text>
        )}
      </View>
      <View
        style={[
          styles.track,
          value && styles.on,
          { backgroundColor: value ? colors.primary : colors.outline },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.onPrimary }]} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1, gap: 2 },
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
