import { LIMITS } from '@barbershop/rules/limits';
import { TABLES } from '@barbershop/rules/records';
import { id, instant } from '@barbershop/rules/schemas/fields';
import { z } from 'zod';
import * as records from '../records/schemas';

/**
 * An op needs only an id to get into a request. The rest is checked when its
 * turn comes, so that one bad op cannot hold up the outbox behind it.
 */
const sentOp = z.object({
  id: z.string().regex(/^[!-~]{1,64}$/, 'Give each op an id'),
  table: z
    .unknown()
    .optional()
    .describe(`One of ${TABLES.join(', ')}`),
  op: z.unknown().optional().describe('`upsert` or `delete`'),
  payload: z
    .unknown()
    .optional()
    .describe('`id`, `updatedAt` and the fields that change'),
  createdAt: z.unknown().optional(),
  interactive: z.boolean().optional(),
  group: z.string().max(64).optional(),
});
export type SentOp = z.output<typeof sentOp>;

export const validOp = z.object({
  table: z.enum(TABLES, 'That is not a table'),
  op: z.enum(['upsert', 'delete'], 'An op is an upsert or a delete'),
  payload: z.looseObject({ id, updatedAt: instant.optional() }),
  createdAt: instant.optional(),
});
export type ValidOp = z.output<typeof validOp>;

export const syncRequest = z.object({
  cursor: z.string().max(300).nullish(),
  ops: z.array(sentOp).optional(),
  memberId: id.optional(),
  wait: z
    .number()
    .min(0)
    .optional()
    .describe(`Seconds to hold the reply; at most ${LIMITS.waitSeconds} count`),
});

export const syncReply = z.object({
  results: z.array(
    z.object({
      id: z.string(),
      status: z.int(),
      code: z.string().optional(),
      message: z.string().optional(),
      lost: z.array(z.string()).optional(),
    }),
  ),
  changes: z
    .object({
      shops: z.array(records.shop),
      members: z.array(records.member),
      services: z.array(records.service),
      clients: z.array(records.client),
      appointments: z.array(records.appointment),
      absences: z.array(records.absence),
      payments: z.array(records.payment),
      ratings: z.array(records.rating),
      notifications: z.array(records.notification),
    })
    .partial(),
  removed: z.partialRecord(z.enum(TABLES), z.array(z.string())),
  cursor: z.string(),
  more: z.boolean(),
  reset: z.boolean(),
  serverTime: records.instant,
});
