import { LogController } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * Drivers and mail servers quote the values that they refuse, so an error is
 * logged as its kind and its place, without its message.
 */
function describeError(error: NodeJS.ErrnoException): object {
  const frames = error.stack?.slice(error.stack.indexOf('\n    at '));
  return { type: error.name, code: error.code, stack: frames?.trim() };
}

/** The compression plugin reports a phone that hung up as an error. */
function isHangUp(logged: unknown): boolean {
  const wrapped = logged && typeof logged === 'object' && 'err' in logged;
  const error = wrapped ? logged.err : logged;
  return error instanceof Error && /^premature close$/i.test(error.message);
}

export function createLog(level: string, stream?: DestinationStream): Logger {
  return pino(
    {
      level,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      hooks: {
        logMethod(args, write) {
          if (!isHangUp(args[0])) write.apply(this, args);
        },
      },
      serializers: {
        err: describeError,
        req: (request: { method: string }) => request.method,
        res: (reply: { statusCode: number }) => reply.statusCode,
      },
    },
    stream,
  );
}

/** Fastify's lines about requests hold URLs, and a search puts names there. */
export class QuietLog extends LogController {
  override headersAlreadySent(): void {}

  override replyAlreadySent(): void {}

  /** Whoever starts the server prints its address. */
  override serverListening(): void {}
}
