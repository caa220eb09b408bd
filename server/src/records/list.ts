import type { Page } from '@barbershop/rules/protocol';
import type { Expression, SqlBool } from 'kysely';
import type { Tables } from '../db/tables';
import type { Reader } from '../shops/session';
import { type Position, sortsAfter, toPage } from './pages';
import { anyTable, type ShopTable } from './rows';

export interface Listing<Name extends ShopTable, Item> {
  table: Name;
  order: keyof Tables[Name] & string;
  position: Position<unknown>;
  /** Columns that must equal a value; those left undefined are not filtered. */
  matching?: Partial<Tables[Name]>;
  where?: Expression<SqlBool>[];
  toItem(row: Tables[Name]): Item;
}

/** One page of a shop's rows. */
export async function listPage<Name extends ShopTable, Item>(
  { db, shopId }: Reader,
  { table, order, position, matching, where = [], toItem }: Listing<Name, Item>,
): Promise<Page<Item>> {
  const rows = await anyTable(db)
    .selectFrom(table as string)
    .selectAll()
    .where((eb) =>
      eb.and([
        eb.and({ ...matching, shop_id: shopId }),
        sortsAfter(order, position),
        ...where,
      ]),
    )
    .orderBy(order as string)
    .orderBy('id')
    .limit(position.limit + 1)
    .execute();
  return toPage(rows as unknown as Tables[Name][], position, order, toItem);
}
