import { t } from '@/src/i18n';
import { choose } from '@/src/lib/dialog';

/** A page cannot open the browser's settings, so it says where they are. */
export const openNotificationSettings = (): Promise<unknown> =>
  choose({
    title: t('reminders.browser.title'),
    message: t(
      'Notification' in window
        ? 'reminders.browser.steps'
        : 'reminders.browser.install',
    ),
    choices: [],
    cancelLabel: t('common.close'),
  });

export const openAlarmSettings = null;
