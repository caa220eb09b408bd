/**
 * A sign-in is a chain of refresh tokens, of which only hashes are stored. Each
 * refresh gives a new token, and the old one works until a newer one is used.
 * So a phone whose reply was lost, or that asked twice at once, stays signed in.
 */
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Tokens } from '@barbershop/rules/protocol';
import { Refusal } from '@barbershop/rules/refusal';
import { DAY } from '@barbershop/rules/time';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import type { SignIn } from './access-tokens';

const UNUSED_LIFETIME = 180 * DAY;

const digest = (token: string) =>
  createHash('sha256').update(token).digest('base64url');

export interface Grant extends SignIn {
  refreshToken: string;
}

async function grant(
  db: Db,
  now: number,
  signIn: SignIn,
  generation: number,
): Promise<Grant> {
  const refreshToken = randomBytes(32).toString('base64url');
  await db
    .insertInto('refresh_tokens')
    .values({
      hash: digest(refreshToken),
      user_id: signIn.userId,
      sign_in_id: signIn.signInId,
      generation,
      expires_at: now + UNUSED_LIFETIME,
    })
    .execute();
  return { ...signIn, refreshToken };
}

export const startSignIn = (
  db: Db,
  now: number,
  userId: string,
): Promise<Grant> => grant(db, now, { userId, signInId: randomUUID() }, 0);

export const tokensOf = async (
  context: Context,
  granted: Grant,
): Promise<Tokens> => ({
  userId: granted.userId,
  accessToken: await context.accessTokens.issue(granted),
  refreshToken: granted.refreshToken,
});

/**
 * Holds the owner's row until the transaction ends. Without that, a refresh on
 * PostgreSQL could add a token that a simultaneous sign-out does not see.
 */
async function findLocked(db: Db, refreshToken: string) {
  const token = db
    .selectFrom('refresh_tokens')
    .where('hash', '=', digest(refreshToken));
  await db
    .updateTable('users')
    .set((user) => ({ created_at: user.ref('created_at') }))
    .where('id', '=', token.select('user_id'))
    .execute();
  return token.selectAll().executeTakeFirst();
}

export async function refreshSignIn(
  context: Context,
  refreshToken: string,
): Promise<Tokens> {
  const now = context.now();
  const granted = await context.store.write(async (db) => {
    const used = await findLocked(db, refreshToken);
    if (!used || used.expires_at <= now) {
      throw new Refusal(401, 'unauthorized', 'Sign in again');
    }
    await db
      .deleteFrom('refresh_tokens')
      .where('sign_in_id', '=', used.sign_in_id)
      .where('generation', '<', used.generation)
      .execute();
    const signIn = { userId: used.user_id, signInId: used.sign_in_id };
    return grant(db, now, signIn, used.generation + 1);
  });
  return tokensOf(context, granted);
}

export async function signOut(
  context: Context,
  refreshToken: string,
): Promise<void> {
  const userId = await context.store.write(async (db) => {
    const token = await findLocked(db, refreshToken);
    if (!token) return null;
    await db
      .deleteFrom('refresh_tokens')
      .where('sign_in_id', '=', token.sign_in_id)
      .execute();
    return token.user_id;
  });
  if (userId) context.accessTokens.recheck(userId);
}

/** Signs the user out on every device. */
export async function endSignIns(
  context: Context,
  userId: string,
): Promise<void> {
  await context.store.db
    .deleteFrom('refresh_tokens')
    .where('user_id', '=', userId)
    .execute();
  context.accessTokens.recheck(userId);
}

export async function forgetExpiredSecrets(context: Context): Promise<void> {
  for (const table of ['refresh_tokens', 'reset_codes'] as const) {
    await context.store.db
      .deleteFrom(table)
      .where('expires_at', '<=', context.now())
      .execute();
  }
}
