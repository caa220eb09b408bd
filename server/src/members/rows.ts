import type { Member, WeeklyHours } from '@barbershop/rules/records';
import { iso } from '@barbershop/rules/time';
import { flag, type MemberRow } from '../db/tables';
import { editColumns, rowsOf, type Stamp } from '../records/rows';

export const memberRows = rowsOf('members');

export const toMember = (row: MemberRow): Member => ({
  id: row.id,
  shopId: row.shop_id,
  userId: row.user_id,
  displayName: row.display_name,
  role: row.role,
  active: row.active === 1,
  colour: row.colour,
  bookable: row.bookable === 1,
  workingHours: JSON.parse(row.working_hours ?? 'null') as WeeklyHours | null,
  createdAt: iso(row.created_at),
  updatedAt: iso(row.updated_at),
});

export const toMemberRow = (member: Member, stamp: Stamp): MemberRow => ({
  shop_id: member.shopId,
  id: member.id,
  user_id: member.userId,
  display_name: member.displayName,
  role: member.role,
  active: flag(member.active),
  colour: member.colour,
  bookable: flag(member.bookable),
  working_hours: member.workingHours && JSON.stringify(member.workingHours),
  created_at: Date.parse(member.createdAt),
  ...editColumns(member, stamp),
});
