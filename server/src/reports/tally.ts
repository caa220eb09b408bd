/**
 * A period's sums. Each statement starts from the shop's few members or
 * services and reads one index range for each, so nothing is sorted and no
 * payment's row is opened. SQLite keeps the order of a cross join.
 */
import { STATUSES, type Status } from '@barbershop/rules/records';
import type { ReportPeriod, Tally } from '@barbershop/rules/reports';
import type { Span } from '@barbershop/rules/time';
import { sql } from 'kysely';
import { type Placeholders, prepared } from '../db/prepared';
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

const readStatuses = prepared((db, $: Placeholders<Scope>) =>
  db
    .selectFrom('members')
    .crossJoin('appointments')
    .select(
      STATUSES.map((status) =>
        sql`count(*) filter (where status = ${sql.lit(status)})`.as(status),
      ),
    )
    .where('members.shop_id', '=', $.shopId)
    .where(seenBy($.only, 'members.id'))
    .where('appointments.shop_id', '=', $.shopId)
    .whereRef('appointments.member_id', '=', 'members.id')
    .where(within('starts_at', $))
    .$castTo<Record<Status, number>>(),
);

const readServices = prepared((db, $: Placeholders<Scope>) =>
  db
    .selectFrom('services')
    .crossJoin('sold_items')
    .select(['services.id as serviceId', 'services.name'])
    .select([count, sumOf('sold_items.price')])
    .where('services.shop_id', '=', $.shopId)
    .where('sold_items.shop_id', '=', $.shopId)
    .whereRef('sold_items.service_id', '=', 'services.id')
    .where(within('paid_at', $))
    .where(seenBy($.only))
    .groupBy(['services.shop_id', 'services.id']),
);

const readOtherItems = prepared((db, $: Placeholders<Scope>) =>
  db
    .selectFrom('sold_items')
    .select([sql<null>`null`.as('serviceId'), 'name', count, sumOf('price')])
    .where('shop_id', '=', $.shopId)
    .where('service_id', '=', NO_SERVICE)
    .where(within('paid_at', $))
    .where(seenBy($.only))
    .groupBy('name'),
);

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
  const [statuses = {}] = await readStatuses(db, whole);
  return {
    bars,
    statuses,
    services: [
      ...(await readServices(db, whole)),
      ...(await readOtherItems(db, whole)),
    ],
    barbers: [...barbers.values()],
  };
}
