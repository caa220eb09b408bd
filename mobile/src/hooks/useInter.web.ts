import { Asset } from 'expo-asset';
import { FACES } from '@/src/constants/fonts';

for (const [family, file] of Object.entries(FACES)) {
  const source = `url("${Asset.fromModule(file).uri}")`;
  document.fonts.add(new FontFace(family, source, { display: 'swap' }));
}

/** A browser draws in its own face until Inter arrives. */
export const useInter = (): boolean => true;
