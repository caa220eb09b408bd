/** Decides when the engine talks to the server, one exchange at a time. */
import type { Clock } from './ports';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

export interface Paced {
  hasWork(): boolean;
  /** With a signal, the server may hold its reply until something changes. */
  exchange(longPoll: AbortSignal | null): Promise<void>;
  failed(error: unknown): void;
}

export class Pacer {
  private running = false;
  private active = true;
  private failures = 0;
  /** The next exchange should be answered at once. */
  private hurry = true;
  private interrupt: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly job: Paced,
  ) {}

  start(): void {
    this.running = true;
    void this.loop();
  }

  stop(): void {
    this.running = false;
    this.interrupt?.();
  }

  /** Cuts a long poll or a back-off short. */
  wake(): void {
    this.hurry = true;
    this.interrupt?.();
  }

  /** In the background it sends what is pending, and holds no long poll. */
  setActive(active: boolean): void {
    this.active = active;
    this.wake();
  }

  private async loop(): Promise<void> {
    while (this.running) {
      const idle = !this.job.hasWork();
      if (idle && !this.active) await this.rest();
      else await this.turn(idle && !this.hurry && !this.failures);
    }
  }

  private async turn(mayHold: boolean): Promise<void> {
    const poll = mayHold ? new AbortController() : null;
    this.hurry = false;
    this.interrupt = poll && (() => poll.abort());
    try {
      await this.job.exchange(poll?.signal ?? null);
      this.failures = 0;
    } catch (error) {
      if (poll?.signal.aborted || !this.running) return;
      // A held connection is often cut on the way; only a second failure means offline.
      if (poll) return this.wake();
      this.job.failed(error);
      const delay = Math.min(
        LONGEST_RETRY_MS,
        FIRST_RETRY_MS * 2 ** this.failures++,
      );
      if (this.running && !this.hurry) await this.rest(delay);
    }
  }

  private rest(ms?: number): Promise<void> {
    return new Promise((resolve) => {
      const cancel = ms === undefined ? null : this.clock.after(ms, resolve);
      this.interrupt = () => {
        cancel?.();
        resolve();
      };
    });
  }
}
