/** What travels between a phone and the server. */
import type { Instant, Records, Table } from './records';

export interface Tokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export interface Op {
  id: string;
  table: Table;
  op: 'upsert' | 'delete';
  /** Only the fields that change; for a new record, its REST create body. */
  payload: { id: string; updatedAt: Instant } & Record<string, unknown>;
  createdAt: Instant;
  /** Someone is waiting for the verdict, so a taken slot is refused. */
  interactive?: boolean;
  /**
   * Neighbouring interactive ops of one group are stored together or not at
   * all. When one is refused, each of them answers with that refusal.
   */
  group?: string;
}

export interface OpResult {
  id: string;
  status: number;
  code?: string;
  message?: string;
  /** With the code `superseded`: the fields that lost to later edits. */
  lost?: string[];
}

export interface SyncRequest {
  cursor: string | null;
  ops: Op[];
  memberId?: string;
  /** Seconds to hold the reply while nothing is new. */
  wait?: number;
}

export type Changes = { [T in Table]?: Records[T][] };
export type Removed = { [T in Table]?: string[] };

export interface SyncReply {
  results: OpResult[];
  changes: Changes;
  removed: Removed;
  cursor: string;
  more: boolean;
  /**
   * The cursor was null or is of no use (the database was restored). This page
   * and those that follow while `more` is true replace all the device holds.
   */
  reset: boolean;
  /** The server's clock as the reply left. */
  serverTime: Instant;
}
