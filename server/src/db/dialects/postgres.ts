import {
  type DatabaseConnection,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
} from 'kysely';
import pg from 'pg';
import type { Changes } from '../changes';
import type { Db } from '../tables';
import type { Engine, SchemaDialect, Work } from './engine';
import { connectionThat, type Grammar, handleOn, handleOver } from './handle';
import { PostgresRelay } from './postgres-relay';

const NAMED_STATEMENTS = 300;
const CONNECT_TIMEOUT_MS = 15_000;

const grammar: Grammar = {
  createAdapter: () => new PostgresAdapter(),
  createQueryCompiler: () => new PostgresQueryCompiler(),
  createIntrospector: (db) => new PostgresIntrospector(db),
};

const schema: SchemaDialect = {
  key: 'text collate "C"',
  clustered: '',
  refuseOverlap: [
    'create extension if not exists btree_gist',
    `alter table appointments add constraint appointments_no_overlap
       exclude using gist (
         member_id with =, int8range(starts_at, ends_at) with &&)
       where (status <> 'cancelled' and conflict = 0)`,
  ],
  lockSchema: [`select pg_advisory_xact_lock(hashtext('barbershop schema'))`],
};

/** Instants, amounts and their sums all fit a double exactly. */
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export class PostgresEngine implements Engine {
  readonly kind = 'postgres';
  readonly schema = schema;
  readonly db: Db;
  private readonly pool: pg.Pool;
  private readonly relay: PostgresRelay;
  private readonly names = new Map<string, string>();
  private readonly handles = new WeakMap<pg.PoolClient, Db>();

  private constructor(
    url: string,
    readonly changes: Changes,
  ) {
    const config = {
      connectionString: url,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
      types,
    };
    this.relay = new PostgresRelay(config, changes);
    this.pool = new pg.Pool(config);
    // A broken connection fails its query and leaves the pool; unheard, its
    // error event would also end the process.
    this.pool.on('error', () => {});
    this.pool.on('connect', (client) => client.on('error', () => {}));
    this.db = handleOver(grammar, {
      acquireConnection: async () => this.connectionTo(this.pool),
      releaseConnection: async () => {},
    });
  }

  static async open(url: string, changes: Changes): Promise<PostgresEngine> {
    const engine = new PostgresEngine(url, changes);
    await engine.relay.connect();
    return engine;
  }

  read<Result>(work: Work<Result>): Promise<Result> {
    return this.transact(
      'begin isolation level repeatable read read only',
      work,
    );
  }

  write<Result>(work: Work<Result>): Promise<Result> {
    return this.transact('begin isolation level read committed', work);
  }

  load(work: Work<void>): Promise<void> {
    return this.write(work);
  }

  announce(shopId: string): void {
    this.changes.wake(shopId);
    this.relay.send(shopId);
  }

  async close(): Promise<void> {
    await this.pool.end();
    await this.relay.close();
  }

  private async transact<Result>(
    begin: string,
    work: Work<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect();
    let broken = false;
    try {
      await client.query(begin);
      const result = await work(this.handleOf(client));
      const { command } = await client.query('commit');
      // After a failed statement, PostgreSQL answers COMMIT with ROLLBACK.
      if (command !== 'COMMIT') throw new Error('The transaction was aborted');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  private handleOf(client: pg.PoolClient): Db {
    let db = this.handles.get(client);
    if (!db) {
      db = handleOn(grammar, this.connectionTo(client));
      this.handles.set(client, db);
    }
    return db;
  }

  private connectionTo(target: pg.Pool | pg.PoolClient): DatabaseConnection {
    return connectionThat(async ({ sql, parameters }) => {
      const { rows, rowCount } = await target.query({
        name: parameters.length > 0 ? this.nameOf(sql) : undefined,
        text: sql,
        values: [...parameters],
      });
      return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
    });
  }

  /** A named statement is parsed once for each connection. */
  private nameOf(sql: string): string | undefined {
    if (!this.names.has(sql) && this.names.size < NAMED_STATEMENTS) {
      this.names.set(sql, `s${this.names.size}`);
    }
    return this.names.get(sql);
  }
}
