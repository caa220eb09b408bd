import type { Invite } from '@barbershop/rules/records';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { Sheet } from '@/src/components/common/Sheet';
import { Text } from '@/src/components/common/Text';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { toast, toastError } from '@/src/lib/toast';
import { serverAddress } from '@/src/services/server-address';

interface Props {
  invite: Invite;
  onClose: () => void;
}

export function InviteSheet({
  invite: { code, expiresAt },
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useBook((book) => book.shop.name);

  async function copy(): Promise<void> {
    const message = t('team.invite.message', {
      shop,
      code,
      address: serverAddress(),
    });
    if (await setStringAsync(message)) toast(t('team.invite.copied'));
    else toastError(t('common.failed'));
  }

  return (
    <Sheet
      title={t('team.invite.title')}
      onClose={onClose}
      footer={
        <Button icon={Copy} label={t('team.invite.copy')} onPress={copy} />
      }
    >
      <Card>
        <Text
          selectable
          center
          variant="display"
          maxFontSizeMultiplier={1.2}
          testID="invite-code"
          style={styles.code}
        >
          {code}
        </Text>
        <Text center color="soft">
          {t('team.invite.expires', { date: format.date(expiresAt) })}
        </Text>
      </Card>
      <Text color="soft">{t('team.invite.steps')}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 6 } });
