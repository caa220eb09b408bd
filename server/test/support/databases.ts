import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { inject } from 'vitest';
import type { StoreLocation } from '../../src/db/store';

export interface TestDatabase {
  name: 'sqlite' | 'postgres';
  /** A new, empty database. It lasts until the test run ends. */
  create(): Promise<StoreLocation>;
}

const postgresUrl = inject('postgresUrl');

const sqlite: TestDatabase = {
  name: 'sqlite',
  create: async () => ({ memory: true }),
};

/** Null where PostgreSQL is not installed. */
export const postgres = postgresUrl
  ? {
      name: 'postgres' as const,
      async create() {
        const name = `test_${randomUUID().replaceAll('-', '')}`;
        const admin = new pg.Client(`${postgresUrl}/postgres`);
        await admin.connect();
        await admin.query(`create database ${name}`);
        await admin.end();
        return { url: `${postgresUrl}/${name}` };
      },
    }
  : null;

/** For `describe.each(databases)('… on $name', (database) => …)`. */
export const databases: TestDatabase[] = postgres
  ? [sqlite, postgres]
  : [sqlite];
