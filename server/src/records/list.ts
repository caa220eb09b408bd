import type { Page } from '@barbershop/rules/protocol';
import type { Span } from '@barbershop/rules/time';
import { type Expression, sql, type SqlBool } from 'kysely';
import { type Placeholders, prepared, type Statement } from '../db/prepared';
import type { Tables } from '../db/tables';
import type { Reader } from '../shops/session';
import { type Position, sortsAfter, toPage } from './pages';
import { anyTable, ownRowsOnly, type ShopTable } from './rows';

type Args = Position<unknown> &
  Partial<Span> & { shopId: string; only: string | null };
type Columns = Record<string, unknown>;

export interface Listing<Name extends ShopTable> {
  table: Name;
  order: keyof Tables[Name] & string;
  /** The only column that items are made from, if there is just one. */
  column?: keyof Tables[Name] & string;
  where?($: Placeholders<Args>): Expression<SqlBool>;
}

export interface ListRequest<Row, Item> {
  position: Position<unknown>;
  range?: Span;
  /** Columns that must equal a value; those left undefined are not filtered. */
  matching?: Partial<Row>;
  toItem(row: Row): Item;
}

export type List<Row> = <Item>(
  reader: Reader,
  request: ListRequest<Row, Item>,
) => Promise<Page<Item>>;

/**
 * The rows of one client or appointment are few enough to sort. Hiding the order
 * behind a sum keeps SQLite from walking the shop's history to avoid that sort.
 */
const sortKey = (order: string, filters: string[]): Expression<unknown> =>
  filters.some((name) => name === 'client_id' || name === 'appointment_id')
    ? sql`${sql.ref(order)} + 0`
    : sql.ref(order);

/** Reads a shop's rows a page at a time. */
export function listOf<Name extends ShopTable>({
  table,
  order,
  column,
  where,
}: Listing<Name>): List<Tables[Name]> {
  const build = (filters: string[]) =>
    prepared((db, $: Placeholders<Args & Columns>) =>
      anyTable(db)
        .selectFrom(table as string)
        .$call((query) =>
          column
            ? query.select(['id', order, column] as string[])
            : query.selectAll(),
        )
        .where('shop_id', '=', $.shopId)
        .where((eb) =>
          eb.and(filters.map((name) => eb(name, '=', $[`is ${name}`]))),
        )
        .where(sortsAfter(sortKey(order, filters), $))
        .where(where?.($) ?? sql<SqlBool>`true`)
        .orderBy(sortKey(order, filters))
        .orderBy('id')
        .limit(sql<number>`${$.limit} + 1`),
    );
  // One statement for each set of filters, so that each can use its own index.
  const statements = new Map<string, Statement<Args & Columns, unknown>>();

  return async ({ db, shopId, actor }, request) => {
    const { position, range, toItem } = request;
    const matching: Columns = request.matching ?? {};
    const filters = Object.keys(matching).filter((name) => matching[name]);
    const read = statements.get(filters.join()) ?? build(filters);
    statements.set(filters.join(), read);
    const only = ownRowsOnly(actor);
    const args: Args & Columns = { ...position, ...range, shopId, only };
    for (const name of filters) args[`is ${name}`] = matching[name];
    const rows = await read(db, args);
    return toPage(rows as Tables[Name][], position, order, toItem);
  };
}
