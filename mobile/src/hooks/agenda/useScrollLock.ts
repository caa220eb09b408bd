import type { RefObject } from 'react';
import type { View } from 'react-native';

/** On a phone an active gesture already keeps the touch from the scroll views. */
export function useScrollLock(
  _area: RefObject<View | null>,
  _drag: { carrying: boolean },
): void {}
