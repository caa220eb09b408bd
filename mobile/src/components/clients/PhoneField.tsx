import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { Banner } from '@/src/components/common/Banner';
import { FormField } from '@/src/components/common/FormField';
import { useBook } from '@/src/hooks/useBook';
import { t } from '@/src/i18n';
import { sharingNumber, type ClientValues } from '@/src/lib/client-form';

interface Props {
  control: Control<ClientValues>;
  clientId: string;
}

const MOST_NAMED = 3;

export function PhoneField({ control, clientId }: Props): ReactElement {
  const typed = useWatch({ control, name: 'phone' });
  const clients = useBook((book) => book.clients);
  const shop = useBook((book) => book.shop);
  const names = sharingNumber({ clients, shop }, typed, clientId)
    .slice(0, MOST_NAMED)
    .map((client) => client.name)
    .join(', ');
  return (
    <>
      <FormField
        control={control}
        name="phone"
        label={t('clients.form.phone')}
        inputMode="tel"
        autoComplete="off"
      />
      {!!names && <Banner wrap text={t('clients.form.shared', { names })} />}
    </>
  );
}
