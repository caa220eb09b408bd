import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Dragger } from '@/src/lib/agenda/dragger';

/** On a phone an active gesture already keeps the touch from everything else. */
export function useScrollLock(
  _area: RefObject<View | null>,
  _dragger: Dragger,
): void {}
