import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { IconTile } from '@/src/components/common/IconTile';
import { Row } from '@/src/components/common/Row';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';
import { t } from '@/src/i18n';
import { toastError } from '@/src/lib/toast';
import { notifier } from '@/src/services/push/notifier';
import {
  openAlarmSettings,
  openNotificationSettings,
} from '@/src/services/push/settings';
import { askForNotifications } from '@/src/services/reminders';
import { useReminders } from '@/src/store/useReminders';

const TONES = { granted: 'good', unasked: 'done', denied: 'warn' } as const;

/** With `onDecline`, the offer to turn them on can be put off. */
export function NotificationSettings({
  onDecline,
}: {
  onDecline?: () => void;
}): ReactElement | null {
  const permission = useReminders((state) => state.permission);
  if (!permission) return null;
  const limit = notifier.capacity
    ? 'reminders.closedPhone'
    : 'reminders.closedBrowser';
  return (
    <Card>
      <Row gap={SPACE.md} style={styles.head}>
        <IconTile
          icon={permission === 'denied' ? BellOff : Bell}
          tone={TONES[permission]}
        />
        <View style={styles.words}>
          <Text variant="item">{t(`reminders.state.${permission}`)}</Text>
          <Text color="soft">{t(`reminders.hint.${permission}`)}</Text>
        </View>
      </Row>
      {permission === 'unasked' && (
        <Row wrap>
          <Button
            small
            label={t('reminders.allow')}
            onPress={() => void askForNotifications().catch(toastError)}
            style={styles.button}
          />
          {onDecline && (
            <Button
              small
              kind="ghost"
              label={t('reminders.notNow')}
              onPress={onDecline}
              style={styles.button}
            />
          )}
        </Row>
      )}
      {permission === 'denied' && (
        <Button
          small
          kind="secondary"
          label={t('reminders.openSettings')}
          onPress={() => void openNotificationSettings()}
        />
      )}
      {permission === 'granted' && openAlarmSettings && (
        <Button
          small
          kind="secondary"
          label={t('reminders.exactAlarms')}
          onPress={openAlarmSettings}
        />
      )}
      {permission !== 'denied' && (
        <Text variant="small" color="soft">
          {t(limit)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'flex-start' },
  words: { flex: 1 },
  button: { flexGrow: 1 },
});
