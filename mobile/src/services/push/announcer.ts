/** Keeps a gateway in step with the book, so that the barber sees each alert once. */
import type { Book } from '@barbershop/sync/book';
import { Queue } from '@barbershop/sync/queue';
import { now } from '@/src/services/device';
import {
  eraseLedger,
  loadLedger,
  useReminders,
  writeLedger,
} from '@/src/store/useReminders';
import type { Alert, Notifier } from './gateway';
import { planAlerts } from './plan';

export class Announcer {
  private readonly jobs = new Queue();
  private latest: Book | null = null;
  private started = false;
  private rearm = true;

  constructor(
    private readonly notifier: Notifier,
    /** Shows an alert inside the app when the system will not. */
    private readonly fallback: (alert: Alert) => void,
  ) {}

  /** Calls that pile up are served by one pass over the newest book. */
  update(book: Book, { rearm = false } = {}): Promise<void> {
    this.latest = book;
    this.rearm ||= rearm;
    return this.jobs.run(() => this.pass());
  }

  /** Nothing of a shop may show on the lock screen after its member has gone. */
  clear(): Promise<void> {
    this.latest = null;
    return this.jobs.run(async () => {
      this.started = false;
      await this.notifier.clear();
      await eraseLedger();
    });
  }

  private async pass(): Promise<void> {
    const { notifier, latest: book, started, rearm } = this;
    if (!book) return;
    this.latest = null;
    this.started = true;
    this.rearm = false;
    if (!started) await loadLedger();

    const permission = await notifier.permission();
    useReminders.setState({ permission });
    const allowed = permission === 'granted';
    const waiting = new Set(await notifier.waiting());
    const { announced, done } = useReminders.getState();
    const fired = announced.filter((id) => !waiting.has(id));
    const plan = planAlerts(book, {
      now: now(),
      skew: Date.now() - now(),
      seen: new Set([...fired, ...done]),
      waiting,
      capacity: allowed ? notifier.capacity : 0,
    });

    const held = await notifier.schedule(plan.schedule, rearm);
    await writeLedger({ announced: [...fired, ...plan.due, ...held] });
    for (const alert of plan.show) {
      if (allowed) await notifier.show(alert).catch(() => this.fallback(alert));
      // As the app opens, "Reminders due" already says as much.
      else if (started) this.fallback(alert);
    }
  }
}
