/** Who is asking, and whether they are asking too often. */
import { Refusal } from '@barbershop/rules/refusal';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';

/** A shop's phones share an address, so it gets this many people's attempts. */
const PEOPLE_PER_ADDRESS = 10;
const TRACKED_KEYS = 50_000;
const BEARER = /^Bearer +(\S+)$/i;

type Limit = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

function perMinute(
  app: FastifyInstance,
  max: number,
  keyGenerator: (request: FastifyRequest) => string,
): Limit {
  const options = {
    max,
    keyGenerator,
    timeWindow: 60_000,
    cache: TRACKED_KEYS,
  };
  const count = app.createRateLimit(options);
  return async (request, reply) => {
    const limit = await count(request);
    if (limit.isAllowed || !limit.isExceeded) return;
    reply.header('retry-after', limit.ttlInSeconds);
    throw new Refusal(
      429,
      'too_many',
      'Too many attempts. Wait a minute and try again',
    );
  };
}

function guesser(request: FastifyRequest): string {
  if (request.userId) return request.userId;
  const { email } = request.body as { email: string };
  return `${request.ip} ${email}`;
}

export async function guardRoutes(
  app: FastifyInstance,
  { config, accessTokens }: Context,
): Promise<void> {
  await app.register(rateLimit, { global: false });
  const attempts = config.authAttemptsPerMinute;
  const limitAttempts = [
    perMinute(app, attempts, guesser),
    perMinute(app, attempts * PEOPLE_PER_ADDRESS, (request) => request.ip),
  ];
  const limitRequests = perMinute(
    app,
    config.requestsPerMinute,
    (request) => request.userId || request.ip,
  );

  const requireSignIn: Limit = async (request, reply) => {
    const token = BEARER.exec(request.headers.authorization ?? '')?.[1];
    request.userId = (token && (await accessTokens.userOf(token))) ?? '';
    await limitRequests(request, reply);
    if (request.userId) return;
    reply.header('www-authenticate', 'Bearer');
    throw new Refusal(401, 'unauthorized', 'Sign in to continue');
  };

  app.decorateRequest('userId', '');
  app.addHook('onRoute', (route) => {
    const guard = route.config?.public ? limitRequests : requireSignIn;
    route.onRequest = [guard, route.onRequest ?? []].flat();
    if (route.config?.attempts) {
      route.preHandler = [limitAttempts, route.preHandler ?? []].flat();
    }
  });
}
