import { assertOwner } from '@barbershop/rules/access';
import { FORMER_BARBER } from '@barbershop/rules/clients';
import { againstRule, invalid } from '@barbershop/rules/refusal';
import { fold } from '@barbershop/rules/search';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { findMembership, lockShop, writeAs } from '../shops/session';
import { lockUser } from './user';

/** Closes the shop to everyone at once. The purge deletes its records. */
export function deleteShop(
  context: Context,
  userId: string,
  typedName: string,
): Promise<void> {
  return writeAs(context, { userId }, async ({ db, shop, actor, now }) => {
    assertOwner(actor);
    if (fold(typedName) !== fold(shop.name)) {
      throw againstRule('shop_name', 'That is not the shop’s name', 'shopName');
    }
    await db
      .updateTable('shops')
      .set({ deleted_at: now })
      .where('id', '=', shop.id)
      .execute();
    await db
      .updateTable('members')
      .set({ active: 0, user_id: null })
      .where('shop_id', '=', shop.id)
      .execute();
    await db.deleteFrom('invites').where('shop_id', '=', shop.id).execute();
    await db.deleteFrom('devices').where('user_id', '=', userId).execute();
  });
}

/** Leaves the shop its figures, and nothing that names the person. */
async function forgetMember(
  db: Db,
  member: { id: string; shop_id: string },
  userId: string,
  now: number,
): Promise<void> {
  const write = await lockShop(db, member.shop_id, now);
  if (!write) return;
  const { shopId, rev } = write;
  await db
    .updateTable('members')
    .set({
      user_id: null,
      active: 0,
      display_name: FORMER_BARBER,
      updated_at: now,
      rev,
    })
    .where('shop_id', '=', shopId)
    .where('id', '=', member.id)
    .execute();
  await db
    .updateTable('absences')
    .set({ label: '', rev })
    .where('shop_id', '=', shopId)
    .where('member_id', '=', member.id)
    .execute();
  await db
    .deleteFrom('invites')
    .where('shop_id', '=', shopId)
    .where('used_by', '=', userId)
    .execute();
}

export async function deleteAccount(
  context: Context,
  userId: string,
): Promise<void> {
  const memberships = await context.store.write(async (db) => {
    await lockUser(db, userId);
    if ((await findMembership(db, userId))?.role === 'owner') {
      throw invalid('Type the shop’s name to delete it', 'shopName');
    }
    const members = await db
      .selectFrom('members')
      .select(['id', 'shop_id'])
      .where('user_id', '=', userId)
      .orderBy('shop_id')
      .execute();
    for (const member of members) {
      await forgetMember(db, member, userId, context.now());
    }
    await db.deleteFrom('users').where('id', '=', userId).execute();
    return members;
  });
  for (const { shop_id } of memberships) context.store.announce(shop_id);
}
