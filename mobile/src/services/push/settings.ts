import { Linking, Platform } from 'react-native';

export const openNotificationSettings = (): Promise<unknown> =>
  Linking.openSettings();

/** Android 12 and later may fire an hour late unless exact alarms are allowed. */
export const openAlarmSettings =
  Platform.OS === 'android' && Platform.Version >= 31
    ? (): Promise<void> =>
        Linking.sendIntent(
          'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
        ).catch(() => Linking.openSettings())
    : null;
