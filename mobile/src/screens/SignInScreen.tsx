import { usePathname } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ADDRESS_KEYBOARD,
  EMAIL_KEYBOARD,
} from '@/src/components/auth/keyboards';
import { PasswordField } from '@/src/components/auth/PasswordField';
import { ResetSheet } from '@/src/components/auth/ResetSheet';
import { Welcome } from '@/src/components/auth/Welcome';
import { Button } from '@/src/components/common/Button';
import { FormField } from '@/src/components/common/FormField';
import { Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { Text } from '@/src/components/common/Text';
import {
  ASKS_FOR_SERVER,
  type Entrance,
  useSignIn,
} from '@/src/hooks/auth/useSignIn';

/** Sign in and Sign up share one form, so switching keeps what was typed. */
export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const linkedToSignUp = usePathname() === '/sign-up';
  const [entrance, setEntrance] = useState<Entrance>(
    linkedToSignUp ? 'signup' : 'login',
  );
  const other = entrance === 'login' ? 'signup' : 'login';
  const { form, enter, resetFor, openReset, closeReset } = useSignIn(entrance);
  const { control } = form;

  return (
    <Screen>
      <Welcome />
      <Text role="heading" variant="heading">
        {t(`auth.${entrance}.title`)}
      </Text>
      {ASKS_FOR_SERVER && (
        <FormField
          control={control}
          name="server"
          label={t('auth.server')}
          hint={t('auth.serverHint')}
          placeholder={t('auth.serverExample')}
          {...ADDRESS_KEYBOARD}
        />
      )}
      <FormField
        control={control}
        name="email"
        label={t('auth.email')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
        {...EMAIL_KEYBOARD}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        isNew={entrance === 'signup'}
        onSubmitEditing={enter}
      />
      <Button
        label={t(`auth.${entrance}.action`)}
        busy={form.busy}
        onPress={enter}
      />
      <Row spread wrap>
        <Text color="soft">{t(`auth.${other}.prompt`)}</Text>
        <Button
          small
          kind="secondary"
          label={t(`auth.${other}.action`)}
          onPress={() => setEntrance(other)}
        />
      </Row>
      {entrance === 'login' && (
        <Button
          small
          kind="ghost"
          label={t('auth.reset.open')}
          onPress={openReset}
        />
      )}
      {resetFor !== null && (
        <ResetSheet email={resetFor} onClose={closeReset} />
      )}
    </Screen>
  );
}
