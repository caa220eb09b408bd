/** Turns whatever a request threw into `{code, message}`. */
import { LIMITS } from '@barbershop/rules/limits';
import { Refusal, invalid, notFound } from '@barbershop/rules/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

/** A full disk, a locked file, or a PostgreSQL that is away or out of room. */
const OUTAGE_CODE =
  /^(SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY|NOMEM)|08|25006|53|57|58|E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH|NOSPC|NOENT))/;
/** The `pg` driver gives these no code. */
const OUTAGE_MESSAGE =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

const isOutage = ({ code, message }: FastifyError) =>
  OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);

function invalidField(path: string, message = 'Invalid input'): Refusal {
  // Zod's own wording does not say which field it means.
  const named = path && /^(Invalid|Too (big|small)|Unrecognized)/.test(message);
  return invalid(named ? `${path}: ${message}` : message, path || undefined);
}

function asRefusal(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) {
    const [issue] = error.issues;
    return invalidField(issue?.path.join('.') ?? '', issue?.message);
  }
  const [issue] = error.validation ?? [];
  if (issue) {
    const path = issue.instancePath.slice(1).replaceAll('/', '.');
    return invalidField(path, issue.message);
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const message = `A request may hold at most ${LIMITS.bodyBytes} bytes`;
    return new Refusal(413, 'too_large', message);
  }
  if (statusCode >= 500) return null;
  return error.code?.startsWith('FST_ERR_CTP')
    ? invalid('The body must be JSON, sent as application/json')
    : invalid('The request is malformed');
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = asRefusal(error);
  if (refusal) {
    const { status, code, message, field } = refusal;
    reply.code(status).send({ code, message, field });
    return;
  }
  const route = `${request.method} ${request.routeOptions.url}`;
  request.log.error({ err: error, route }, 'A request failed');
  if (isOutage(error)) {
    reply.code(503).header('retry-after', 5).send({
      code: 'unavailable',
      message: 'The server cannot use its database now. Try again shortly',
    });
    return;
  }
  reply
    .code(500)
    .send({ code: 'internal', message: 'Something went wrong on the server' });
}

export function noSuchRoute(): never {
  throw notFound('Route');
}
