/** Who may see and do what. */
import type { Op } from './protocol';
import type { Actor, Table } from './records';
import { forbidden, notFound } from './refusal';

/** A barber sees their own rows, and those of the whole shop (no `memberId`). */
export const maySee = (
  actor: Actor,
  row: { memberId?: string | null },
): boolean =>
  actor.role === 'owner' || !row.memberId || row.memberId === actor.id;

export function assertOwner(actor: Actor): void {
  if (actor.role !== 'owner') throw forbidden('Only the owner can do this');
}

const OWNERS_MEMBER_FIELDS = ['workingHours', 'bookable', 'colour'];

/**
 * Throws unless this role may make this kind of write. `fields` is the parsed
 * body, from which the schemas have dropped what nobody writes; `current` is
 * the stored record, if there is one.
 */
export function assertMayWrite(
  actor: Actor,
  table: Table,
  op: Op['op'],
  fields: object,
  current?: { id: string; memberId?: string | null },
): void {
  if (current && !maySee(actor, current)) throw notFound('Record');
  const deletable =
    table === 'clients' || table === 'absences' || table === 'members';
  if (table === 'notifications' || (op === 'delete' && !deletable)) {
    throw forbidden('This cannot be changed that way');
  }
  const ownersOnly =
    table === 'shops' ||
    table === 'services' ||
    (table === 'payments' && current !== undefined) ||
    (table === 'absences' && current?.memberId === null) ||
    (table === 'members' &&
      (op === 'delete' ||
        current?.id !== actor.id ||
        OWNERS_MEMBER_FIELDS.some((field) => field in fields)));
  if (ownersOnly) assertOwner(actor);
}
