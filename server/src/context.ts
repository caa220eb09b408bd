import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';
import type { AccessTokens } from './auth/access-tokens';
import type { Config } from './config';
import type { Store } from './db/store';

/** What every route, command and job works with. */
export interface Context {
  store: Store;
  /** Epoch milliseconds. */
  now(): number;
  config: Config;
  log: Logger;
  accessTokens: AccessTokens;
}

export type Routes = FastifyPluginAsyncZod<{ context: Context }>;

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in user; empty on a public route. */
    userId: string;
  }

  interface FastifyContextConfig {
    /** Needs no sign-in. */
    public?: boolean;
    /** Takes a secret that could be guessed, so it has the tight rate limit. */
    attempts?: boolean;
  }
}
