/** The server's rows, kept in small keys so that the app starts without it. */
import {
  TABLES,
  type Client,
  type Records,
  type Table,
} from '@barbershop/rules/records';
import { DAY, iso } from '@barbershop/rules/time';
import { Draft, NO_ROWS, type Delta, type Tables } from './book';
import { packRows, unpackRows, type Column } from './columns';
import { cachePrefix, keysUnder, readUnder, removeKeys } from './keys';
import type { Storage } from './ports';
import { Queue } from './queue';

/** Where the rows stand. Written after them, so it never runs ahead. */
export interface Position {
  cursor: string | null;
  coveredFrom: number;
  allClients: boolean;
  /** The server's clock less the device's. */
  clockOffset: number;
}

export interface Snapshot {
  tables: Tables;
  position: Position;
}

/** Characters. Android holds 6 MB and browsers 5, and the outbox needs room. */
const BUDGET = 4_000_000;
const SHARDS: Partial<Record<Table, number>> = {
  clients: 32,
  appointments: 32,
  payments: 16,
  ratings: 8,
};

/** As storage runs short the cache keeps all, then the coming days, then nothing. */
const LEVELS = ['whole', 'lean', 'none'] as const;
type Level = (typeof LEVELS)[number];

const shardOf = (table: Table, id: string): number =>
  parseInt(id.slice(-2), 16) % (SHARDS[table] ?? 1) || 0;

function isCurrent(row: Records[Table], from: string): boolean {
  if ('end' in row) return row.end > from;
  if ('paidAt' in row) return row.paidAt >= from;
  if ('stars' in row) return row.updatedAt >= from;
  return !('kind' in row) || row.start >= from;
}

/** Positions go first: a cache without one is not read, however far the rest got. */
export async function dropCaches(
  storage: Storage,
  prefix: string,
  except?: string,
): Promise<void> {
  const keys = (await keysUnder(storage, prefix)).filter(
    (key) => !except || !key.startsWith(except),
  );
  await removeKeys(
    storage,
    keys.filter((key) => key.endsWith('/position')),
  );
  await removeKeys(storage, keys);
}

/** What a lean cache is chosen by. */
export interface Needs {
  now(): number;
  /** The clients that pending changes cannot be drawn without. */
  clientIds(): string[];
}

export class Cache {
  private level: Level = 'whole';
  private readonly sizes = new Map<string, number>();
  private readonly writes = new Queue();
  private readonly prefix: string;
  private readonly positionKey: string;

  constructor(
    private readonly storage: Storage,
    memberId: string,
    private readonly needs: Needs,
  ) {
    this.prefix = cachePrefix(memberId);
    this.positionKey = `${this.prefix}position`;
  }

  /** Null if there is none, or if it cannot be read: the server has it all. */
  async load(): Promise<Snapshot | null> {
    try {
      const draft = new Draft(NO_ROWS);
      let position: Position | undefined;
      for (const [key, value] of await readUnder(this.storage, this.prefix)) {
        const shard = key.slice(this.prefix.length);
        const table = TABLES.find((name) => shard.startsWith(`${name}/`));
        if (key === this.positionKey) position = JSON.parse(value) as Position;
        if (!table) continue;
        const [count, rows] = JSON.parse(value) as [number, Column];
        draft.putAll(table, unpackRows(rows, count) as Records[Table][]);
        this.sizes.set(shard, value.length);
      }
      if (position && !position.allClients) this.level = 'lean';
      return position ? { tables: draft.tables, position } : null;
    } catch {
      return null;
    }
  }

  /** Writes the keys that `deltas` touch, or every key if there are none to go by. */
  save(snapshot: Snapshot, deltas: Delta[] | null): Promise<void> {
    return this.writes.run(async () => {
      // A fresh snapshot may fit where the last one did not.
      if (!deltas) this.level = 'whole';
      await this.write(snapshot, deltas).catch(() => this.shrink(snapshot));
    });
  }

  /** A lean cache may lack the clients that a new change names. */
  async keepNeededClients(snapshot: Snapshot): Promise<void> {
    if (this.level !== 'lean') return;
    const clients = this.needs
      .clientIds()
      .flatMap((id) => snapshot.tables.clients.get(id) ?? []);
    await this.save(snapshot, [{ changes: { clients }, removed: {} }]);
  }

  /** Frees storage for the outbox. False when there is nothing left to free. */
  giveWay(snapshot: Snapshot): Promise<boolean> {
    return this.writes.run(() => this.shrink(snapshot));
  }

  private async shrink(snapshot: Snapshot): Promise<boolean> {
    const smaller = LEVELS[LEVELS.indexOf(this.level) + 1];
    if (!smaller) return false;
    this.level = smaller;
    await this.write(snapshot, null).catch(() => this.shrink(snapshot));
    return true;
  }

  private async write(
    { tables, position }: Snapshot,
    deltas: Delta[] | null,
  ): Promise<void> {
    if (!deltas) {
      await dropCaches(this.storage, this.prefix);
      this.sizes.clear();
    }
    if (this.level === 'none') return;
    const kept: Position =
      this.level === 'whole'
        ? position
        : {
            ...position,
            cursor: null,
            allClients: false,
            coveredFrom: Math.max(
              position.coveredFrom,
              this.needs.now() - 2 * DAY,
            ),
          };
    for (const [shard, rows] of this.shardsToWrite(tables, kept, deltas)) {
      const value = JSON.stringify([rows.length, packRows(rows)]);
      this.sizes.set(shard, value.length);
      const size = [...this.sizes.values()].reduce(
        (sum, length) => sum + length,
      );
      if (size > BUDGET) throw new RangeError('The cache is over its budget');
      await this.storage.setItem(this.prefix + shard, value);
    }
    await this.storage.setItem(this.positionKey, JSON.stringify(kept));
  }

  private *shardsToWrite(
    tables: Tables,
    kept: Position,
    deltas: Delta[] | null,
  ): Generator<[string, object[]]> {
    const from = iso(kept.coveredFrom);
    for (const table of TABLES) {
      const chosen = table === 'clients' && !kept.allClients;
      const touched = deltas?.flatMap(({ changes, removed }) => [
        ...(changes[table] ?? []).map((row) => row.id),
        ...(removed[table] ?? []),
        ...((chosen && changes.appointments) || []).map((row) => row.clientId),
      ]);
      if (touched?.length === 0) continue;
      const shards = new Map<number, object[]>(
        touched?.map((id) => [shardOf(table, id), []]),
      );
      const rows = chosen
        ? this.bookedClients(tables, from)
        : tables[table].values();
      for (const row of rows) {
        const shard = shardOf(table, row.id);
        if (!touched && !shards.has(shard)) shards.set(shard, []);
        const held = shards.get(shard);
        if (held && isCurrent(row, from)) held.push(row);
      }
      for (const [shard, held] of shards) yield [`${table}/${shard}`, held];
    }
  }

  private bookedClients(tables: Tables, from: string): Client[] {
    const ids = new Set(this.needs.clientIds());
    for (const row of tables.appointments.values()) {
      if (isCurrent(row, from)) ids.add(row.clientId);
    }
    return [...ids].flatMap((id) => tables.clients.get(id) ?? []);
  }
}
