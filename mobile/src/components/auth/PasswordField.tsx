import { LIMITS } from '@barbershop/rules/limits';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormField,
  type FormFieldProps,
} from '@/src/components/common/FormField';
import { IconButton } from '@/src/components/common/IconButton';

export function PasswordField<Values extends FieldValues, Parsed>({
  isNew,
  ...field
}: FormFieldProps<Values, Parsed> & { isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <FormField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      hint={
        isNew
          ? t('auth.passwordHint', { count: LIMITS.passwordLength.min })
          : undefined
      }
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          label={t(shown ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
