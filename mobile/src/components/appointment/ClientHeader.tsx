import { DELETED_CLIENT } from '@barbershop/rules/clients';
import { formatPhone } from '@barbershop/rules/phone';
import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Avatar } from '@/src/components/common/Avatar';
import { IconButton } from '@/src/components/common/IconButton';
import { Row } from '@/src/components/common/Row';
import { Tap } from '@/src/components/common/Tap';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';
import { useBook } from '@/src/hooks/useBook';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';
import { toastError } from '@/src/lib/toast';

interface Props {
  clientId: string;
  /** False in the first frame, which does not wait for the phone library to load. */
  settled: boolean;
}

const call = (phone: string): void =>
  void Linking.openURL(`tel:${phone}`).catch(() =>
    toastError(t('appointment.callFailed')),
  );

export function ClientHeader({ clientId, settled }: Props): ReactElement {
  const { tints } = useTheme();
  const client = useBook((book) => book.clients.get(clientId));
  const country = useBook((book) => book.shop.country);
  if (!client || client.deletedAt) {
    return (
      <Text variant="heading" color="soft">
        {DELETED_CLIENT}
      </Text>
    );
  }
  const { name, phone, figures } = client;
  return (
    <Row>
      <Tap
        accessibilityHint={t('appointment.openClient')}
        onPress={() => router.push(`/client/${clientId}`)}
        style={styles.client}
      >
        <Avatar name={name} size={52} />
        <View style={styles.words}>
          <Text variant={name.length > 28 ? 'subheading' : 'heading'}>
            {name}
          </Text>
          <Text color="soft">
            {(phone && settled ? formatPhone(phone, country) : phone) ??
              t('texts.noPhone')}
            {' · '}
            {figures.completed
              ? t('appointment.visits', { count: figures.completed })
              : t('appointment.firstVisit')}
          </Text>
          {figures.noShow > 0 && (
            <Text variant="smallStrong" style={{ color: tints.warn.text }}>
              {t('appointment.noShows', { count: figures.noShow })}
            </Text>
          )}
        </View>
      </Tap>
      {!!phone && (
        <IconButton
          kind="filled"
          icon={Phone}
          label={t('appointment.call')}
          onPress={() => call(phone)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  client: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  words: { flex: 1 },
});
