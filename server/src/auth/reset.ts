/** Password reset by a short-lived code that works once. */
import { randomInt } from 'node:crypto';
import { againstRule } from '@barbershop/rules/refusal';
import {
  RESET_CODE_DIGITS,
  type ResetBody,
} from '@barbershop/rules/schemas/accounts';
import { MINUTE } from '@barbershop/rules/time';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { findUser } from './accounts';
import { hashSecret, matchesSecret } from './passwords';

export const RESET_CODE_MINUTES = 30;
const GUESSES_PER_CODE = 10;

/** Replaces any earlier code. Null if there is no such account. */
export async function createResetCode(
  db: Db,
  now: number,
  email: string,
): Promise<string | null> {
  const user = await findUser(db, email);
  if (!user) return null;
  const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(
    RESET_CODE_DIGITS,
    '0',
  );
  const fresh = {
    hash: await hashSecret(code),
    attempts: 0,
    expires_at: now + RESET_CODE_MINUTES * MINUTE,
  };
  await db
    .insertInto('reset_codes')
    .values({ user_id: user.id, ...fresh })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(fresh))
    .execute();
  return code;
}

const wrongCode = () =>
  againstRule('reset_code', 'That code is wrong or has expired', 'code');

/** Sets the password and ends all of the account's sign-ins. */
export async function resetPassword(
  { store, now, accessTokens }: Context,
  { email, code, password }: ResetBody,
): Promise<void> {
  // The guess is counted before it is judged, so simultaneous ones count too.
  const held = await store.db
    .updateTable('reset_codes')
    .set((row) => ({ attempts: row('attempts', '+', 1) }))
    .where('user_id', '=', (query) =>
      query.selectFrom('users').select('id').where('email', '=', email),
    )
    .where('attempts', '<', GUESSES_PER_CODE)
    .where('expires_at', '>', now())
    .returning(['user_id', 'hash'])
    .executeTakeFirst();
  const matches = await matchesSecret(held?.hash, code);
  if (!held || !matches) throw wrongCode();

  const userId = held.user_id;
  const password_hash = await hashSecret(password);
  await store.write(async (db) => {
    const spent = await db
      .deleteFrom('reset_codes')
      .where('user_id', '=', userId)
      .where('hash', '=', held.hash)
      .returning('user_id')
      .executeTakeFirst();
    if (!spent) throw wrongCode();
    await db
      .updateTable('users')
      .set({ password_hash })
      .where('id', '=', userId)
      .execute();
    await db
      .deleteFrom('refresh_tokens')
      .where('user_id', '=', userId)
      .execute();
  });
  accessTokens.recheck(userId);
}
