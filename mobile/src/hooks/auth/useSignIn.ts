import { signInBody, signUpBody } from '@barbershop/rules/schemas/accounts';
import { useState } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod';
import { useZodForm, type ZodForm } from '@/src/hooks/useZodForm';
import { blame } from '@/src/lib/blame';
import { toastError } from '@/src/lib/toast';
import { device } from '@/src/services/device';
import { serverAddress, setServerAddress } from '@/src/services/server-address';

export type Entrance = 'login' | 'signup';

const SCHEMAS = {
  login: signInBody.extend({ server: z.string() }),
  signup: signUpBody.extend({ server: z.string() }),
};
type Values = z.input<typeof SCHEMAS.login>;

/** The web app belongs to the server that served it. */
export const ASKS_FOR_SERVER = Platform.OS !== 'web';

async function connectTo(server: string): Promise<void> {
  if (ASKS_FOR_SERVER) await setServerAddress(server);
}

interface SignIn {
  form: ZodForm<Values, Values>;
  enter: () => void;
  /** The e-mail that a password reset starts with, while one is open. */
  resetFor: string | null;
  openReset: () => void;
  closeReset: () => void;
}

export function useSignIn(entrance: Entrance): SignIn {
  const form = useZodForm(SCHEMAS[entrance], {
    server: serverAddress(),
    email: '',
    password: '',
  });
  const [resetFor, setResetFor] = useState<string | null>(null);
  return {
    form,
    enter: form.submit(async ({ server, ...credentials }) => {
      await connectTo(server);
      await device
        .signIn(entrance, credentials)
        .catch(blame('password', 401))
        .catch(blame('email', 409));
    }),
    resetFor,
    openReset: () =>
      connectTo(form.getValues('server')).then(
        () => setResetFor(form.getValues('email')),
        toastError,
      ),
    closeReset: () => setResetFor(null),
  };
}
