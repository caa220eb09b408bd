import type { Notification } from '@barbershop/rules/records';
import { iso } from '@barbershop/rules/time';
import type { SelectQueryBuilder } from 'kysely';
import type { NotificationRow, Tables } from '../db/tables';
import type { ShopWrite } from '../shops/session';
import { recordRemoval } from '../sync/removals';

export const toNotification = (row: NotificationRow): Notification => ({
  id: row.id,
  appointmentId: row.appointment_id,
  kind: row.kind,
  title: row.title,
  start: iso(row.starts_at),
});

/** Deletes these appointments' notifications, here and on the phones. */
export async function withdrawNotifications(
  write: ShopWrite,
  appointmentIds:
    string[] | SelectQueryBuilder<Tables, 'appointments', { id: string }>,
): Promise<void> {
  const rows = await write.db
    .deleteFrom('notifications')
    .where('shop_id', '=', write.shopId)
    .where('appointment_id', 'in', appointmentIds)
    .returning(['id', 'member_id as memberId'])
    .execute();
  for (const row of rows) {
    await recordRemoval(write, 'notifications', row, { forOwner: false });
  }
}
