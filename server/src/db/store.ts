import { Changes } from './changes';
import type { Engine } from './dialects/engine';
import { PostgresEngine } from './dialects/postgres';
import { SqliteEngine } from './dialects/sqlite';
import { migrate } from './migrate';

export type StoreLocation =
  { file: string } | { memory: true } | { url: string };

export interface StoreOptions {
  /** Runs before a database that already holds data is migrated. */
  beforeMigrate?: (fromVersion: number) => Promise<void>;
}

export type Store = Engine;

/** Opens the database, creating or migrating it as needed. */
export async function openStore(
  location: StoreLocation,
  { beforeMigrate }: StoreOptions = {},
): Promise<Store> {
  const changes = new Changes();
  const engine: Engine =
    'url' in location
      ? await PostgresEngine.open(location.url, changes)
      : new SqliteEngine(
          'file' in location ? location.file : ':memory:',
          changes,
        );
  try {
    await migrate(engine, beforeMigrate);
  } catch (error) {
    await engine.close();
    throw error;
  }
  return engine;
}
