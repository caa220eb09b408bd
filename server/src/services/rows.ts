import { fromMinor, toMinor } from '@barbershop/rules/money';
import type { Service } from '@barbershop/rules/records';
import { iso } from '@barbershop/rules/time';
import { flag, type ServiceRow } from '../db/tables';
import { editColumns, type Priced, rowsOf, type Stamp } from '../records/rows';

export const serviceRows = rowsOf('services');

export const toService = (row: ServiceRow, { currency }: Priced): Service => ({
  id: row.id,
  shopId: row.shop_id,
  name: row.name,
  price: fromMinor(row.price, currency),
  durationMin: row.duration_min,
  archived: row.archived === 1,
  updatedAt: iso(row.updated_at),
});

export const toServiceRow = (
  service: Service,
  { currency }: Priced,
  stamp: Stamp,
): ServiceRow => ({
  shop_id: service.shopId,
  id: service.id,
  name: service.name,
  price: toMinor(service.price, currency),
  duration_min: service.durationMin,
  archived: flag(service.archived),
  ...editColumns(service, stamp),
});
