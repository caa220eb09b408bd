import { type Placeholders, prepared, type Statement } from './prepared';
import type { Db, Tables } from './tables';

/** Keeps the widest table under both databases' limits on parameters. */
const ROWS_PER_INSERT = 50;

const inserts = new Map<string, Statement<unknown[], unknown>>();

/** The statement takes its rows' values as one list. */
function insertOf(table: keyof Tables, columns: string[], count: number) {
  const key = `${table} ${columns.join()} ${count}`;
  const insert =
    inserts.get(key) ??
    prepared((db, $: Placeholders<unknown[]>) => {
      let at = 0;
      const row = () =>
        Object.fromEntries(columns.map((name) => [name, $[at++]]));
      return db.insertInto(table).values(Array.from({ length: count }, row));
    });
  inserts.set(key, insert);
  return insert;
}

export async function insertAll<Name extends keyof Tables, Item>(
  db: Db,
  table: Name,
  records: Item[],
  toRows: (record: Item) => Tables[Name] | Tables[Name][],
): Promise<void> {
  const rows = records.flatMap(toRows);
  const columns = Object.keys(rows[0] ?? {}) as (keyof Tables[Name] & string)[];
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    const some = rows.slice(from, from + ROWS_PER_INSERT);
    const values: unknown[] = [];
    for (const row of some) for (const name of columns) values.push(row[name]);
    await insertOf(table, columns, some.length)(db, values);
  }
}
