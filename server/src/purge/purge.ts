/** Deletes what is no longer to be kept; docs/data.md has the periods. */
import { DAY } from '@barbershop/rules/time';
import { sql } from 'kysely';
import type { Context } from '../context';
import { withdrawNotifications } from '../reminders/notifications';
import { writeShop } from '../shops/session';
import { purgeDeletedClients } from './clients';
import { purgeDeletedShops } from './shops';

const NOTIFICATIONS_KEPT = 2 * DAY;
const REMOVALS_KEPT = 90 * DAY;
const OPS_KEPT = 180 * DAY;

async function purgeNotifications(context: Context): Promise<void> {
  const old = await context.store.db
    .selectFrom('notifications')
    .select(['shop_id', 'appointment_id'])
    .distinct()
    .where('starts_at', '<', context.now() - NOTIFICATIONS_KEPT)
    .execute();
  for (const { shop_id, appointment_id } of old) {
    await writeShop(context, shop_id, (write) =>
      withdrawNotifications(write, [appointment_id]),
    );
  }
}

/** A phone that has been away for longer reloads instead of catching up. */
async function purgeRemovals(context: Context): Promise<void> {
  const shops = await context.store.db
    .selectFrom('removals')
    .select(['shop_id', sql<number>`max(rev)`.as('rev')])
    .where('removed_at', '<', context.now() - REMOVALS_KEPT)
    .groupBy('shop_id')
    .execute();
  for (const { shop_id, rev } of shops) {
    await writeShop(context, shop_id, async ({ db }) => {
      await db
        .deleteFrom('removals')
        .where('shop_id', '=', shop_id)
        .where('rev', '<=', rev)
        .execute();
      await db
        .updateTable('shops')
        .set({ oldest_revision: rev })
        .where('id', '=', shop_id)
        .where('oldest_revision', '<', rev)
        .execute();
    });
  }
}

export async function purge(context: Context): Promise<void> {
  await purgeDeletedShops(context);
  await purgeDeletedClients(context);
  await purgeNotifications(context);
  await purgeRemovals(context);
  const now = context.now();
  await context.store.write(async (db) => {
    await db.deleteFrom('invites').where('expires_at', '<=', now).execute();
    await db
      .deleteFrom('applied_ops')
      .where('applied_at', '<', now - OPS_KEPT)
      .execute();
  });
}
