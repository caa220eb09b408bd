import type { Member } from '@barbershop/rules/records';
import type { Scene } from '@barbershop/rules/scene';
import { type Placeholders, prepared } from '../db/prepared';
import { memberRows, toMember } from '../members/rows';
import { isoOrNull } from '../records/rows';
import { serviceRows } from '../services/rows';
import type { Session } from './session';

type Ids = (string | null | undefined)[];

export interface LoadedScene extends Scene {
  member(id: string): Member | undefined;
}

const readDeletion = prepared(
  (db, $: Placeholders<{ shopId: string; id: string }>) =>
    db
      .selectFrom('clients')
      .select('deleted_at')
      .where('shop_id', '=', $.shopId)
      .where('id', '=', $.id),
);

async function lookUp<Row, Found>(
  ids: Ids = [],
  find: (id: string) => Promise<Row | undefined>,
  convert: (row: Row) => Found,
): Promise<(id: string) => Found | undefined> {
  const found = new Map<string, Found>();
  for (const id of new Set(ids)) {
    const row = id && (await find(id));
    if (id && row) found.set(id, convert(row));
  }
  return (id) => found.get(id);
}

/** What the rules need to judge a change that names these records. */
export async function sceneFor(
  session: Session,
  named: { services?: Ids; members?: Ids; clients?: Ids } = {},
): Promise<LoadedScene> {
  const { db, shopId, shop, actor, now, at, late } = session;
  return {
    shop,
    actor,
    now,
    at,
    late,
    service: await lookUp(
      named.services,
      (id) => serviceRows.find(session, id),
      (row) => ({
        durationMin: row.duration_min,
        archived: row.archived === 1,
      }),
    ),
    member: await lookUp(
      named.members,
      (id) => memberRows.find(session, id),
      toMember,
    ),
    client: await lookUp(
      named.clients,
      async (id) => (await readDeletion(db, { shopId, id }))[0],
      (row) => ({ deletedAt: isoOrNull(row.deleted_at) }),
    ),
  };
}
