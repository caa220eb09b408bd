import { randomUUID } from 'node:crypto';
import type { Tokens } from '@barbershop/rules/protocol';
import { Refusal } from '@barbershop/rules/refusal';
import type { Credentials } from '@barbershop/rules/schemas/accounts';
import type { Context } from '../context';
import type { Db, Tables } from '../db/tables';
import { hashSecret, matchesSecret } from './passwords';
import { startSignIn, tokensOf } from './sign-ins';

export const findUser = (
  db: Db,
  email: string,
): Promise<Tables['users'] | undefined> =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();

export async function signUp(
  context: Context,
  { email, password }: Credentials,
): Promise<Tokens> {
  const user = {
    id: randomUUID(),
    email,
    password_hash: await hashSecret(password),
    created_at: context.now(),
  };
  const granted = await context.store.write(async (db) => {
    const created = await db
      .insertInto('users')
      .values(user)
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created) {
      const message = 'This e-mail already has an account';
      throw new Refusal(409, 'email_taken', message, 'email');
    }
    return startSignIn(db, context.now(), user.id);
  });
  return tokensOf(context, granted);
}

const wrongCredentials = () =>
  new Refusal(401, 'wrong_credentials', 'Wrong e-mail or password', 'password');

export async function signIn(
  context: Context,
  { email, password }: Credentials,
): Promise<Tokens> {
  const user = await findUser(context.store.db, email);
  const matches = await matchesSecret(user?.password_hash, password);
  if (!user || !matches) throw wrongCredentials();

  const granted = await context.store.write(async (db) => {
    // The account may have been reset or deleted while the hash was checked.
    const unchanged = await db
      .updateTable('users')
      .set({ password_hash: user.password_hash })
      .where('id', '=', user.id)
      .where('password_hash', '=', user.password_hash)
      .returning('id')
      .executeTakeFirst();
    if (!unchanged) throw wrongCredentials();
    return startSignIn(db, context.now(), user.id);
  });
  return tokensOf(context, granted);
}
