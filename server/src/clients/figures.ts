/** A client's figures are stored with them, so that reading them is free. */
import { RHYTHM_VISITS, usualWeeks } from '@barbershop/rules/clients';
import { fromMinor } from '@barbershop/rules/money';
import type { ClientFigures, Status } from '@barbershop/rules/records';
import { sql } from 'kysely';
import { toAppointment } from '../appointments/rows';
import { type Placeholders, prepared } from '../db/prepared';
import type { Db, FigureColumns } from '../db/tables';
import { isoOrNull } from '../records/rows';
import type { ShopWrite } from '../shops/session';

interface OfClient {
  shopId: string;
  clientId: string;
}
type Write = Omit<ShopWrite, 'now'>;

const ofClient = ($: Placeholders<OfClient>) =>
  sql<boolean>`shop_id = ${$.shopId} and client_id = ${$.clientId}`;

const readStatuses = prepared((db, $: Placeholders<OfClient>) =>
  db
    .selectFrom('appointments')
    .select(['status', sql<number>`count(*)`.as('count')])
    .where(ofClient($))
    .groupBy('status'),
);

const readLatestVisits = prepared((db, $: Placeholders<OfClient>) =>
  db
    .selectFrom('appointments')
    .select(['starts_at', 'record'])
    .where(ofClient($))
    .where('status', '=', 'completed')
    .orderBy('starts_at', 'desc')
    .limit(sql.lit(RHYTHM_VISITS)),
);

const readStars = prepared((db, $: Placeholders<OfClient>) =>
  db
    .selectFrom('ratings')
    .select(sql<number>`count(*)`.as('count'))
    .select(sql<number>`sum(stars)`.as('sum'))
    .where(ofClient($)),
);

const readSpending = prepared((db, $: Placeholders<OfClient>) =>
  db
    .selectFrom('payments')
    .select(['member_id', sql<number>`sum(total)`.as('minor')])
    .where(ofClient($))
    .where('voided', '=', 0)
    // By an expression, or SQLite reads the whole shop by member to save a sort.
    .groupBy([sql`member_id || ''`, 'member_id']),
);

const writeFigures = prepared(
  (db, $: Placeholders<OfClient & FigureColumns & { rev: number }>) =>
    db
      .updateTable('clients')
      .set({ figures: $.figures, spent_by: $.spent_by, rev: $.rev })
      .where('shop_id', '=', $.shopId)
      .where('id', '=', $.clientId),
);

async function deriveFigures(
  db: Db,
  client: OfClient,
  currency: string,
): Promise<FigureColumns> {
  const statuses = await readStatuses(db, client);
  const visits = await readLatestVisits(db, client);
  const [stars] = await readStars(db, client);
  const spending = await readSpending(db, client);
  const count = (status: Status) =>
    statuses.find((row) => row.status === status)?.count ?? 0;
  const spent = spending.reduce((sum, row) => sum + row.minor, 0);
  const figures: ClientFigures = {
    completed: count('completed'),
    noShow: count('no_show'),
    cancelled: count('cancelled'),
    lastVisit: isoOrNull(visits[0]?.starts_at ?? null),
    averageRating: stars?.count ? stars.sum / stars.count : null,
    ratingCount: stars?.count ?? 0,
    totalSpent: fromMinor(spent, currency),
    lastServiceIds: visits[0] ? toAppointment(visits[0]).serviceIds : [],
    usualWeeks: usualWeeks(visits.map((visit) => visit.starts_at)),
  };
  const spentBy = spending.map((row) => [
    row.member_id,
    fromMinor(row.minor, currency),
  ]);
  return {
    figures: JSON.stringify(figures),
    spent_by: JSON.stringify(Object.fromEntries(spentBy)),
  };
}

/** Call after any change to these clients' outcomes, ratings or payments. */
export async function refreshFigures(
  { db, shopId, shop, rev }: Write,
  clientIds: (string | null | undefined)[],
): Promise<void> {
  for (const clientId of new Set(clientIds)) {
    if (!clientId) continue;
    const client = { shopId, clientId };
    const columns = await deriveFigures(db, client, shop.currency);
    await writeFigures(db, { ...client, ...columns, rev });
  }
}

export async function refreshAllFigures(write: Write): Promise<void> {
  const clients = await write.db
    .selectFrom('clients')
    .select('id')
    .where('shop_id', '=', write.shopId)
    .execute();
  await refreshFigures(
    write,
    clients.map(({ id }) => id),
  );
}
