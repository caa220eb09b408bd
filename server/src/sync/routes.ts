import { LIMITS } from '@barbershop/rules/limits';
import { Refusal } from '@barbershop/rules/refusal';
import { iso } from '@barbershop/rules/time';
import type { Routes } from '../context';
import { LongPolls } from './long-poll';
import { push } from './push';
import { syncReply, syncRequest } from './schemas';

const schema = {
  tags: ['sync'],
  summary: 'Apply a device’s ops, and get what has changed since its cursor',
  body: syncRequest,
  response: { 200: syncReply },
};

function assertFewEnoughOps(body: unknown): void {
  const ops = (body as { ops?: unknown } | null | undefined)?.ops;
  if (Array.isArray(ops) && ops.length > LIMITS.opsPerSync) {
    const message = `Send at most ${LIMITS.opsPerSync} ops at a time`;
    throw new Refusal(413, 'too_large', message);
  }
}

export const syncRoutes: Routes = async (app, { context }) => {
  const polls = new LongPolls(context);
  app.addHook('preClose', async () => polls.close());

  app.post(
    '/sync',
    { schema, preValidation: async ({ body }) => assertFewEnoughOps(body) },
    async ({ userId, body }, reply) => {
      const { cursor = null, ops = [], memberId, wait = 0 } = body;
      const caller = { userId, memberId };
      const results = await push(context, caller, ops);
      // Results are news in themselves.
      const seconds = ops.length > 0 ? 0 : Math.min(wait, LIMITS.waitSeconds);
      const page = await polls.pull(caller, cursor, seconds, reply.raw);
      // A connection kept alive would hold up the shutdown.
      if (polls.closing) reply.header('connection', 'close');
      return { results, ...page, serverTime: iso(context.now()) };
    },
  );
};
