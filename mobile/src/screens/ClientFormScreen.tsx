import { LIMITS } from '@barbershop/rules/limits';
import type { ReactElement } from 'react';
import { BirthdayField } from '@/src/components/clients/BirthdayField';
import { FavouriteFields } from '@/src/components/clients/FavouriteFields';
import { PhoneField } from '@/src/components/clients/PhoneField';
import { Button } from '@/src/components/common/Button';
import { FormField } from '@/src/components/common/FormField';
import { Screen } from '@/src/components/common/Screen';
import { useClientForm } from '@/src/hooks/clients/useClientForm';
import { t } from '@/src/i18n';

export function ClientFormScreen(): ReactElement {
  const { id, isNew, control, focusPhone, saveClient } = useClientForm();
  return (
    <Screen
      back
      title={t(isNew ? 'clients.add' : 'clients.form.edit')}
      footer={<Button label={t('common.save')} onPress={saveClient} />}
    >
      <FormField
        control={control}
        name="name"
        label={t('clients.form.name')}
        autoFocus={isNew}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={focusPhone}
      />
      <PhoneField control={control} clientId={id} />
      <BirthdayField control={control} />
      <FormField
        control={control}
        name="preferences"
        label={t('clients.form.preferences')}
        placeholder={t('clients.form.preferencesHint')}
        maxLength={LIMITS.noteLength}
        multiline
      />
      <FavouriteFields control={control} />
    </Screen>
  );
}
