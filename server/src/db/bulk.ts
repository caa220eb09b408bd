import type { InsertObject } from 'kysely';
import type { Db, Tables } from './tables';

/** Keeps the widest table under both databases' limits on parameters. */
const RECORDS_PER_INSERT = 50;

export async function insertAll<Name extends keyof Tables, Item>(
  db: Db,
  table: Name,
  records: Item[],
  toRows: (
    record: Item,
  ) => InsertObject<Tables, Name> | InsertObject<Tables, Name>[],
): Promise<void> {
  for (let from = 0; from < records.length; from += RECORDS_PER_INSERT) {
    const rows = records.slice(from, from + RECORDS_PER_INSERT).flatMap(toRows);
    if (rows.length > 0) await db.insertInto(table).values(rows).execute();
  }
}
