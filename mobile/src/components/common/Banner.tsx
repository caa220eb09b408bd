import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewProps } from '@/src/components/host/props';
import { View } from '@/src/components/host/View';
import { RADIUS, SPACE, type Tone } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props extends ViewProps {
  text: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Words at the end, in place of the chevron. */
  action?: string;
  /** Lets a notice inside a form run to several lines. */
  wrap?: boolean;
  onPress?: () => void;
}

export function Banner({
  text,
  tone = 'info',
  icon: Icon,
  action,
  wrap,
  onPress,
  style,
  ...rest
}: Props): ReactElement {
  const { fill, text: color } = useTheme().tints[tone];
  const look = [styles.banner, { backgroundColor: fill }, style];
  const content = (
    <>
      {Icon && <Icon size={17} color={color} />}
      <Text
        variant="strong"
        numberOfLines={wrap ? undefined : 1}
        style={[styles.text, { color }]}
      >
        {text}
      </Text>
      {action ? (
        <Text variant="strong" style={[styles.action, { color }]}>
          {action}
        </Text>
      ) : (
        onPress && <ChevronRight size={17} color={color} />
      )}
    </>
  );
  return onPress ? (
    <Tap {...rest} onPress={onPress} style={look}>
      {content}
    </Tap>
  ) : (
    <View role="status" {...rest} style={look}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.tile,
  },
  text: { flex: 1 },
  action: { textDecorationLine: 'underline' },
});
