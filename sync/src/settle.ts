/** Takes the ops that the server has ruled on out of their entries. */
import type { OpResult } from '@barbershop/rules/protocol';
import { Refusal, type RefusalStatus } from '@barbershop/rules/refusal';
import type { Batch } from './batch';
import { lossIn, type Entry, type NotSaved } from './outbox';
import type { Verdicts } from './verdicts';

/** A late change that did not go through as it was saved. */
export type Notice =
  | { kind: 'conflict'; appointmentId: string }
  | { kind: 'notSaved'; loss: NotSaved };

export interface Settlement {
  changed: Entry[];
  notices: Notice[];
  /** An op met a 5xx and stays in the outbox. */
  troubled: boolean;
  /** Tells the waiting person. Call it once a refused entry has left storage. */
  announce(): void;
}

export function settle(
  batch: Batch,
  results: OpResult[],
  verdicts: Verdicts,
): Settlement {
  const byOp = new Map(results.map((result) => [result.id, result]));
  const settlement: Settlement = {
    changed: [],
    notices: [],
    troubled: results.some(({ status }) => status >= 500),
    announce: () => undefined,
  };

  for (const entry of batch.entries) {
    const ruled = entry.pending.flatMap((sent) => {
      const result = byOp.get(sent.opId);
      return result && result.status < 500 ? [{ sent, result }] : [];
    });
    if (!ruled.length) continue;
    let losses = ruled.flatMap(
      ({ sent, result }) => lossIn(sent, result) ?? [],
    );

    if (entry === batch.interactive) {
      const tell = verdicts.take(entry);
      // Nobody hears this refusal any more, so the entry goes again as a late change.
      if (!tell && ruled.some(({ result }) => result.status >= 400)) continue;
      if (tell) {
        const [loss] = losses;
        const verdict = loss
          ? new Refusal(loss.status as RefusalStatus, loss.code, loss.message)
          : null;
        settlement.announce = () => tell(verdict);
        losses = [];
      }
    }
    const done = new Set(ruled.map(({ sent }) => sent));
    entry.pending = entry.pending.filter((sent) => !done.has(sent));
    entry.refused = [...entry.refused, ...losses];
    settlement.changed.push(entry);
    for (const loss of losses)
      settlement.notices.push({ kind: 'notSaved', loss });
    for (const { sent, result } of ruled) {
      if (result.code !== 'conflict') continue;
      settlement.notices.push({
        kind: 'conflict',
        appointmentId: sent.change.id,
      });
    }
  }
  return settlement;
}
