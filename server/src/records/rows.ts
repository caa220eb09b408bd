/** Reading and writing one row of any table that phones keep a copy of. */
import type { FieldTimes } from '@barbershop/rules/merge';
import type { Actor, Instant, Table } from '@barbershop/rules/records';
import { iso } from '@barbershop/rules/time';
import { type Expression, type Kysely, sql, type SqlBool } from 'kysely';
import { type Placeholders, prepared, type Statement } from '../db/prepared';
import type { Db, Tables } from '../db/tables';

export type ShopTable = Exclude<Table, 'shops'>;

export interface InShop {
  db: Db;
  shopId: string;
}

/** What a row holds besides its record. */
export interface Stamp {
  rev: number;
  times?: FieldTimes;
}

/** The shop, as far as converting amounts needs it. */
export interface Priced {
  currency: string;
}

type Untyped = Record<string, unknown>;

/** For statements whose table is a parameter, which Kysely cannot type. */
export const anyTable = (db: Db): Kysely<Record<string, Untyped>> =>
  db as unknown as Kysely<Record<string, Untyped>>;

export const isoOrNull = (at: number | null): Instant | null =>
  at === null ? null : iso(at);

export const msOrNull = (at: Instant | null): number | null =>
  at === null ? null : Date.parse(at);

export const editColumns = (
  record: { updatedAt: Instant },
  { rev, times = {} }: Stamp,
): { rev: number; updated_at: number; field_times: string } => ({
  rev,
  updated_at: Date.parse(record.updatedAt),
  field_times: JSON.stringify(times),
});

/** The only member whose rows this actor sees, or null for everyone's. */
export const ownRowsOnly = (actor: Actor): string | null =>
  actor.role === 'owner' ? null : actor.id;

/**
 * `maySee` in SQL, given the result of `ownRowsOnly`. The first test saves
 * reading the column of each row for an owner.
 */
export const seenBy = (
  only: Expression<string | null> | string | null,
  column = 'member_id',
): Expression<SqlBool> => sql`(cast(${only} as text) is null
  or coalesce(${sql.ref(column)} = ${only}, true))`;

export interface Rows<Row> {
  find(scope: InShop, id: string): Promise<Row | undefined>;
  /** Inserts the row, or replaces the one with its id. */
  save(db: Db, row: Row): Promise<void>;
}

export function rowsOf<Name extends ShopTable>(
  table: Name,
): Rows<Tables[Name]> {
  const find = prepared((db, $: Placeholders<{ shopId: string; id: string }>) =>
    anyTable(db)
      .selectFrom(table as string)
      .selectAll()
      .where('shop_id', '=', $.shopId)
      .where('id', '=', $.id),
  );

  const upsert = (columns: string[]) =>
    prepared((db, $: Placeholders<Untyped>) =>
      anyTable(db)
        .insertInto(table as string)
        .values(Object.fromEntries(columns.map((name) => [name, $[name]])))
        .onConflict((existing) =>
          existing
            .columns(['shop_id', 'id'])
            .doUpdateSet(
              Object.fromEntries(
                columns
                  .filter((name) => name !== 'shop_id' && name !== 'id')
                  .map((name) => [name, sql.ref(`excluded.${name}`)]),
              ),
            ),
        ),
    );
  let save: Statement<Untyped, unknown> | undefined;

  return {
    find: async ({ db, shopId }, id) =>
      (await find(db, { shopId, id }))[0] as Tables[Name] | undefined,
    async save(db, row) {
      save ??= upsert(Object.keys(row));
      await save(db, row as unknown as Untyped);
    },
  };
}
