import { useWindowDimensions } from 'react-native';

/** How many times such as "10:30 AM" fit side by side. */
export function useTimeColumns(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(2, Math.min(4, Math.floor(width / fontScale / 90)));
}
