import { sql } from 'kysely';
import type { Engine } from './dialects/engine';
import { accounts } from './migrations/001-accounts';
import { shops } from './migrations/002-shops';
import type { Db } from './tables';

/** Append only: a database's version is how many of these it has had. */
const MIGRATIONS = [accounts, shops];
export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';

  constructor(version: number) {
    super(
      `The database is from a newer release (schema ${version}, this release ` +
        `knows ${SCHEMA_VERSION}). Upgrade barbershop, or restore a backup.`,
    );
  }
}

async function runAll(db: Db, statements: string[]): Promise<void> {
  for (const statement of statements) await sql.raw(statement).execute(db);
}

async function lockedVersion(engine: Engine, db: Db): Promise<number> {
  await runAll(db, [
    ...engine.schema.lockSchema,
    'create table if not exists migrations (version integer primary key)',
  ]);
  const applied = await db.selectFrom('migrations').select('version').execute();
  const version = Math.max(0, ...applied.map((row) => row.version));
  if (version > SCHEMA_VERSION) throw new NewerDatabaseError(version);
  return version;
}

/** Brings the schema up to date, all or nothing. */
export async function migrate(
  engine: Engine,
  beforeMigrate?: (fromVersion: number) => Promise<void>,
): Promise<void> {
  const found = await engine.write((db) => lockedVersion(engine, db));
  if (found === SCHEMA_VERSION) return;
  if (found > 0) await beforeMigrate?.(found);

  await engine.write(async (db) => {
    // Another server may have migrated in the meantime.
    let version = await lockedVersion(engine, db);
    for (const migration of MIGRATIONS.slice(version)) {
      await runAll(db, migration(engine.schema));
      version += 1;
      await db.insertInto('migrations').values({ version }).execute();
    }
  });
}
