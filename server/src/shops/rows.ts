import type { Shop, WeeklyHours } from '@barbershop/rules/records';
import { iso } from '@barbershop/rules/time';
import type { ShopRow } from '../db/tables';
import { editColumns, type Stamp } from '../records/rows';

type Counters = 'revision' | 'oldest_revision' | 'deleted_at';

export const toShop = (row: ShopRow): Shop => ({
  id: row.id,
  name: row.name,
  timeZone: row.time_zone,
  currency: row.currency,
  country: row.country,
  hourCycle: row.hour_cycle,
  openingHours: JSON.parse(row.opening_hours) as WeeklyHours,
  reminderLeadHours: row.reminder_lead_hours,
  confirmTemplate: row.confirm_template,
  reminderTemplate: row.reminder_template,
  cancelTemplate: row.cancel_template,
  createdAt: iso(row.created_at),
  updatedAt: iso(row.updated_at),
});

export const shopColumns = (
  shop: Shop,
  stamp: Stamp,
): Omit<ShopRow, Counters | 'id'> => ({
  name: shop.name,
  time_zone: shop.timeZone,
  currency: shop.currency,
  country: shop.country,
  hour_cycle: shop.hourCycle,
  opening_hours: JSON.stringify(shop.openingHours),
  reminder_lead_hours: shop.reminderLeadHours,
  confirm_template: shop.confirmTemplate,
  reminder_template: shop.reminderTemplate,
  cancel_template: shop.cancelTemplate,
  created_at: Date.parse(shop.createdAt),
  ...editColumns(shop, stamp),
});

export const FIRST_REVISION = 1;

export const newShopRow = (shop: Shop): ShopRow => ({
  id: shop.id,
  ...shopColumns(shop, { rev: FIRST_REVISION }),
  revision: FIRST_REVISION,
  oldest_revision: 0,
  deleted_at: null,
});
