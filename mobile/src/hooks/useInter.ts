import { useFonts } from 'expo-font';
import { FACES } from '@/src/constants/fonts';

/** Whether text may be drawn. A phone cannot swap the face in later. */
export function useInter(): boolean {
  const [loaded, error] = useFonts(FACES);
  return loaded || error !== null;
}
