import { LIMITS } from '@barbershop/rules/limits';
import compress from '@fastify/compress';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { authRoutes } from './auth/routes';
import type { Context, Routes } from './context';
import { noSuchRoute, sendError } from './http/errors';
import { guardRoutes } from './http/guards';
import { apiHeaders, secureTransport } from './http/headers';
import { describeApi } from './http/openapi';
import { pages } from './http/pages';
import { QuietLog } from './log';
import { shopRoutes } from './shop-routes';

/** For a request to arrive in full, on a poor signal. */
const ARRIVAL_TIMEOUT_MS = 120_000;

/** Many clients name JSON on a `DELETE` and send nothing. */
function acceptEmptyBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body ? parseJson(request, body, done) : done(null, {}),
  );
}

const api: Routes = async (app, { context }) => {
  app.setValidatorCompiler(validatorCompiler);
  // Reply schemas are for the types and for OpenAPI. Parsing each reply
  // against them again would cost more than building it.
  app.setSerializerCompiler(() => JSON.stringify);
  acceptEmptyBodies(app);
  apiHeaders(app);
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    globalDecompression: false,
  });
  await guardRoutes(app, context);
  await describeApi(app);

  app.get(
    '/health',
    {
      config: { public: true },
      schema: { response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async () => {
      await context.store.db.selectFrom('migrations').selectAll().execute();
      return { status: 'ok' as const };
    },
  );
  await app.register(authRoutes, { context });
  await app.register(shopRoutes, { context });
};

/** The API, and the web app if `webDir` holds its export. */
export function buildApp(
  context: Context,
  webDir: string | null = null,
): FastifyInstance {
  const { config } = context;
  const log: FastifyBaseLogger = context.log;
  const app = Fastify({
    ...(config.tls && { https: config.tls }),
    trustProxy: config.trustProxy ?? false,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: ARRIVAL_TIMEOUT_MS,
    loggerInstance: log,
    logController: new QuietLog({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    frameworkErrors: sendError,
  }) as FastifyInstance;

  app.setErrorHandler(sendError);
  app.setNotFoundHandler(noSuchRoute);
  secureTransport(app, config);
  if (log.level === 'debug') {
    app.addHook('onResponse', async ({ method, routeOptions }, reply) => {
      const ms = Math.round(reply.elapsedTime);
      log.debug(
        { status: reply.statusCode, ms },
        `${method} ${routeOptions.url}`,
      );
    });
  }
  app.register(pages, { webDir });
  app.register(api, { context });
  return app;
}
