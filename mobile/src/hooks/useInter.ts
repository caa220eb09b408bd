import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

const display = FontDisplay.SWAP;
const FACES = {
  Inter_400Regular: { uri: Inter_400Regular, display },
  Inter_600SemiBold: { uri: Inter_600SemiBold, display },
  Inter_800ExtraBold: { uri: Inter_800ExtraBold, display },
};

/** Whether text may be drawn. A browser swaps the face in later; a phone cannot. */
export function useInter(): boolean {
  const [loaded, error] = useFonts(FACES);
  return Platform.OS === 'web' || loaded || error !== null;
}
