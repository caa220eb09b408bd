import { name } from '@barbershop/rules/schemas/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '@/src/components/common/Banner';
import { Button } from '@/src/components/common/Button';
import { FormField } from '@/src/components/common/FormField';
import { FormToggle } from '@/src/components/common/FormToggle';
import { Sheet } from '@/src/components/common/Sheet';
import { useZodForm } from '@/src/hooks/useZodForm';
import { blame } from '@/src/lib/blame';
import { eraseMyData } from '@/src/services/account';

const schema = z.object({ shopName: name, accountToo: z.boolean() });

interface Props {
  shop: string;
  onClose: () => void;
}

export function EraseShopSheet({ shop, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, busy, submit } = useZodForm(schema, {
    shopName: '',
    accountToo: false,
  });
  const erase = submit((body) =>
    eraseMyData(body).catch(blame('shopName', 400, 422)),
  );
  return (
    <Sheet
      title={t('settings.erase.data')}
      onClose={onClose}
      footer={
        <Button
          kind="danger"
          label={t('settings.erase.confirm')}
          busy={busy}
          onPress={erase}
        />
      }
    >
      <Banner wrap tone="bad" text={t('settings.erase.owner', { shop })} />
      <FormField
        control={control}
        name="shopName"
        label={t('settings.erase.typeName')}
        hint={shop}
        autoCorrect={false}
        autoComplete="off"
      />
      <FormToggle
        control={control}
        name="accountToo"
        label={t('settings.erase.accountToo')}
        hint={t('settings.erase.accountTooHint')}
      />
    </Sheet>
  );
}
