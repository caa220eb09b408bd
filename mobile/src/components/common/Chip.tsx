import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

interface Props extends TapProps {
  label: string;
  /** A second, smaller line. */
  detail?: string;
  selected?: boolean;
  icon?: LucideIcon;
}

/** A button; with `selected` a checkbox, or a radio when `role` says so. */
export function Chip({
  label,
  detail,
  selected,
  icon: Icon,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  const ink = selected ? 'onPrimary' : 'ink';
  return (
    <Tap
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      {...rest}
      style={[
        styles.chip,
        !detail && styles.inline,
        { backgroundColor: selected ? colors.primary : colors.fillStrong },
        style,
      ]}
    >
      {Icon && <Icon size={16} color={colors[ink]} />}
      <Text variant="strong" color={ink} style={styles.label}>
        {label}
      </Text>
      {!!detail && (
        <Text variant="small" color={selected ? ink : 'soft'}>
          {detail}
        </Text>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: 6,
    borderRadius: RADIUS.field,
  },
  inline: { flexDirection: 'row', gap: 6 },
  label: { flexShrink: 1 },
});
