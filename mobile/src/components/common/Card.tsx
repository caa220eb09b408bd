import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewProps } from '@/src/components/host/props';
import { View } from '@/src/components/host/View';
import { RADIUS, SHADOW, SPACE } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { Tap } from './Tap';

interface Props extends ViewProps {
  /** The colour of a stripe down the left edge. */
  accent?: string;
  selected?: boolean;
  /** For list rows, which bring their own padding. */
  flush?: boolean;
  onPress?: () => void;
}

export function Card({
  accent,
  selected,
  flush,
  onPress,
  style,
  children,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  const look = [
    styles.card,
    flush ? styles.flush : styles.padded,
    { backgroundColor: colors.card, borderColor: colors.line },
    selected && [
      styles.selected,
      { borderColor: colors.primary, outlineColor: colors.primary },
    ],
    style,
  ];
  const content = (
    <>
      {!!accent && (
        <View style={[styles.accent, { backgroundColor: accent }]} />
      )}
      {children}
    </>
  );
  return onPress ? (
    <Tap {...rest} onPress={onPress} style={look}>
      {content}
    </Tap>
  ) : (
    <View {...rest} style={look}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: 'hidden',
    boxShadow: SHADOW.card,
  },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  flush: { paddingVertical: SPACE.xs },
  // An outline thickens the border without moving the content.
  selected: { outlineWidth: 1, outlineStyle: 'solid' },
  accent: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 4 },
});
