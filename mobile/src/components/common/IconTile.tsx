import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/src/components/host/View';
import type { Tone } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon: Icon, tone, size = 40 }: Props): ReactElement {
  const { colors, tints } = useTheme();
  const { fill, text } = tone
    ? tints[tone]
    : { fill: colors.fillStrong, text: colors.ink };
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: fill,
        },
      ]}
    >
      <Icon size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
