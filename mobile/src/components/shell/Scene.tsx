import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { View } from '@/src/components/host/View';

/**
 * In a browser a covered screen keeps its layout and scroll position, so going
 * back costs nothing. This takes it out of sight and of the keyboard's reach.
 */
function Scene({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  return (
    <View style={[styles.scene, !focused && styles.covered]}>{children}</View>
  );
}

export const sceneLayout =
  Platform.OS === 'web'
    ? ({ children }: { children: ReactNode }): ReactElement => (
        <Scene>{children}</Scene>
      )
    : undefined;

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // Unlike `visibility`, it is not inherited, so nothing inside is restyled.
  covered: { contentVisibility: 'hidden' } as ViewStyle,
});
