import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

const CLOSES_AT = 80;

/** A sheet follows a finger on its head, and closes when pulled far enough. */
export function usePullDown(close: () => void): {
  pulled: number;
  grip: ViewProps;
} {
  const from = useRef(0);
  const [pulled, setPulled] = useState(0);
  const distance = (event: GestureResponderEvent): number =>
    Math.max(0, event.nativeEvent.pageY - from.current);
  return {
    pulled,
    grip: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: (event) => {
        from.current = event.nativeEvent.pageY;
      },
      onResponderMove: (event) => setPulled(distance(event)),
      onResponderTerminate: () => setPulled(0),
      onResponderRelease: (event) => {
        setPulled(0);
        if (distance(event) > CLOSES_AT) close();
      },
    },
  };
}
