/** The people waiting to hear whether their booking holds. */
import type { Refusal } from '@barbershop/rules/refusal';
import type { Entry } from './outbox';
import type { Clock } from './ports';

export const VERDICT_WAIT_MS = 1500;

/** The server's refusal, or null once it has accepted or the wait is over. */
export type Verdict = Refusal | null;

type Announce = (verdict: Verdict) => void;

export class Verdicts {
  private readonly waiting = new Map<
    Entry,
    { announce: Announce; cancel: () => void }
  >();

  constructor(private readonly clock: Clock) {}

  await(entry: Entry): Promise<Verdict> {
    return new Promise((announce) => {
      const cancel = this.clock.after(VERDICT_WAIT_MS, () =>
        this.take(entry)?.(null),
      );
      this.waiting.set(entry, { announce, cancel });
    });
  }

  has(entry: Entry): boolean {
    return this.waiting.has(entry);
  }

  /** Ends the wait, and gives the way to tell whoever was waiting. */
  take(entry: Entry): Announce | undefined {
    const waiter = this.waiting.get(entry);
    this.waiting.delete(entry);
    waiter?.cancel();
    return waiter?.announce;
  }

  giveUp(): void {
    for (const entry of [...this.waiting.keys()]) this.take(entry)?.(null);
  }
}
