import type { Absence } from '@barbershop/rules/records';
import { iso } from '@barbershop/rules/time';
import type { AbsenceRow } from '../db/tables';
import { editColumns, rowsOf, type Stamp } from '../records/rows';

export const absenceRows = rowsOf('absences');

export const toAbsence = (row: AbsenceRow): Absence => ({
  id: row.id,
  shopId: row.shop_id,
  memberId: row.member_id,
  start: iso(row.starts_at),
  end: iso(row.ends_at),
  label: row.label,
  updatedAt: iso(row.updated_at),
});

export const toAbsenceRow = (absence: Absence, stamp: Stamp): AbsenceRow => ({
  shop_id: absence.shopId,
  id: absence.id,
  member_id: absence.memberId,
  starts_at: Date.parse(absence.start),
  ends_at: Date.parse(absence.end),
  label: absence.label,
  ...editColumns(absence, stamp),
});
