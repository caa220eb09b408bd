import { randomUUID } from 'node:crypto';
import { reminderTime } from '@barbershop/rules/appointments';
import { DEFAULT_TEMPLATES } from '@barbershop/rules/messages';
import { compareAmounts, toAmount } from '@barbershop/rules/money';
import type { Shop } from '@barbershop/rules/records';
import { againstRule } from '@barbershop/rules/refusal';
import { patched, touched } from '@barbershop/rules/scene';
import {
  type NewShop,
  type ShopPatch,
  shopPatch,
} from '@barbershop/rules/schemas/shops';
import { iso } from '@barbershop/rules/time';
import { lockUserWithoutShop } from '../account/user';
import { amendAppointment } from '../appointments/rows';
import { refreshAllFigures } from '../clients/figures';
import type { Context } from '../context';
import { addMember } from '../members/commands';
import { type Commands, duplicateId, stored } from '../records/commands';
import { serviceRows, toService, toServiceRow } from '../services/rows';
import { FIRST_REVISION, newShopRow, shopColumns, toShop } from './rows';
import { sceneFor } from './scene';
import type { Session } from './session';

const DEFAULT_LEAD_HOURS = 24;

export function createShop(
  context: Context,
  userId: string,
  { displayName = 'Owner', bookable, ...input }: NewShop,
): Promise<Shop> {
  const now = context.now();
  const shop = patched<Shop>(
    {
      ...input,
      id: randomUUID(),
      country: null,
      hourCycle: 'h23',
      reminderLeadHours: DEFAULT_LEAD_HOURS,
      ...DEFAULT_TEMPLATES,
      createdAt: iso(now),
      updatedAt: iso(now),
    },
    input,
  );
  return context.store.write(async (db) => {
    await lockUserWithoutShop(db, userId);
    const inserted = await db
      .insertInto('shops')
      .values(newShopRow(shop))
      .onConflict((existing) => existing.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!inserted) throw duplicateId();
    await addMember(
      { db, shopId: shop.id, shop, rev: FIRST_REVISION, now },
      { userId, role: 'owner', displayName, bookable },
    );
    return shop;
  });
}

/** Prices keep their number, so each must be writable in the new currency. */
async function changeCurrency(session: Session, shop: Shop): Promise<void> {
  const { db, shopId, rev } = session;
  const paid = await db
    .selectFrom('payments')
    .select('id')
    .where('shop_id', '=', shopId)
    .limit(1)
    .executeTakeFirst();
  if (paid) {
    const message = 'The currency cannot change once a payment exists';
    throw againstRule('currency_fixed', message, 'currency');
  }
  const rows = await db
    .selectFrom('services')
    .selectAll()
    .where('shop_id', '=', shopId)
    .execute();
  for (const row of rows) {
    const { record, times } = stored(toService(row, session.shop), row);
    const price = toAmount(record.price, shop.currency);
    if (compareAmounts(price, record.price) !== 0) {
      const message = `${record.name} costs ${record.price}, which ${shop.currency} cannot express. Change its price first`;
      throw againstRule('currency_decimals', message, 'currency');
    }
    await serviceRows.save(db, toServiceRow(record, shop, { rev, times }));
  }
  await refreshAllFigures({ ...session, shop });
}

async function moveReminders(session: Session, shop: Shop): Promise<void> {
  const rows = await session.db
    .selectFrom('appointments')
    .selectAll()
    .where('shop_id', '=', shop.id)
    .where('starts_at', '>', session.now)
    .where('reminder_sent', '=', 0)
    .execute();
  for (const row of rows) {
    const reminderAt = reminderTime(iso(row.starts_at), shop);
    await amendAppointment(session, row, { reminderAt });
  }
}

export const shopCommands: Commands<Shop, never, ShopPatch> = {
  table: 'shops',
  noun: 'Shop',
  async find({ db, shopId }, id) {
    if (id !== shopId) return undefined;
    const row = await db
      .selectFrom('shops')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    return row && stored(toShop(row), row);
  },
  update: {
    schema: shopPatch,
    async run(session, current, { won, times }) {
      const updatedAt = touched(current, await sceneFor(session));
      const shop = patched(current, { ...won, updatedAt });
      if (shop.currency !== current.currency) {
        await changeCurrency(session, shop);
      }
      if (shop.reminderLeadHours !== current.reminderLeadHours) {
        await moveReminders(session, shop);
      }
      await session.db
        .updateTable('shops')
        .set(shopColumns(shop, { rev: session.rev, times }))
        .where('id', '=', shop.id)
        .execute();
      // Later ops of the same group are judged by the new settings.
      Object.assign(session.shop, shop);
      return { record: shop };
    },
  },
};
