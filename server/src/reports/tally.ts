/**
 * A period's sums. They read one index range for each of the shop's few members
 * or services, so no payment's row is opened. SQLite keeps the order of a cross
 * join.
 */
import type { ReportPeriod, Tally } from '@barbershop/rules/reports';
import type { Span } from '@barbershop/rules/time';
import { type Expression, sql } from 'kysely';
import { type Placeholders, prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { NO_SERVICE } from '../payments/rows';
import { ownRowsOnly, seenBy } from '../records/rows';
import type { Reader } from '../shops/session';

type Scope = Span & { shopId: string; only: string | null };

const count = sql<number>`count(*)`.as('count');
const sumOf = (column: string) =>
  sql<number>`sum(${sql.ref(column)})`.as('minor');
const within = (column: string, $: Placeholders<Scope>) =>
  sql<boolean>`${sql.ref(column)} >= ${$.start} and ${sql.ref(column)} < ${$.end}`;

const readEarnings = prepared((db, $: Placeholders<Scope>) =>
  db
    .selectFrom('members')
    .crossJoin('payments')
    .select(['members.id as memberId', count, sumOf('total')])
    .where('members.shop_id', '=', $.shopId)
    .where(seenBy($.only, 'members.id'))
    .where('payments.shop_id', '=', $.shopId)
    .whereRef('payments.member_id', '=', 'members.id')
    .where(within('paid_at', $))
    .where('voided', '=', 0)
    .groupBy('members.id'),
);

const appointmentsIn = (db: Db, $: Placeholders<Scope>) =>
  db
    .selectFrom('members')
    .crossJoin('appointments')
    .where('members.shop_id', '=', $.shopId)
    .where(seenBy($.only, 'members.id'))
    .where('appointments.shop_id', '=', $.shopId)
    .whereRef('appointments.member_id', '=', 'members.id')
    .where(within('starts_at', $));

const countAppointments = prepared((db, $: Placeholders<Scope>) =>
  appointmentsIn(db, $).select(count),
);

const countUncompleted = prepared((db, $: Placeholders<Scope>) =>
  appointmentsIn(db, $)
    .select(['status', count])
    .where('status', '<>', 'completed')
    .groupBy('status'),
);

const readServices = prepared((db, $: Placeholders<Scope>) =>
  db
    .selectFrom('services')
    .select(['id as serviceId', 'name'])
    .where('shop_id', '=', $.shopId)
    .orderBy('id'),
);

const salesOf = (
  db: Db,
  $: Placeholders<Scope>,
  serviceId: Expression<string> | string,
) =>
  db
    .selectFrom('sold_items')
    .select([count, sumOf('price')])
    .where('shop_id', '=', $.shopId)
    .where('service_id', '=', serviceId)
    .where(within('paid_at', $))
    .where(seenBy($.only));

const readSales = prepared(
  (db, $: Placeholders<Scope & { serviceId: string }>) =>
    salesOf(db, $, $.serviceId),
);

const readOtherItems = prepared((db, $: Placeholders<Scope>) =>
  salesOf(db, $, NO_SERVICE)
    .select([sql<null>`null`.as('serviceId'), 'name'])
    .groupBy('name'),
);

/** Most are completed, so those are counted as what the others leave. */
async function tallyStatuses(db: Db, scope: Scope): Promise<Tally['statuses']> {
  const [all] = await countAppointments(db, scope);
  const others = await countUncompleted(db, scope);
  return {
    ...Object.fromEntries(others.map((row) => [row.status, row.count])),
    completed: others.reduce((left, row) => left - row.count, all?.count ?? 0),
  };
}

/** A service at a time: grouping the rows costs more than adding them up. */
async function tallyServices(db: Db, scope: Scope): Promise<Tally['services']> {
  const sold: Tally['services'] = [];
  for (const service of await readServices(db, scope)) {
    const [sales] = await readSales(db, { ...scope, ...service });
    if (sales?.count) sold.push({ ...service, ...sales });
  }
  return [...sold, ...(await readOtherItems(db, scope))];
}

export async function tallyPeriod(
  { db, shopId, actor }: Reader,
  period: ReportPeriod,
): Promise<Tally> {
  const whole = { ...period, shopId, only: ownRowsOnly(actor) };
  const bars: number[] = [];
  const barbers = new Map<string, Tally['barbers'][number]>();
  for (const bar of period.bars) {
    const rows = await readEarnings(db, { ...whole, ...bar });
    bars.push(rows.reduce((sum, row) => sum + row.minor, 0));
    for (const row of rows) {
      const before = barbers.get(row.memberId);
      barbers.set(row.memberId, {
        memberId: row.memberId,
        count: row.count + (before?.count ?? 0),
        minor: row.minor + (before?.minor ?? 0),
      });
    }
  }
  return {
    bars,
    statuses: await tallyStatuses(db, whole),
    services: await tallyServices(db, whole),
    barbers: [...barbers.values()],
  };
}
