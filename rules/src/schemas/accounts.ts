/** The bodies of the `/auth` routes, which the app's forms check too. */
import { z } from 'zod';
import { LIMITS } from '../limits';

const LONGEST_EMAIL = 254;
const { min, max } = LIMITS.passwordLength;

export const RESET_CODE_DIGITS = 8;

export const email = z
  .string('Enter your e-mail')
  .trim()
  .toLowerCase()
  .min(1, 'Enter your e-mail')
  .max(LONGEST_EMAIL, { error: 'That e-mail is too long', abort: true })
  // Wide on purpose, but with nothing that mail software reads as a list.
  .regex(
    /^[^\s\p{Cc}@<>(),;:"\\]+@(?:[^\s\p{Cc}@<>(),;:"\\.]+\.)+[^\s\p{Cc}@<>(),;:"\\.]+$/u,
    'Enter an e-mail like name@example.com',
  );

const typedPassword = z
  .string('Enter your password')
  .max(max, `Use at most ${max} characters`);

export const newPassword = typedPassword.min(
  min,
  `Use at least ${min} characters`,
);

const resetCode = z
  .string('Enter the code')
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${RESET_CODE_DIGITS}}$`),
    `The code has ${RESET_CODE_DIGITS} digits`,
  );

export const signUpBody = z.object({ email, password: newPassword });

export const signInBody = z.object({
  email,
  password: typedPassword.min(1, 'Enter your password'),
});

/** For `/auth/refresh` and `/auth/logout`. */
export const refreshBody = z.object({
  refreshToken: z.string('A refresh token is required').min(1).max(200),
});

/** The first step of a reset, which asks for a code. */
export const resetRequestBody = z.object({ email });

/** The second step, which spends the code. */
export const resetBody = z.object({
  email,
  code: resetCode,
  password: newPassword,
});

export const tokensReply = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});

/** `mail` says whether this server can send mail at all. */
export const resetRequestReply = z.object({ mail: z.boolean() });

export type Credentials = z.infer<typeof signInBody>;
export type ResetBody = z.infer<typeof resetBody>;
export type ResetRequestReply = z.infer<typeof resetRequestReply>;
