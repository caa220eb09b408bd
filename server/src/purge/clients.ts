import { DELETED_CLIENT } from '@barbershop/rules/clients';
import { DAY } from '@barbershop/rules/time';
import { sql } from 'kysely';
import { amendAppointment, toAppointment } from '../appointments/rows';
import type { Context } from '../context';
import { type ShopWrite, writeShop } from '../shops/session';

const KEPT_AFTER_DELETION = 30 * DAY;

/** Notes are about the client too. New revisions clear the phones' copies. */
async function clearClient(
  { db, shopId, rev }: ShopWrite,
  clientId: string,
): Promise<void> {
  await db
    .updateTable('clients')
    .set({
      name: DELETED_CLIENT,
      phone: null,
      birthday: null,
      preferences: '',
      favourite_member_id: null,
      favourite_service_ids: '[]',
      search: '',
      purged: 1,
      rev,
    })
    .where('shop_id', '=', shopId)
    .where('id', '=', clientId)
    .execute();
  const theirs = sql<boolean>`shop_id = ${shopId} and client_id = ${clientId}`;
  const visits = await db
    .selectFrom('appointments')
    .selectAll()
    .where(theirs)
    .execute();
  for (const row of visits.filter((visit) => toAppointment(visit).notes)) {
    await amendAppointment({ db, rev }, row, { notes: '' });
  }
  await db
    .updateTable('ratings')
    .set({ note: '', rev })
    .where(theirs)
    .where('note', '<>', '')
    .execute();
}

export async function purgeDeletedClients(context: Context): Promise<void> {
  const clients = await context.store.db
    .selectFrom('clients')
    .select(['shop_id', 'id'])
    .where(sql<boolean>`purged = 0`)
    .where('deleted_at', '<=', context.now() - KEPT_AFTER_DELETION)
    .execute();
  for (const { shop_id, id } of clients) {
    await writeShop(context, shop_id, (write) => clearClient(write, id));
  }
}
