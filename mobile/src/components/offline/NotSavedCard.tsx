import type { NotSaved } from '@barbershop/sync/outbox';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/src/components/common/Banner';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { useBook } from '@/src/hooks/useBook';
import { t } from '@/src/i18n';
import { appointmentHref } from '@/src/lib/appointment-href';
import { changeWords, whenIn } from '@/src/lib/change-words';
import { toastError } from '@/src/lib/toast';
import { device } from '@/src/services/device';

export function NotSavedCard({ loss }: { loss: NotSaved }): ReactElement {
  const book = useBook((whole) => whole);
  const { change, message, at, opId } = loss;
  const { what, details } = changeWords(book, change);
  const booking = book.appointments.get(
    change.table === 'payments' && 'create' in change
      ? (change.create.appointmentId ?? '')
      : change.id,
  );
  return (
    <Card role="group" aria-label={what}>
      <View style={styles.words}>
        <Text variant="label" color="soft">
          {t('offline.notSaved.madeAt', { when: whenIn(book, at) })}
        </Text>
        <Text variant="item">{what}</Text>
        {details.length > 0 && (
          <Text selectable color="soft">
            {details.join(' · ')}
          </Text>
        )}
      </View>
      <Banner wrap tone="bad" icon={CircleAlert} text={message} />
      <Row wrap>
        {booking && (
          <Button
            small
            kind="secondary"
            label={t('offline.notSaved.open')}
            onPress={() => router.push(appointmentHref(booking.id))}
            style={styles.half}
          />
        )}
        <Button
          small
          kind="secondary"
          label={t('offline.notSaved.dismiss')}
          onPress={() => void device.engine?.dismiss(opId).catch(toastError)}
          style={styles.half}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { gap: 2 },
  half: { flexGrow: 1 },
});
