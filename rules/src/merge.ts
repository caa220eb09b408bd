/** Two edits of one record: each field goes to whoever changed it last. */
import type { Table } from './records';

/** When each field was last changed, in epoch milliseconds. */
export type FieldTimes = Record<string, number>;

/** These say how to apply a change, and are not stored. */
const INSTRUCTIONS = new Set([
  'id',
  'updatedAt',
  'overrideHours',
  'sharedFor',
  'from',
]);

/** Together these are a move, and they win or lose as one. */
export const SLOT_FIELDS = new Set(['start', 'memberId', 'serviceIds']);

function clockName(table: Table, field: string): string {
  if (table !== 'appointments') return field;
  if (field === 'undo') return 'status';
  return SLOT_FIELDS.has(field) ? 'slot' : field;
}

export interface Merged<Patch> {
  won: Partial<Patch>;
  lost: string[];
  times: FieldTimes;
}

/** `at` is the edit's time, no later than now. A tie goes to this edit. */
export function mergeFields<Patch extends object>(
  table: Table,
  patch: Patch,
  at: number,
  before: FieldTimes,
): Merged<Patch> {
  const merged: Merged<Patch> = { won: {}, lost: [], times: { ...before } };
  for (const field in patch) {
    if (patch[field] === undefined) continue;
    if (!INSTRUCTIONS.has(field)) {
      const clock = clockName(table, field);
      if (at < (before[clock] ?? 0)) {
        merged.lost.push(field);
        continue;
      }
      merged.times[clock] = at;
    }
    merged.won[field] = patch[field];
  }
  return merged;
}
