/** How notifications reach the barber. No push vendor is behind any of it. */
import type { NotificationKind } from '@barbershop/rules/records';

export interface PushPayload {
  appointmentId: string;
  kind: NotificationKind;
}

export type PushHandler = (payload: PushPayload) => void;

export interface Registration {
  pushId: string;
  platform: string;
}

/** `onReceive` and `onOpen` return the way to stop listening. */
export interface PushGateway {
  register(userId: string): Promise<Registration>;
  onReceive(handler: PushHandler): () => void;
  onOpen(handler: PushHandler): () => void;
}

export interface Alert extends PushPayload {
  /** The same for the server's notification and for its local twin. */
  id: string;
  title: string;
  body: string;
}

export interface TimedAlert extends Alert {
  /** By the device's own clock, which is what the system goes by. */
  at: number;
}

/** After `denied` only the system's settings can change it. */
export type Permission = 'granted' | 'unasked' | 'denied';

/** A gateway that also does what a vendor would: it shows the alerts. */
export interface Notifier extends PushGateway {
  /** How many alerts it can hold for when the app is closed. */
  readonly capacity: number;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Rejects if the alert could not be shown. */
  show(alert: Alert): Promise<void>;
  /**
   * Replaces all that is scheduled, and gives the ids that the system took.
   * `rearm` sets even the unchanged ones again.
   */
  schedule(alerts: TimedAlert[], rearm: boolean): Promise<string[]>;
  /** The ids that are scheduled and have not fired. */
  waiting(): Promise<string[]>;
  /** Removes everything, shown or scheduled. */
  clear(): Promise<void>;
}

export function payloadIn(data: unknown): PushPayload | null {
  const { appointmentId, kind } = (data ?? {}) as Partial<PushPayload>;
  return typeof appointmentId === 'string' &&
    (kind === 'reminder' || kind === 'soon')
    ? { appointmentId, kind }
    : null;
}
