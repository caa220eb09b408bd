import { createContext, useContext, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clamp, type Size } from '@/src/lib/agenda/grid';

/** The header, the day strip and the tab bar. */
const FRAME_HEIGHT = 175;

/** The height of whatever else shares the screen with the board. */
export const RoomTaken = createContext(0);

interface BoardSize {
  size: Size;
  zoom: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Estimated until measured, so that the first frame already has the day in it. */
export function useBoardSize(): BoardSize {
  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const taken = FRAME_HEIGHT + useContext(RoomTaken);
  const [size, setSize] = useState({
    width: screen.width - insets.left - insets.right,
    height: screen.height - insets.top - insets.bottom - taken,
  });
  return {
    size,
    zoom: clamp(screen.fontScale, 1, 2),
    onLayout({
      nativeEvent: {
        layout: { width, height },
      },
    }) {
      // A hidden tab measures as nothing.
      if (height > 0 && (width !== size.width || height !== size.height)) {
        setSize({ width, height });
      }
    },
  };
}
