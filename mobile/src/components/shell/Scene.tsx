import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { View } from '@/src/components/host/View';

interface Props {
  covered: boolean;
  children: ReactNode;
}

/**
 * A screen in a browser. Covered, it is out of sight and of the keyboard's
 * reach but keeps its layout and scroll position, so going back costs little.
 */
export function Scene({ covered, children }: Props): ReactElement {
  return (
    <View
      aria-hidden={covered}
      style={[styles.scene, covered && styles.covered]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // A change inside lays out nothing around it.
  scene: { ...StyleSheet.absoluteFillObject, contain: 'strict' } as ViewStyle,
  // Neither is inherited, so nothing inside is restyled.
  covered: { contentVisibility: 'hidden', zIndex: -1 } as ViewStyle,
});
