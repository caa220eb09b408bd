import {
  resetBody,
  type ResetBody,
  resetRequestBody,
  type ResetRequestReply,
} from '@barbershop/rules/schemas/accounts';
import { useState } from 'react';
import { z } from 'zod';
import { useZodForm, type ZodForm } from '@/src/hooks/useZodForm';
import { blame } from '@/src/lib/blame';
import { device } from '@/src/services/device';

const emailOnly = resetRequestBody.extend({
  code: z.string(),
  password: z.string(),
});

const postReset = <Reply>(body: object): Promise<Reply> =>
  device.request({ method: 'POST', path: '/auth/reset', body });

type Step = 'ask' | 'mailed' | 'noMail' | 'haveCode';

interface PasswordReset {
  form: ZodForm<ResetBody, ResetBody>;
  step: Step;
  goTo: (step: Step) => void;
  next: () => void;
}

export function usePasswordReset(typedEmail: string): PasswordReset {
  const [step, goTo] = useState<Step>('ask');
  const form = useZodForm(step === 'ask' ? emailOnly : resetBody, {
    email: typedEmail,
    code: '',
    password: '',
  });
  const next = form.submit(async ({ email, code, password }) => {
    if (step === 'ask') {
      const { mail } = await postReset<ResetRequestReply>({ email });
      return goTo(mail ? 'mailed' : 'noMail');
    }
    await postReset({ email, code, password }).catch(
      blame('code', 400, 401, 422),
    );
    await device.signIn('login', { email, password });
  });
  return { form, step, goTo, next };
}
