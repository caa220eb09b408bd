import type { Db, Tables } from '../../src/db/tables';

/** Every row of every table, or of one shop, in a fixed order. */
export async function snapshot(db: Db, shopId?: string) {
  const rows: string[] = [];
  for (const { name } of await db.introspection.getTables()) {
    const table = name as keyof Tables;
    for (const row of await db.selectFrom(table).selectAll().execute()) {
      const text = `${name} ${JSON.stringify(row)}`;
      if (!shopId || text.includes(shopId)) rows.push(text);
    }
  }
  return rows.sort();
}
