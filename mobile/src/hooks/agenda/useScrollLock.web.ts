import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import type { Dragger } from '@/src/lib/agenda/dragger';

/**
 * Unless a non-passive listener says no, a browser scrolls under a carried
 * booking, and ends a hold by clicking whatever has opened under the finger.
 */
export function useScrollLock(
  area: RefObject<View | null>,
  dragger: Dragger,
): void {
  useEffect(() => {
    const element = area.current as unknown as HTMLElement;
    const listening = new AbortController();
    const refuse = (
      type: 'touchmove' | 'touchend',
      when: () => boolean,
    ): void =>
      element.addEventListener(
        type,
        (event) => {
          if (when() && event.cancelable) event.preventDefault();
        },
        { passive: false, signal: listening.signal },
      );
    refuse('touchmove', () => dragger.carrying);
    refuse('touchend', () => dragger.claimed);
    return () => listening.abort();
  }, [area, dragger]);
}
