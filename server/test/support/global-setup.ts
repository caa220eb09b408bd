import type { TestProject } from 'vitest/node';
import { findPostgres, startPostgres } from './postgres';

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl?: string;
  }
}

/** One PostgreSQL for the whole run, where it is installed. */
export default async function setup(project: TestProject) {
  const programs = findPostgres();
  if (!programs) {
    if (process.env.CI === 'true') throw new Error('CI needs PostgreSQL');
    console.warn('PostgreSQL is not installed: testing on SQLite only.');
    return undefined;
  }
  const postgres = await startPostgres(programs);
  project.provide('postgresUrl', postgres.url);
  return () => postgres.stop();
}
