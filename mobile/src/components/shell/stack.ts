import { Platform } from 'react-native';
import { sceneLayout } from './Scene';

export const STACK = {
  screenLayout: sceneLayout,
  screenOptions: {
    headerShown: false,
    // Under an opaque screen the web drops the layout, and a list mounts every row.
    presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
  },
} as const;
