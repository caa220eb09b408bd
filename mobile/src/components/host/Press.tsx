import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { PRESSED_OPACITY, type PressProps } from './props';

export function Press({ style, onPress, ...rest }: PressProps): ReactElement {
  return (
    <Pressable
      {...rest}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } });
