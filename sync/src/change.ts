/** The changes that a screen can save, and how each goes over the wire. */
import type { Op } from '@barbershop/rules/protocol';
import type { Instant, Status } from '@barbershop/rules/records';
import type {
  AbsencePatch,
  AppointmentPatch,
  NewAbsence,
  NewAppointment,
} from '@barbershop/rules/schemas/appointments';
import type { ClientPatch, NewClient } from '@barbershop/rules/schemas/clients';
import type {
  NewPayment,
  PaymentPatch,
} from '@barbershop/rules/schemas/payments';
import type {
  NewService,
  ServicePatch,
} from '@barbershop/rules/schemas/services';
import type { MemberPatch, ShopPatch } from '@barbershop/rules/schemas/shops';

/** A `patch` holds only the fields that change. */
export type Change = { id: string } & (
  | { table: 'appointments'; create: NewAppointment }
  | { table: 'appointments'; patch: AppointmentPatch }
  | { table: 'appointments'; undo: Status }
  | { table: 'clients'; create: NewClient }
  | { table: 'clients'; patch: ClientPatch }
  | { table: 'services'; create: NewService }
  | { table: 'services'; patch: ServicePatch }
  | { table: 'absences'; create: NewAbsence }
  | { table: 'absences'; patch: AbsencePatch }
  | { table: 'payments'; create: NewPayment }
  | { table: 'payments'; patch: PaymentPatch }
  | { table: 'shops'; patch: ShopPatch }
  | { table: 'members'; patch: MemberPatch }
  | { table: 'clients' | 'absences' | 'members'; remove: true }
);

export interface Stamped {
  opId: string;
  /** By the server's clock, and later than the version that it edits. */
  at: Instant;
  change: Change;
}

export function fieldsOf(change: Change): object {
  if ('create' in change) return change.create;
  if ('patch' in change) return change.patch;
  return 'undo' in change ? { undo: true, from: change.undo } : {};
}

export function clientIn(change: Change): string | null | undefined {
  const fields: { clientId?: string | null } = fieldsOf(change);
  return change.table === 'clients' ? change.id : fields.clientId;
}

export const toOp = ({ opId, at, change }: Stamped): Op => ({
  id: opId,
  table: change.table,
  op: 'remove' in change ? 'delete' : 'upsert',
  payload: { ...fieldsOf(change), id: change.id, updatedAt: at },
  createdAt: at,
});

/** The fields of `edited` that differ from `row`: what a patch should hold. */
export function differences<Fields extends object>(
  row: { [Key in keyof Fields]?: unknown },
  edited: Fields,
): Partial<Fields> {
  const patch: Partial<Fields> = {};
  for (const key in edited) {
    if (JSON.stringify(edited[key]) !== JSON.stringify(row[key]))
      patch[key] = edited[key];
  }
  return patch;
}
