import type { Payment } from '@barbershop/rules/records';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/common/Button';
import { IconTile } from '@/src/components/common/IconTile';
import { Screen } from '@/src/components/common/Screen';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { t } from '@/src/i18n';
import { payerName } from '@/src/lib/takings';

export function Charged({ payment }: { payment: Payment }): ReactElement {
  const format = useFormat();
  const payer = useBook((book) => payerName(book, payment));
  const { appointmentId: id, total, method } = payment;
  return (
    <Screen>
      <View role="alert" style={styles.receipt}>
        <IconTile icon={Check} tone="good" size={72} />
        <Text role="heading" variant="title" center>
          {t('finance.charge.paid', { total: format.money(total) })}
        </Text>
        <Text variant="item" color="soft" center>
          {payer} · {t(`finance.method.${method}`)}
        </Text>
      </View>
      <View style={styles.actions}>
        {id && (
          <Button
            icon={CalendarPlus}
            label={t('finance.charge.bookAgain')}
            onPress={() =>
              router.replace({ pathname: '/book-again', params: { id } })
            }
          />
        )}
        <Button
          kind={id ? 'secondary' : 'primary'}
          label={t('common.done')}
          onPress={() => router.dismissAll()}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  receipt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
  },
  // Clear of where the Charge button was, so that a double tap lands on nothing.
  actions: { gap: SPACE.sm, paddingBottom: SPACE.xxl + SPACE.lg },
});
