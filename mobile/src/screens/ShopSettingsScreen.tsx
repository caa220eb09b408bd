import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/common/Button';
import { FormField } from '@/src/components/common/FormField';
import { Screen } from '@/src/components/common/Screen';
import { OwnerOnly } from '@/src/components/shell/OwnerOnly';
import { ShopFields } from '@/src/components/shop/ShopFields';
import { useShopSettings } from '@/src/hooks/settings/useShopSettings';
import { useIsOwner } from '@/src/hooks/useBook';

export function ShopSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, currencyFixed, saveShop } = useShopSettings();
  if (!useIsOwner()) return <OwnerOnly title={t('settings.shop')} />;
  return (
    <Screen
      back
      title={t('settings.shop')}
      footer={
        <Button label={t('common.save')} busy={form.busy} onPress={saveShop} />
      }
    >
      <FormField
        control={form.control}
        name="name"
        label={t('shop.name')}
        autoCapitalize="words"
      />
      <ShopFields control={form.control} currencyFixed={currencyFixed} />
    </Screen>
  );
}
