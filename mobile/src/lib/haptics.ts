import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const feel = (play: () => Promise<void>) => (): void => {
  // A phone without a motor rejects, which is no reason to tell anyone.
  if (Platform.OS !== 'web') play().catch(() => undefined);
};

export const haptics = {
  tick: feel(() => Haptics.selectionAsync()),
  lift: feel(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  success: feel(() =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  ),
  refuse: feel(() =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  ),
};
