import { randomInt } from 'node:crypto';
import { assertOwner } from '@barbershop/rules/access';
import type { Invite, Member } from '@barbershop/rules/records';
import { againstRule } from '@barbershop/rules/refusal';
import type { InviteRedemption } from '@barbershop/rules/schemas/shops';
import { DAY, iso } from '@barbershop/rules/time';
import { lockUserWithoutShop } from '../account/user';
import type { Context } from '../context';
import type { InviteRow } from '../db/tables';
import { addMember } from '../members/commands';
import { lockShop, type Reader, type Session } from '../shops/session';

/** Without 0 and O, 1, I and L, 2 and Z, 5 and S, 8 and B. */
const LETTERS = 'ACDEFGHJKMNPQRTUVWXY34679';
const CODE_LENGTH = 6;
const LIFETIME = 7 * DAY;
/** Each open code is one more that a guess could hit. */
const OPEN_INVITES = 50;

const newCode = (): string =>
  Array.from(
    { length: CODE_LENGTH },
    () => LETTERS[randomInt(LETTERS.length)],
  ).join('');

const toInvite = (row: InviteRow): Invite => ({
  code: row.code,
  shopId: row.shop_id,
  expiresAt: iso(row.expires_at),
  usedBy: row.used_by,
});

export async function openInvites(
  { db, shopId, actor }: Reader,
  now: number,
): Promise<Invite[]> {
  assertOwner(actor);
  const rows = await db
    .selectFrom('invites')
    .selectAll()
    .where('shop_id', '=', shopId)
    .where('used_by', 'is', null)
    .where('expires_at', '>', now)
    .orderBy('expires_at', 'desc')
    .execute();
  return rows.map(toInvite);
}

export async function createInvite(session: Session): Promise<Invite> {
  const { db, shopId, now } = session;
  if ((await openInvites(session, now)).length >= OPEN_INVITES) {
    const message = `${OPEN_INVITES} codes are still open. Use one of those`;
    throw againstRule('too_many_invites', message);
  }
  for (;;) {
    const row = await db
      .insertInto('invites')
      .values({ code: newCode(), shop_id: shopId, expires_at: now + LIFETIME })
      .onConflict((taken) => taken.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (row) return toInvite(row);
  }
}

export async function redeemInvite(
  context: Context,
  userId: string,
  { code, displayName }: InviteRedemption,
): Promise<Member> {
  const notValid = () => againstRule('invalid_code', 'Code not valid', 'code');
  const member = await context.store.write(async (db) => {
    const now = context.now();
    await lockUserWithoutShop(db, userId);
    const invite = await db
      .selectFrom('invites')
      .select('shop_id')
      .where('code', '=', code)
      .executeTakeFirst();
    const write = invite && (await lockShop(db, invite.shop_id, now));
    if (!write) throw notValid();
    const claimed = await db
      .updateTable('invites')
      .set({ used_by: userId })
      .where('code', '=', code)
      .where('used_by', 'is', null)
      .where('expires_at', '>', now)
      .returning('code')
      .executeTakeFirst();
    if (!claimed) throw notValid();
    return addMember(write, { userId, role: 'barber', displayName });
  });
  context.store.announce(member.shopId);
  return member;
}
