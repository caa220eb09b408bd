import { randomUUID } from 'node:crypto';
import { LIMITS } from '@barbershop/rules/limits';
import { notificationTitle } from '@barbershop/rules/messages';
import type { NotificationKind } from '@barbershop/rules/records';
import { SOON_LEAD } from '@barbershop/rules/status';
import { HOUR } from '@barbershop/rules/time';
import { sql } from 'kysely';
import { amendAppointment } from '../appointments/rows';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { type ShopWrite, writeShop } from '../shops/session';

const MARKS = {
  reminder: { column: 'reminder_sent', field: 'reminderSent' },
  soon: { column: 'soon_sent', field: 'soonSent' },
} as const;
const KINDS = ['reminder', 'soon'] as const satisfies NotificationKind[];

/** Awaited appointments, not yet begun, whose notification of this kind is owed. */
const due = (db: Db, kind: NotificationKind, now: number) =>
  db
    .selectFrom('appointments as booking')
    .crossJoin('clients')
    .crossJoin('members')
    .whereRef('clients.shop_id', '=', 'booking.shop_id')
    .whereRef('clients.id', '=', 'booking.client_id')
    .whereRef('members.shop_id', '=', 'booking.shop_id')
    .whereRef('members.id', '=', 'booking.member_id')
    .where(sql<boolean>`status in ('booked', 'confirmed')`)
    .where('starts_at', '>', now)
    .where(
      'starts_at',
      '<=',
      now + (kind === 'soon' ? SOON_LEAD : LIMITS.leadHours.max * HOUR),
    )
    .$if(kind === 'reminder', (query) => query.where('reminder_at', '<=', now))
    .where(MARKS[kind].column, '=', 0)
    .where('conflict', '=', 0)
    .where('clients.deleted_at', 'is', null)
    .where('members.active', '=', 1);

/** Looks again under the shop's lock, so that two servers notify only once. */
async function notify(
  { db, shopId, shop, rev, now }: ShopWrite,
  kind: NotificationKind,
): Promise<void> {
  const bookings = await due(db, kind, now)
    .selectAll('booking')
    .select('clients.name')
    .where('booking.shop_id', '=', shopId)
    .execute();
  for (const row of bookings) {
    const { id, member_id, starts_at, name } = row;
    await db
      .insertInto('notifications')
      .values({
        shop_id: shopId,
        id: randomUUID(),
        rev,
        appointment_id: id,
        member_id,
        kind,
        title: notificationTitle(kind, name, starts_at, shop),
        starts_at,
      })
      .execute();
    await amendAppointment({ db, rev }, row, { [MARKS[kind].field]: true });
  }
}

/** Creates the reminders and 15-minute alerts that have fallen due. */
export async function scanReminders(context: Context): Promise<void> {
  for (const kind of KINDS) {
    const shops = await due(context.store.db, kind, context.now())
      .select('booking.shop_id')
      .execute();
    for (const shopId of new Set(shops.map((row) => row.shop_id))) {
      await writeShop(context, shopId, (write) => notify(write, kind));
    }
  }
}
