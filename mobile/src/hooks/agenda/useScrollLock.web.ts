import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

/** A browser scrolls under a carried booking unless a non-passive listener says no. */
export function useScrollLock(
  area: RefObject<View | null>,
  drag: { carrying: boolean },
): void {
  useEffect(() => {
    const element = area.current as unknown as HTMLElement;
    const lock = (event: TouchEvent): void => {
      if (drag.carrying && event.cancelable) event.preventDefault();
    };
    element.addEventListener('touchmove', lock, { passive: false });
    return () => element.removeEventListener('touchmove', lock);
  }, [area, drag]);
}
