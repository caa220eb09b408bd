import Database from 'better-sqlite3';
import {
  type CompiledQuery,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import type { Changes } from '../changes';
import type { Db } from '../tables';
import type { Engine, SchemaDialect, Work } from './engine';
import { connectionThat, type Grammar, handleOn, handleOver } from './handle';
import { Lock } from './lock';

const CACHED_STATEMENTS = 400;
const WRITES_PER_COMMIT = 64;

type Pragmas = Record<string, unknown>;

const LOADING: Pragmas = {
  // The log would hold each new page first, and be searched at each page read.
  journal_mode: 'DELETE',
  // Up to 1 GiB, as random ids keep every page of their indexes in use.
  cache_size: -(2 ** 20),
};

const grammar: Grammar = {
  createAdapter: () => new SqliteAdapter(),
  createQueryCompiler: () => new SqliteQueryCompiler(),
  createIntrospector: (db) => new SqliteIntrospector(db),
};

// Slot holders never overlap each other, so only the last one to start before
// the new end can reach into the new slot.
const overlapTrigger = (name: string, event: string): string => `
  create trigger ${name} before ${event} on appointments
  when new.status <> 'cancelled' and new.conflict = 0
  begin
    select raise(abort, 'appointments_no_overlap')
    where new.starts_at < (
      select ends_at from appointments
      where shop_id = new.shop_id and member_id = new.member_id
        and starts_at < new.ends_at and id <> new.id
        and status <> 'cancelled' and conflict = 0
      order by starts_at desc limit 1);
  end`;

const schema: SchemaDialect = {
  key: 'text',
  clustered: 'without rowid',
  refuseOverlap: [
    overlapTrigger('appointments_insert_overlap', 'insert'),
    overlapTrigger(
      'appointments_update_overlap',
      'update of member_id, starts_at, ends_at, status, conflict',
    ),
  ],
  lockSchema: [],
};

interface Prepared {
  statement: Database.Statement;
  /** Null for a statement that returns no rows. */
  columns: string[] | null;
}

/** Twice as fast as having the driver build each row's object. */
function named(columns: string[], values: unknown[]): object {
  const row: Record<string, unknown> = {};
  for (let at = 0; at < columns.length; at += 1) {
    row[columns[at] as string] = values[at];
  }
  return row;
}

interface QueuedWrite {
  /** Does the work, and returns how to report it once it is committed. */
  run(db: Db): Promise<() => void>;
  fail(error: unknown): void;
}

/**
 * One connection, used by one reader or one batch of writes at a time. Writes
 * that arrive together share a commit, and so a single sync of the disk.
 */
export class SqliteEngine implements Engine {
  readonly kind = 'sqlite';
  readonly schema = schema;
  readonly db: Db;
  private readonly held: Db;
  private readonly file: Database.Database;
  private readonly lock = new Lock();
  private readonly statements = new Map<string, Prepared>();
  private readonly queue: QueuedWrite[] = [];

  constructor(
    path: string,
    readonly changes: Changes,
  ) {
    this.file = new Database(path);
    this.file.pragma('journal_mode = WAL');
    this.file.pragma('synchronous = FULL');
    this.file.pragma('foreign_keys = ON');
    // Purged personal data must not linger in the file's free space.
    this.file.pragma('secure_delete = ON');
    // Each write's savepoint would otherwise spill to a temporary file.
    this.file.pragma('temp_store = MEMORY');

    const connection = connectionThat(async (query) => this.execute(query));
    this.held = handleOn(grammar, connection);
    this.db = handleOver(grammar, {
      acquireConnection: () => this.lock.acquire().then(() => connection),
      releaseConnection: async () => this.lock.release(),
    });
  }

  read<Result>(work: Work<Result>): Promise<Result> {
    return this.lock.hold(async () => {
      this.run('begin');
      try {
        return await work(this.held);
      } finally {
        this.rollBack();
      }
    });
  }

  write<Result>(work: Work<Result>): Promise<Result> {
    return new Promise((resolve, fail) => {
      const run = async (db: Db) => {
        const result = await work(db);
        return () => resolve(result);
      };
      if (this.queue.push({ run, fail }) === 1) this.scheduleCommit();
    });
  }

  load(work: Work<void>): Promise<void> {
    return this.lock.hold(async () => {
      const usual = this.setPragmas(LOADING);
      try {
        this.run('begin immediate');
        await work(this.held);
        this.run('commit');
      } finally {
        this.rollBack();
        this.setPragmas(usual);
      }
    });
  }

  announce(shopId: string): void {
    this.changes.wake(shopId);
  }

  close(): Promise<void> {
    return this.lock.hold(async () => {
      while (this.queue.length > 0) await this.commitBatch();
      this.file.close();
    });
  }

  /** Returns the values that they had. */
  private setPragmas(pragmas: Pragmas): Pragmas {
    const before: Pragmas = {};
    for (const [name, value] of Object.entries(pragmas)) {
      before[name] = this.file.pragma(name, { simple: true });
      this.file.pragma(`${name} = ${value}`);
    }
    return before;
  }

  private scheduleCommit(): void {
    setImmediate(() => void this.lock.hold(() => this.commitBatch()));
  }

  private async commitBatch(): Promise<void> {
    const batch = this.queue.splice(0, WRITES_PER_COMMIT);
    if (batch.length === 0) return;
    if (this.queue.length > 0) this.scheduleCommit();
    try {
      const reports = [];
      this.run('begin immediate');
      for (const write of batch) reports.push(await this.attempt(write));
      this.run('commit');
      for (const report of reports) report();
    } catch (error) {
      for (const write of batch) write.fail(error);
      this.rollBack();
    }
  }

  /** A refusal waits for the commit too: it may rest on a neighbour's write. */
  private async attempt(write: QueuedWrite): Promise<() => void> {
    this.run('savepoint write');
    try {
      const report = await write.run(this.held);
      this.run('release write');
      return report;
    } catch (error) {
      // On a full disk SQLite abandons the whole transaction by itself.
      if (!this.file.inTransaction) throw error;
      this.run('rollback to write');
      this.run('release write');
      return () => write.fail(error);
    }
  }

  private rollBack(): void {
    if (this.file.inTransaction) this.run('rollback');
  }

  private run(sql: string): void {
    this.prepare(sql).statement.run();
  }

  private execute<Row>({ sql, parameters }: CompiledQuery): QueryResult<Row> {
    const { statement, columns } = this.prepare(sql);
    if (!columns) {
      const { changes } = statement.run(parameters);
      return { rows: [], numAffectedRows: BigInt(changes) };
    }
    const rows = statement.all(parameters) as unknown[][];
    return { rows: rows.map((values) => named(columns, values) as Row) };
  }

  private prepare(sql: string): Prepared {
    let prepared = this.statements.get(sql);
    if (!prepared) {
      if (this.statements.size >= CACHED_STATEMENTS) this.statements.clear();
      const statement = this.file.prepare(sql);
      const columns = statement.reader
        ? statement
            .raw()
            .columns()
            .map(({ name }) => name)
        : null;
      prepared = { statement, columns };
      this.statements.set(sql, prepared);
    }
    return prepared;
  }
}
