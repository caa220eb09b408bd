import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/src/components/common/Banner';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { FormField } from '@/src/components/common/FormField';
import { IconButton } from '@/src/components/common/IconButton';
import { Row } from '@/src/components/common/Row';
import { Text } from '@/src/components/common/Text';
import { SPACE } from '@/src/constants/theme';
import type { BookingForm } from '@/src/hooks/booking/useBookingForm';
import { t } from '@/src/i18n';
import { sharingNumber } from '@/src/lib/client-form';

interface Props {
  form: BookingForm;
  onCancel: () => void;
}

export function NewClientFields({ form, onCancel }: Props): ReactElement {
  const { book, values, control } = form;
  // The keyboard goes to whatever the search did not already give.
  const [asked] = useState(values.name ? values.phone || 'phone' : 'name');
  const [other] = sharingNumber(book, values.phone, values.clientId ?? '');
  return (
    <Card selected style={styles.card}>
      <Row spread style={styles.head}>
        <Text variant="item">{t('booking.client.add')}</Text>
        <IconButton
          icon={X}
          label={t('booking.client.change')}
          onPress={onCancel}
        />
      </Row>
      <FormField
        control={control}
        name="name"
        label={t('booking.client.name')}
        autoFocus={asked === 'name'}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <FormField
        control={control}
        name="phone"
        label={t('booking.client.phone')}
        hint={values.phone ? undefined : t('booking.client.phoneHint')}
        autoFocus={asked === 'phone'}
        inputMode="tel"
        autoComplete="off"
      />
      {other && (
        <>
          <Banner
            wrap
            icon={Info}
            text={t('booking.client.sharedPhone', { name: other.name })}
          />
          <Button
            small
            kind="secondary"
            label={t('booking.client.useExisting', { name: other.name })}
            onPress={() => form.chooseClient(other)}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  head: { marginVertical: -SPACE.sm, marginRight: -SPACE.sm },
});
