import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewProps } from '@/src/components/host/props';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { IconTile } from './IconTile';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props extends ViewProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
  /** Makes the row a radio button, ticked when true. */
  selected?: boolean;
  danger?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  selected,
  danger,
  onPress,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  const leadsOn = onPress && selected === undefined && trailing === undefined;
  const content = (
    <>
      {icon ? (
        <IconTile icon={icon} tone={danger ? 'bad' : undefined} />
      ) : (
        leading
      )}
      <View style={styles.words}>
        <Text variant="item" color={danger ? 'danger' : 'ink'}>
          {title}
        </Text>
        {!!subtitle && <Text color="soft">{subtitle}</Text>}
      </View>
      {!!value && (
        <Text variant="item" tabular>
          {value}
        </Text>
      )}
      {trailing}
      {selected && <Check size={20} strokeWidth={3} color={colors.primary} />}
      {leadsOn && <ChevronRight size={18} color={colors.outline} />}
    </>
  );
  return onPress ? (
    <Tap
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      {...rest}
      onPress={onPress}
      style={[styles.row, style]}
    >
      {content}
    </Tap>
  ) : (
    <View {...rest} style={[styles.row, style]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
  },
  words: { flex: 1 },
});
