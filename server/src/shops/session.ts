/** Who is acting, in which shop, and under the shop's lock when they write. */
import type { Actor, Shop } from '@barbershop/rules/records';
import { Refusal } from '@barbershop/rules/refusal';
import { sql } from 'kysely';
import type { Context } from '../context';
import { type Placeholders, prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import type { InShop } from '../records/rows';
import { toShop } from './rows';

export interface Caller {
  userId: string;
  /** The membership that the caller's device believes it has. */
  memberId?: string;
}

export interface Reader extends InShop {
  actor: Actor;
  shop: Pick<Shop, 'currency' | 'timeZone'>;
}

/** How far the shop's history has come, and how far back it can be told. */
export interface History {
  epoch: string;
  foundedAt: number;
  revision: number;
  oldestRevision: number;
}

/** A transaction that holds one shop's lock. */
export interface ShopWrite extends InShop {
  shop: Shop;
  /** The revision that this write's rows carry. */
  rev: number;
  now: number;
}

export interface Session extends ShopWrite {
  actor: Actor;
  /** When the change was made, which is never after `now`. */
  at: number;
  /** It waited in an outbox, and nobody is waiting for the verdict. */
  late: boolean;
}

/** The caller is not in the shop, so the request fails as a whole. */
export class NotAMember extends Refusal {
  constructor({ memberId }: Caller) {
    if (memberId) super(410, 'gone', 'You are no longer part of this shop');
    else super(403, 'no_shop', 'Create or join a shop first');
  }
}

function assertMember<Row extends { id: string }>(
  caller: Caller,
  row: Row | undefined,
): asserts row is Row {
  if (!row || (caller.memberId && caller.memberId !== row.id)) {
    throw new NotAMember(caller);
  }
}

/** A literal, or the partial index on active members would not apply. */
const ACTIVE = sql<boolean>`members.active = 1`;

const activeMember = (db: Db, $: Placeholders<{ userId: string }>) =>
  db.selectFrom('members').where('user_id', '=', $.userId).where(ACTIVE);

const readMembership = prepared((db, $: Placeholders<{ userId: string }>) =>
  activeMember(db, $)
    .innerJoin('shops', 'shops.id', 'members.shop_id')
    .select(['members.id', 'role', 'shop_id', 'currency', 'time_zone'])
    .select(['revision', 'oldest_revision', 'shops.created_at'])
    .select(
      sql<string>`(select value from settings where key = 'epoch')`.as('epoch'),
    ),
);

const readActor = prepared((db, $: Placeholders<{ userId: string }>) =>
  activeMember(db, $).select(['id', 'role', 'shop_id']),
);

const raiseRevision = (db: Db) =>
  db
    .updateTable('shops')
    .set({ revision: sql`revision + 1` })
    .returningAll();

const lockShopOfUser = prepared((db, $: Placeholders<{ userId: string }>) =>
  raiseRevision(db).where('id', '=', activeMember(db, $).select('shop_id')),
);

export async function findMembership(
  db: Db,
  userId: string,
): Promise<(Actor & { shop_id: string }) | undefined> {
  return (await readActor(db, { userId }))[0];
}

export async function readerFor(
  db: Db,
  caller: Caller,
): Promise<Reader & History> {
  const [row] = await readMembership(db, caller);
  assertMember(caller, row);
  return {
    db,
    shopId: row.shop_id,
    actor: { id: row.id, role: row.role },
    shop: { currency: row.currency, timeZone: row.time_zone },
    epoch: row.epoch,
    foundedAt: row.created_at,
    revision: row.revision,
    oldestRevision: row.oldest_revision,
  };
}

/** Runs a member's write under their shop's lock, then wakes its phones. */
export async function writeAs<Result>(
  context: Context,
  caller: Caller,
  work: (session: Session) => Promise<Result>,
): Promise<Result> {
  const { shopId, result } = await context.store.write(async (db) => {
    const [row] = await lockShopOfUser(db, caller);
    // Read once the lock is held: the write before may have ended the membership.
    const actor = await findMembership(db, caller.userId);
    assertMember(caller, actor);
    if (row?.id !== actor.shop_id) throw new NotAMember(caller);
    const now = context.now();
    const result = await work({
      db,
      shopId: row.id,
      shop: toShop(row),
      rev: row.revision,
      actor,
      now,
      at: now,
      late: false,
    });
    return { shopId: row.id, result };
  });
  context.store.announce(shopId);
  return result;
}

/** Takes a shop's lock by its id. The caller announces the change. */
export async function lockShop(
  db: Db,
  shopId: string,
  now: number,
): Promise<ShopWrite | undefined> {
  const row = await raiseRevision(db)
    .where('id', '=', shopId)
    .executeTakeFirst();
  return row && { db, shopId, shop: toShop(row), rev: row.revision, now };
}

/** A job's write to one shop, skipped if the shop has been purged meanwhile. */
export async function writeShop(
  context: Context,
  shopId: string,
  work: (write: ShopWrite) => Promise<void>,
): Promise<void> {
  await context.store.write(async (db) => {
    const write = await lockShop(db, shopId, context.now());
    if (write) await work(write);
  });
  context.store.announce(shopId);
}
