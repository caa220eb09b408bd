import type { Actor, Client, Member, Service, Shop } from './records';

/**
 * What a rule needs to judge a change. The phone fills it from its cache and
 * the server from the database; a lookup finds only this shop's records.
 */
export interface Scene {
  shop: Shop;
  actor: Actor;
  now: number;
  /** When the change was made: before `now` if it waited in an outbox. */
  at: number;
  /** It comes from an outbox, and nobody is waiting for the verdict. */
  late: boolean;
  service(id: string): Pick<Service, 'durationMin' | 'archived'> | undefined;
  member(id: string): Pick<Member, 'active'> | undefined;
  client(id: string): Pick<Client, 'deletedAt'> | undefined;
}

/** `changes` laid over `row`, leaving out those that are undefined. */
export function patched<Row extends object>(
  row: Row,
  changes: Partial<Row>,
): Row {
  const next = { ...row };
  for (const key in changes) {
    const value = changes[key];
    if (value !== undefined) next[key] = value;
  }
  return next;
}

/** A record's `updatedAt` never goes back. */
export const touched = (row: { updatedAt: string }, scene: Scene): string =>
  new Date(Math.max(scene.at, Date.parse(row.updatedAt))).toISOString();
