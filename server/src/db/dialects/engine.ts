import type { Changes } from '../changes';
import type { Db } from '../tables';

export type Work<Result> = (db: Db) => Promise<Result>;

/** The schema statements that the two databases spell differently. */
export interface SchemaDialect {
  /** A text type that compares and sorts byte by byte. */
  key: string;
  /** Ends a `create table` whose rows are best kept in primary-key order. */
  clustered: string;
  /** Make the database refuse two slot-holding appointments that overlap. */
  refuseOverlap: string[];
  /** Keeps other servers from migrating until the transaction ends. */
  lockSchema: string[];
}

export interface Engine {
  readonly kind: 'sqlite' | 'postgres';
  readonly schema: SchemaDialect;
  readonly changes: Changes;
  /**
   * For single statements. It sees committed data only. Inside `read` or
   * `write`, use the handle that they pass instead: this one would wait for
   * them for ever.
   */
  readonly db: Db;
  /** Several reads of one consistent state. */
  read<Result>(work: Work<Result>): Promise<Result>;
  /**
   * All or nothing, settled only once it is on disk. Other writes may queue
   * behind `work`, so it should await nothing but the database.
   */
  write<Result>(work: Work<Result>): Promise<Result>;
  /**
   * A `write` of a whole shop's history, which trades memory for speed. It
   * needs a SQLite file to itself.
   */
  load(work: Work<void>): Promise<void>;
  /** Tells every server of this database that a shop's write has committed. */
  announce(shopId: string): void;
  close(): Promise<void>;
}
