import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const DEBIAN_HOME = '/usr/lib/postgresql';

export interface Postgres {
  /** Without a database name. */
  url: string;
  /** Stops the server and keeps its data. */
  pause(): void;
  resume(): void;
  /** Stops the server and deletes its data. */
  stop(): Promise<void>;
}

/** The folder of PostgreSQL's programs, if it is installed. */
export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [];
  return [
    ...versions
      .sort((a, b) => Number(b) - Number(a))
      .map((version) => join(DEBIAN_HOME, version, 'bin')),
    ...(process.env.PATH ?? '').split(delimiter),
  ].find((folder) => existsSync(join(folder, 'initdb')));
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivileged(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A throw-away server on loopback. Only benchmarks need it to be durable. */
export async function startPostgres(
  programs: string,
  { durable = false } = {},
): Promise<Postgres> {
  const home = mkdtempSync(join(tmpdir(), 'barbershop-postgres-'));
  const user = unprivileged();
  if (user) chownSync(home, user.uid, user.gid);
  const run = (program: string, ...args: string[]) =>
    void execFileSync(join(programs, program), ['-D', 'data', ...args], {
      ...user,
      cwd: home,
      stdio: 'pipe',
    });

  const port = await freePort();
  const settings = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    'max_connections=300',
    `fsync=${durable}`,
  ].map((setting) => `-c ${setting}`);
  const resume = () =>
    run('pg_ctl', '-w', '-l', 'log', '-o', settings.join(' '), 'start');
  const pause = () => run('pg_ctl', '-w', '-m', 'immediate', 'stop');

  run('initdb', '-N', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8');
  resume();
  return {
    url: `postgres://postgres@127.0.0.1:${port}`,
    pause,
    resume,
    async stop() {
      pause();
      await rm(home, { recursive: true });
    },
  };
}
