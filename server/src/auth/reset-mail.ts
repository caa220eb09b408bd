import { createTransport } from 'nodemailer';
import type { Context } from '../context';
import { RESET_CODE_MINUTES, createResetCode } from './reset';

export async function mailResetCode(
  { config: { mail }, store, now }: Context,
  email: string,
): Promise<void> {
  // Without mail, a new code would only void the one the operator gave out.
  if (!mail) return;
  const code = await createResetCode(store.db, now(), email);
  if (!code) return;
  await createTransport(mail.url).sendMail({
    from: mail.from,
    to: { name: '', address: email },
    subject: 'Your Barbershop reset code',
    text: [
      `Your code is ${code}`,
      `Enter it in the app within ${RESET_CODE_MINUTES} minutes to choose a new password.`,
      'If you did not ask for it, ignore this message. Your password stays as it is.',
    ].join('\n\n'),
  });
}
