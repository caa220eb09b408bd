import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { Tap, type TapProps } from './Tap';

const FILLS = {
  plain: 'clear',
  filled: 'fillStrong',
  primary: 'primary',
} as const;

interface Props extends TapProps {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  kind?: keyof typeof FILLS;
}

export function IconButton({
  icon: Icon,
  label,
  kind = 'plain',
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Tap
      aria-label={label}
      {...rest}
      style={[styles.button, { backgroundColor: colors[FILLS[kind]] }, style]}
    >
      <Icon
        size={22}
        color={kind === 'primary' ? colors.onPrimary : colors.ink}
      />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});
