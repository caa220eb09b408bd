import type { Records, Shop } from '@barbershop/rules/records';
import { toAbsenceRow } from '../absences/rows';
import { toAppointmentRow } from '../appointments/rows';
import { refreshAllFigures } from '../clients/figures';
import { toClientRow } from '../clients/rows';
import { insertAll } from '../db/bulk';
import type { Store } from '../db/store';
import type { Db } from '../db/tables';
import { toMemberRow } from '../members/rows';
import { soldItemsOf, toPaymentRow } from '../payments/rows';
import { toRatingRow } from '../ratings/rows';
import type { ShopTable } from '../records/rows';
import { toServiceRow } from '../services/rows';
import { FIRST_REVISION, newShopRow } from './rows';

type Lists<Name extends ShopTable> = { [Each in Name]: Records[Each][] };

export type HistoryBatch = Lists<'appointments' | 'payments' | 'ratings'>;

export interface WholeShop extends Lists<
  'members' | 'services' | 'clients' | 'absences'
> {
  shop: Shop;
  /** In batches, so that a long history is never in memory at once. */
  history: Iterable<HistoryBatch>;
}

const stamp = { rev: FIRST_REVISION };

async function insertHistory(
  db: Db,
  shop: Shop,
  { appointments, payments, ratings }: HistoryBatch,
): Promise<void> {
  await insertAll(db, 'appointments', appointments, (one) =>
    toAppointmentRow(one, stamp),
  );
  await insertAll(db, 'payments', payments, (one) =>
    toPaymentRow(one, shop, stamp),
  );
  await insertAll(db, 'sold_items', payments, (one) => soldItemsOf(one, shop));
  await insertAll(db, 'ratings', ratings, (one) => toRatingRow(one, stamp));
}

/** Stores a new shop with its history as given. Clients' figures are derived. */
export function importShop(store: Store, whole: WholeShop): Promise<void> {
  const { shop, members, services, clients, absences, history } = whole;
  return store.load(async (db) => {
    await insertAll(db, 'shops', [shop], newShopRow);
    await insertAll(db, 'members', members, (one) => toMemberRow(one, stamp));
    await insertAll(db, 'services', services, (one) =>
      toServiceRow(one, shop, stamp),
    );
    await insertAll(db, 'clients', clients, (one) => toClientRow(one, stamp));
    await insertAll(db, 'absences', absences, (one) =>
      toAbsenceRow(one, stamp),
    );
    for (const batch of history) await insertHistory(db, shop, batch);
    await refreshAllFigures({ db, shopId: shop.id, shop, ...stamp });
  });
}
