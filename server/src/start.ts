import type { AddressInfo } from 'node:net';
import { isIPv6 } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { DestinationStream } from 'pino';
import { buildApp } from './app';
import { AccessTokens } from './auth/access-tokens';
import {
  assertSafeToServe,
  readConfig,
  type Config,
  type Settings,
} from './config';
import type { Context } from './context';
import { locationOf, openDatabase } from './database';
import type { StoreLocation } from './db/store';
import { jobsOf } from './jobs/jobs';
import { repeat } from './jobs/repeat';
import { createLog } from './log';
import { OperatorError, reasonOf } from './operator-error';

/** How long requests under way may take once the server is told to stop. */
const GRACE_MS = 5000;

export interface ServerOptions {
  /** By their names in the environment. */
  settings: Settings;
  now?: () => number;
  /** The web app's export. */
  webDir?: string;
  /** In place of the database that the settings name. */
  location?: StoreLocation;
  /** The demo holds nobody's data, so it may serve plain HTTP to a network. */
  demo?: boolean;
  /** False leaves the reminder scan, the purge and backups to the caller. */
  jobs?: boolean;
  logTo?: DestinationStream;
}

export interface RunningServer {
  url: string;
  context: Context;
  app: FastifyInstance;
  close(): Promise<void>;
}

async function listen(app: FastifyInstance, config: Config): Promise<string> {
  const { host, port } = config;
  await app.ready();
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is already in use: stop what holds it, or set PORT.`
        : `Cannot listen on HOST ${host}, PORT ${port}: ${reasonOf(error)}.`,
    );
  });
  const bound = (app.server.address() as AddressInfo).port;
  const name = isIPv6(host) ? `[${host}]` : host;
  return `${config.tls ? 'https' : 'http'}://${name}:${bound}`;
}

/** A connection that was busy when closing began would be kept alive after. */
async function drain(app: FastifyInstance): Promise<void> {
  const idle = setInterval(() => app.server.closeIdleConnections(), 20);
  const late = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearInterval(idle);
  clearTimeout(late);
}

export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const { now = Date.now, jobs = true } = options;
  const config = readConfig(options.settings);
  if (!options.demo) assertSafeToServe(config);
  const location = options.location ?? locationOf(config);
  const store = await openDatabase(location, now());
  try {
    const context: Context = {
      store,
      now,
      config,
      log: createLog(config.logLevel, options.logTo),
      accessTokens: await AccessTokens.open(store.db, now),
    };
    const app = buildApp(context, options.webDir);
    const url = await listen(app, config);
    const stopJobs = repeat(jobs ? jobsOf(context, location) : [], context.log);

    let closing: Promise<void> | undefined;
    const close = () =>
      (closing ??= Promise.all([drain(app), stopJobs()]).then(() =>
        store.close(),
      ));
    return { url, context, app, close };
  } catch (error) {
    await store.close();
    throw error;
  }
}

export function closeOnSignals(server: RunningServer): void {
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => void server.close().then(() => process.exit()));
  }
}
