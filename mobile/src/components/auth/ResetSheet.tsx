import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/src/components/common/Banner';
import { Button } from '@/src/components/common/Button';
import { FormField } from '@/src/components/common/FormField';
import { Sheet } from '@/src/components/common/Sheet';
import { usePasswordReset } from '@/src/hooks/auth/usePasswordReset';
import { EMAIL_KEYBOARD } from './keyboards';
import { PasswordField } from './PasswordField';

interface Props {
  email: string;
  onClose: () => void;
}

export function ResetSheet({ email, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { form, step, goTo, next } = usePasswordReset(email);
  const { control } = form;
  const asking = step === 'ask';
  return (
    <Sheet
      title={t('auth.reset.title')}
      onClose={onClose}
      footer={
        <Button
          label={t(asking ? 'auth.reset.send' : 'auth.reset.confirm')}
          busy={form.busy}
          onPress={next}
        />
      }
    >
      {step !== 'haveCode' && (
        <Banner
          wrap
          tone={step === 'noMail' ? 'warn' : 'info'}
          text={t(`auth.reset.${step}`)}
        />
      )}
      <FormField
        control={control}
        name="email"
        label={t('auth.email')}
        onSubmitEditing={next}
        {...EMAIL_KEYBOARD}
      />
      {!asking && (
        <>
          <FormField
            control={control}
            name="code"
            label={t('auth.reset.code')}
            inputMode="numeric"
            autoComplete="one-time-code"
          />
          <PasswordField
            isNew
            control={control}
            name="password"
            label={t('auth.reset.newPassword')}
            onSubmitEditing={next}
          />
        </>
      )}
      <Button
        small
        kind="ghost"
        label={t(asking ? 'auth.reset.haveCode' : 'auth.reset.again')}
        onPress={() => goTo(asking ? 'haveCode' : 'ask')}
      />
    </Sheet>
  );
}
