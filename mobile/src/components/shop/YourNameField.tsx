import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormField,
  type FormFieldProps,
} from '@/src/components/common/FormField';

export function YourNameField<Values extends FieldValues, Parsed>(
  field: Omit<FormFieldProps<Values, Parsed>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('shop.yourName')}
      hint={t('shop.yourNameHint')}
      autoCapitalize="words"
      autoComplete="name"
      {...field}
    />
  );
}
