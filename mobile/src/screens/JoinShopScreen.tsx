import { inviteRedemption } from '@barbershop/rules/schemas/shops';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/common/Button';
import { FormField } from '@/src/components/common/FormField';
import { Screen } from '@/src/components/common/Screen';
import { Text } from '@/src/components/common/Text';
import { AccountSection } from '@/src/components/settings/AccountSection';
import { YourNameField } from '@/src/components/shop/YourNameField';
import { useZodForm } from '@/src/hooks/useZodForm';
import { blame } from '@/src/lib/blame';
import { nameFromEmail } from '@/src/lib/name-from-email';
import { device } from '@/src/services/device';
import { useDevice } from '@/src/store/useDevice';

export function JoinShopScreen(): ReactElement {
  const { t } = useTranslation();
  const displayName = useDevice((state) => nameFromEmail(state.email));
  const { control, busy, submit } = useZodForm(inviteRedemption, {
    code: '',
    displayName,
  });
  const join = submit((invite) =>
    device.joinShop(invite).catch(blame('code', 400, 422)),
  );

  return (
    <Screen
      back
      title={t('shop.join.title')}
      footer={
        <Button label={t('shop.join.action')} busy={busy} onPress={join} />
      }
    >
      <Text color="soft">{t('shop.join.lead')}</Text>
      <FormField
        control={control}
        name="code"
        label={t('shop.join.code')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={join}
      />
      <YourNameField
        control={control}
        name="displayName"
        onSubmitEditing={join}
      />
      <AccountSection />
    </Screen>
  );
}
