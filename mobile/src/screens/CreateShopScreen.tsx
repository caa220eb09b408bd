import { DEFAULT_HOURS } from '@barbershop/rules/hours';
import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { FormField } from '@/src/components/common/FormField';
import { FormToggle } from '@/src/components/common/FormToggle';
import { ListRow } from '@/src/components/common/ListRow';
import { Screen } from '@/src/components/common/Screen';
import { AccountSection } from '@/src/components/settings/AccountSection';
import { ShopFields } from '@/src/components/shop/ShopFields';
import { YourNameField } from '@/src/components/shop/YourNameField';
import { useZodForm } from '@/src/hooks/useZodForm';
import { nameFromEmail } from '@/src/lib/name-from-email';
import { regionOfDevice } from '@/src/lib/regions';
import { shopForm } from '@/src/lib/shop-form';
import { createShop } from '@/src/services/account';
import { useDevice } from '@/src/store/useDevice';

export function CreateShopScreen(): ReactElement {
  const { t } = useTranslation();
  const email = useDevice((state) => state.email);
  const { control, busy, submit } = useZodForm(shopForm, {
    ...regionOfDevice(),
    name: '',
    displayName: nameFromEmail(email),
    bookable: true,
    openingHours: DEFAULT_HOURS,
    reminderLeadHours: '24',
  });

  return (
    <Screen
      title={t('shop.create.title')}
      footer={
        <Button
          label={t('shop.create.action')}
          busy={busy}
          onPress={submit(createShop)}
        />
      }
    >
      <Card flush>
        <ListRow
          icon={Ticket}
          title={t('shop.create.invited')}
          subtitle={t('shop.create.invitedHint')}
          onPress={() => router.push('/join-shop')}
        />
      </Card>
      <FormField
        control={control}
        name="name"
        label={t('shop.name')}
        autoCapitalize="words"
      />
      <YourNameField control={control} name="displayName" />
      <FormToggle
        control={control}
        name="bookable"
        label={t('shop.takesClients')}
        hint={t('shop.takesClientsHint')}
      />
      <ShopFields control={control} />
      <AccountSection />
    </Screen>
  );
}
