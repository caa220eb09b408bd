import type { Table } from '@barbershop/rules/records';
import { flag } from '../db/tables';
import type { InShop } from '../records/rows';
import type { ShopWrite } from '../shops/session';

/**
 * Tells the phones that held a row to drop it: its member's, or every
 * barber's if it has none. The owner keeps one that only changed hands.
 */
export async function recordRemoval(
  { db, shopId, rev, now }: ShopWrite,
  table: Table,
  row: { id: string; memberId: string | null },
  { forOwner }: { forOwner: boolean },
): Promise<void> {
  await db
    .insertInto('removals')
    .values({
      shop_id: shopId,
      rev,
      id: `${table}/${row.id}`,
      member_id: row.memberId,
      for_owner: flag(forOwner),
      removed_at: now,
    })
    .execute();
}

export async function wasDeleted(
  { db, shopId }: InShop,
  table: Table,
  id: string,
): Promise<boolean> {
  const removal = await db
    .selectFrom('removals')
    .select('rev')
    .where('shop_id', '=', shopId)
    .where('id', '=', `${table}/${id}`)
    .where('for_owner', '=', 1)
    .executeTakeFirst();
  return removal !== undefined;
}
