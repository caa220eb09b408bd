import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/src/components/host/View';
import { useTheme } from '@/src/hooks/useTheme';
import { Text } from './Text';

interface Props {
  name: string;
  size?: number;
  /** A barber's own colour, drawn as a ring so that any colour stays readable. */
  colour?: string;
}

export function initialsOf(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(([first]) => first);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

export function Avatar({ name, size = 44, colour }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: colors.fillStrong,
          borderColor: colour ?? colors.fillStrong,
        },
      ]}
    >
      <Text
        variant="strong"
        allowFontScaling={false}
        style={{ fontSize: Math.max(11, size * 0.34), lineHeight: size * 0.6 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
});
