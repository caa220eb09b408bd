/** Each table's rows for one member, in an order that a page can resume. */
import type { Changes, Removed } from '@barbershop/rules/protocol';
import type { Records, Table } from '@barbershop/rules/records';
import { type Expression, sql, type SqlBool } from 'kysely';
import { toAbsence } from '../absences/rows';
import { LONGEST_APPOINTMENT, toAppointment } from '../appointments/rows';
import { toClient } from '../clients/rows';
import { type Placeholders, prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { toMember } from '../members/rows';
import { toPayment } from '../payments/rows';
import { toRating } from '../ratings/rows';
import { type Position, sortsAfter } from '../records/pages';
import { anyTable, ownRowsOnly, seenBy } from '../records/rows';
import { toNotification } from '../reminders/notifications';
import { toService } from '../services/rows';
import { toShop } from '../shops/rows';
import type { Reader } from '../shops/session';

export interface Collected {
  changes: Changes;
  removed: Removed;
}

export interface Place extends Position<number> {
  /** The first instant that phones keep. */
  cachedFrom: number;
}

export interface Feed {
  /** Where a device that holds nothing starts, given the cache's first instant. */
  firstKey(cachedFrom: number): number;
  /** Adds up to `limit` rows, and returns how many and the last of them. */
  collect(
    reader: Reader,
    position: Place,
    into: Collected,
  ): Promise<{ count: number; key: number; id: string }>;
}

type Args = Place & {
  shopId: string;
  memberId: string;
  only: string | null;
};
type Filter = ($: Placeholders<Args>) => Expression<SqlBool>;

interface Source<Name extends keyof Tables> {
  table: Name;
  visible?: Filter;
  add(rows: Tables[Name][], reader: Reader, into: Collected): void;
  /** For a table of which phones keep the recent rows only. */
  recent?: {
    column: keyof Tables[Name] & string;
    margin?: number;
    where?: Filter;
  };
}

function feedOf<Name extends keyof Tables>(
  { table, visible, add }: Source<Name>,
  order: string,
  firstKey: Feed['firstKey'],
  where?: Filter,
): Feed {
  const read = prepared((db, $: Placeholders<Args>) =>
    anyTable(db)
      .selectFrom(table as string)
      .selectAll()
      .where(table === 'shops' ? 'id' : 'shop_id', '=', $.shopId)
      .where(sortsAfter(sql.ref(order), $))
      .where((eb) =>
        eb.and([visible, where].flatMap((test) => test?.($) ?? [])),
      )
      .orderBy(order)
      .orderBy('id')
      .limit($.limit),
  );
  return {
    firstKey,
    async collect(reader, position, into) {
      const { db, shopId, actor } = reader;
      const viewer = { shopId, memberId: actor.id, only: ownRowsOnly(actor) };
      const rows = await read(db, { ...position, ...viewer });
      if (rows.length > 0) add(rows as unknown as Tables[Name][], reader, into);
      const last = rows.at(-1) ?? {};
      return {
        count: rows.length,
        key: last[order] as number,
        id: last.id as string,
      };
    },
  };
}

/** One table as it changes, and as a new device loads it. */
function feedsOf<Name extends Table>(
  table: Name,
  toRecord: (row: Tables[Name], reader: Reader) => Records[Name],
  options: Pick<Source<Name>, 'visible' | 'recent'> = {},
): { changed: Feed; cached: Feed } {
  const source: Source<Name> = {
    table,
    ...options,
    add(rows, reader, { changes }) {
      changes[table] = rows.map((row) =>
        toRecord(row, reader),
      ) as Changes[Name];
    },
  };
  const changed = feedOf(source, 'rev', () => 0);
  if (!options.recent) return { changed, cached: changed };
  const { column, margin = 0, where } = options.recent;
  const cached = feedOf(source, column, (from) => from - margin, where);
  return { changed, cached };
}

const visible: Filter = ($) => seenBy($.only);

const TABLE_FEEDS = [
  feedsOf('shops', toShop),
  feedsOf('members', toMember),
  feedsOf('services', (row, { shop }) => toService(row, shop)),
  feedsOf('clients', toClient),
  feedsOf('appointments', toAppointment, {
    visible,
    recent: {
      column: 'starts_at',
      margin: LONGEST_APPOINTMENT,
      where: ($) => sql`ends_at > ${$.cachedFrom}`,
    },
  }),
  feedsOf('absences', toAbsence, { visible, recent: { column: 'ends_at' } }),
  feedsOf('payments', (row, { shop }) => toPayment(row, shop), {
    visible,
    recent: { column: 'paid_at' },
  }),
  feedsOf('ratings', toRating, { visible, recent: { column: 'updated_at' } }),
  feedsOf('notifications', toNotification, {
    visible: ($) => seenBy($.memberId),
  }),
];

const removals = feedOf(
  {
    table: 'removals',
    // Notifications go to their barber alone, even if that is the owner.
    visible: ($) => sql`case
      when id like 'notifications/%' then member_id = ${$.memberId}
      when cast(${$.only} as text) is null then for_owner = 1
      else ${seenBy($.only)} end`,
    add(rows, _, { removed }) {
      for (const row of rows) {
        const [table, id] = row.id.split('/') as [Table, string];
        (removed[table] ??= []).push(id);
      }
    },
  },
  'rev',
  () => 0,
);

/** Removals come first, since a row that has come back must end up kept. */
export const CHANGED = [removals, ...TABLE_FEEDS.map((both) => both.changed)];
export const CACHED = TABLE_FEEDS.map((both) => both.cached);
