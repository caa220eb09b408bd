/** PostgreSQL is copied by its own tools, which must be on PATH. */
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { OperatorError, reasonOf } from '../operator-error';

/** Other users of the machine can read a command line, but not its environment. */
function connection(databaseUrl: string) {
  const [, start, password, rest] =
    /^([^/]+\/\/[^:/]*):([^/]*)(@.*)$/.exec(databaseUrl) ?? [];
  return password === undefined
    ? { dbname: databaseUrl, env: process.env }
    : {
        dbname: `${start}${rest}`,
        env: { ...process.env, PGPASSWORD: decodeURIComponent(password) },
      };
}

async function run(program: string, url: string, args: string[]) {
  const { dbname, env } = connection(url);
  const all = [`--dbname=${dbname}`, '--no-password', ...args];
  await promisify(execFile)(program, all, { env }).catch((error) => {
    throw new OperatorError(
      error.code === 'ENOENT'
        ? `${program} is not on PATH: install PostgreSQL's client programs.`
        : reasonOf(error.stderr),
    );
  });
}

export const dumpPostgres = (url: string, file: string): Promise<void> =>
  run('pg_dump', url, ['--format=custom', `--file=${file}`]);

export const restorePostgres = (url: string, file: string): Promise<void> =>
  run('pg_restore', url, [
    '--clean',
    '--if-exists',
    '--no-owner',
    '--no-privileges',
    '--no-comments',
    '--single-transaction',
    file,
  ]);
