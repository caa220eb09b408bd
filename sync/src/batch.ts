import { LIMITS } from '@barbershop/rules/limits';
import type { Op } from '@barbershop/rules/protocol';
import { toOp } from './change';
import type { Entry } from './outbox';

/** Characters; one can take three bytes, and the body may have 1 MB. */
export const BATCH_SIZE = 250_000;

export interface Batch {
  ops: Op[];
  entries: Entry[];
  /** The entry that was sent as interactive, if any. It is the last. */
  interactive: Entry | null;
}

/** The oldest pending ops that fit in `room`, and always at least one. */
export function nextBatch(
  entries: Entry[],
  isAwaited: (entry: Entry) => boolean,
  room: number,
): Batch {
  const batch: Batch = { ops: [], entries: [], interactive: null };
  for (const entry of entries) {
    if (!entry.pending.length) continue;
    const ops = entry.pending.map(toOp);
    if (isAwaited(entry)) {
      // It goes whole, and what follows it waits for its verdict.
      if (batch.ops.length + ops.length > LIMITS.opsPerSync) break;
      const group = ops.length > 1 ? { group: ops[0]?.id } : {};
      batch.ops.push(
        ...ops.map((op) => ({ ...op, ...group, interactive: true })),
      );
      batch.entries.push(entry);
      batch.interactive = entry;
      break;
    }
    batch.entries.push(entry);
    for (const op of ops) {
      room -= JSON.stringify(op).length;
      if (
        batch.ops.length === LIMITS.opsPerSync ||
        (room < 0 && batch.ops.length)
      )
        return batch;
      batch.ops.push(op);
    }
  }
  return batch;
}
