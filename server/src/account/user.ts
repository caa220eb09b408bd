import { Refusal } from '@barbershop/rules/refusal';
import { sql } from 'kysely';
import type { Db } from '../db/tables';
import { findMembership } from '../shops/session';

/** Joining, founding and leaving take turns. Lock the user before any shop. */
export async function lockUser(db: Db, userId: string): Promise<void> {
  const user = await db
    .updateTable('users')
    .set({ created_at: sql`created_at` })
    .where('id', '=', userId)
    .returning('id')
    .executeTakeFirst();
  if (!user) throw new Refusal(401, 'unauthorized', 'Sign in to continue');
}

export async function lockUserWithoutShop(
  db: Db,
  userId: string,
): Promise<void> {
  await lockUser(db, userId);
  if (await findMembership(db, userId)) {
    throw new Refusal(409, 'has_shop', 'You already belong to a shop');
  }
}
