import { randomUUID } from 'node:crypto';
import type { Member, Role } from '@barbershop/rules/records';
import { againstRule } from '@barbershop/rules/refusal';
import { patched, touched } from '@barbershop/rules/scene';
import { type MemberPatch, memberPatch } from '@barbershop/rules/schemas/shops';
import { iso } from '@barbershop/rules/time';
import { type Commands, finderOf } from '../records/commands';
import { sceneFor } from '../shops/scene';
import type { ShopWrite } from '../shops/session';
import { nextColour } from './colours';
import { memberRows, toMember, toMemberRow } from './rows';

/** Someone who comes back gets a new membership: their old phone data is void. */
export async function addMember(
  { db, shopId, rev, now }: ShopWrite,
  person: {
    userId: string;
    role: Role;
    displayName: string;
    bookable?: boolean;
  },
): Promise<Member> {
  const others = await db
    .selectFrom('members')
    .select('colour')
    .where('shop_id', '=', shopId)
    .where('active', '=', 1)
    .execute();
  const member: Member = {
    id: randomUUID(),
    shopId,
    ...person,
    active: true,
    colour: nextColour(others.map(({ colour }) => colour)),
    bookable: person.bookable ?? true,
    workingHours: null,
    createdAt: iso(now),
    updatedAt: iso(now),
  };
  await memberRows.save(db, toMemberRow(member, { rev }));
  return member;
}

export const memberCommands: Commands<Member, never, MemberPatch> = {
  table: 'members',
  noun: 'Member',
  find: finderOf(memberRows, toMember),
  update: {
    schema: memberPatch,
    async run(session, current, { won, times }) {
      const { db, rev } = session;
      const updatedAt = touched(current, await sceneFor(session));
      const record = patched(current, { ...won, updatedAt });
      await memberRows.save(db, toMemberRow(record, { rev, times }));
      return { record };
    },
  },
  async remove(session, { record, times }) {
    if (record.role === 'owner') {
      throw againstRule('owner', 'The owner cannot be removed from the shop');
    }
    const { db, rev } = session;
    const updatedAt = touched(record, await sceneFor(session));
    const former = { ...record, active: false, updatedAt };
    await memberRows.save(db, toMemberRow(former, { rev, times }));
  },
};
