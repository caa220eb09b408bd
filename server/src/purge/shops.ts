import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db, Tables } from '../db/tables';

/** Small steps, so that other shops' writes get their turn in between. */
const ROWS_PER_STEP = 1000;

/** Each shop-owned table with its key, rows that refer to others first. */
const KEYS = {
  applied_ops: 'member_id, id',
  removals: 'id',
  invites: 'code',
  notifications: 'id',
  ratings: 'id',
  sold_items: 'service_id, paid_at, payment_id, position',
  payments: 'id',
  absences: 'id',
  appointments: 'id',
  clients: 'id',
  services: 'id',
  members: 'id',
} satisfies Partial<Record<keyof Tables, string>>;

async function deleteSome(
  db: Db,
  table: string,
  key: string,
  shopId: string,
): Promise<boolean> {
  const columns = sql.raw(`shop_id, ${key}`);
  const { numAffectedRows } = await sql`
    delete from ${sql.table(table)} where (${columns}) in (
      select ${columns} from ${sql.table(table)}
      where shop_id = ${shopId} limit ${ROWS_PER_STEP})`.execute(db);
  return Boolean(numAffectedRows);
}

/** The shop's own row goes last, so a purge that is cut short resumes. */
export async function purgeDeletedShops({ store }: Context): Promise<void> {
  const shops = await store.db
    .selectFrom('shops')
    .select('id')
    .where('deleted_at', 'is not', null)
    .execute();
  for (const { id } of shops) {
    for (const [table, key] of Object.entries(KEYS)) {
      while (await store.write((db) => deleteSome(db, table, key, id)));
    }
    await store.write((db) =>
      db.deleteFrom('shops').where('id', '=', id).execute(),
    );
  }
}
