import { forbidden } from '@barbershop/rules/refusal';
import type { FastifyInstance } from 'fastify';
import { isEncrypted, type Config } from '../config';
import { isLoopback } from './loopback';

const YEAR_SECONDS = 365 * 24 * 60 * 60;

/** Headers for every reply, and no plain HTTP past a proxy. */
export function secureTransport(app: FastifyInstance, config: Config): void {
  const headers = {
    'x-content-type-options': 'nosniff',
    ...(isEncrypted(config) && {
      'strict-transport-security': `max-age=${YEAR_SECONDS}`,
    }),
  };

  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(headers);
    const exposed =
      config.trustProxy !== null &&
      request.protocol !== 'https' &&
      !isLoopback(request.ip) &&
      // A load balancer's probe comes straight to the server.
      request.url !== '/health';
    done(exposed ? forbidden('Use https:// to reach this server') : undefined);
  });
}

const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
};

/** Helmet rebuilds its policy for each request, so only pages pay for it. */
export function apiHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(API_HEADERS);
    done();
  });
}
