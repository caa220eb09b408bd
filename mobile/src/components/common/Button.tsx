import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

const KINDS = {
  primary: ['primary', 'onPrimary'],
  secondary: ['fillStrong', 'ink'],
  ghost: ['clear', 'ink'],
  danger: ['danger', 'onDanger'],
  dangerGhost: ['clear', 'danger'],
} as const;

interface Props extends Omit<TapProps, 'onPress'> {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  small?: boolean;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon: Icon,
  small,
  busy,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  const [fill, ink] = KINDS[kind];
  return (
    <Tap
      aria-busy={busy}
      onPress={() => busy || onPress()}
      {...rest}
      style={[
        styles.button,
        !small && styles.large,
        { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        Icon && <Icon size={small ? 17 : 20} color={colors[ink]} />
      )}
      <Text
        variant={small ? 'strong' : 'item'}
        color={ink}
        center
        style={styles.label}
      >
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
  },
  large: { minHeight: 54, borderRadius: RADIUS.card },
  label: { flexShrink: 1 },
});
