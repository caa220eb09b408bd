import type {
  Alert,
  Notifier,
  Permission,
  PushHandler,
  PushPayload,
  Registration,
  TimedAlert,
} from './gateway';
import { Handlers } from './handlers';

/** The gateway for tests: it records what it is given, and fires on demand. */
export class MemoryGateway implements Notifier {
  readonly registrations: (Registration & { userId: string })[] = [];
  shown: Alert[] = [];
  scheduled: TimedAlert[] = [];
  allowed: Permission = 'granted';
  private readonly received = new Handlers();
  private readonly opened = new Handlers();

  constructor(readonly capacity = 60) {}

  fire(payload: PushPayload): void {
    this.received.tell(payload);
  }

  open(payload: PushPayload): void {
    this.opened.tell(payload);
  }

  async register(userId: string): Promise<Registration> {
    const registration = { pushId: `memory-${userId}`, platform: 'memory' };
    this.registrations.push({ ...registration, userId });
    return registration;
  }

  onReceive(handler: PushHandler): () => void {
    return this.received.add(handler);
  }

  onOpen(handler: PushHandler): () => void {
    return this.opened.add(handler);
  }

  async permission(): Promise<Permission> {
    return this.allowed;
  }

  async requestPermission(): Promise<Permission> {
    if (this.allowed === 'unasked') this.allowed = 'granted';
    return this.allowed;
  }

  async show(alert: Alert): Promise<void> {
    this.shown.push(alert);
    this.fire(alert);
  }

  async schedule(alerts: TimedAlert[]): Promise<string[]> {
    this.scheduled = alerts;
    return this.waiting();
  }

  async waiting(): Promise<string[]> {
    return this.scheduled.map(({ id }) => id);
  }

  async clear(): Promise<void> {
    this.shown = [];
    this.scheduled = [];
  }
}
