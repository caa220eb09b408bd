import { id } from '@barbershop/rules/schemas/fields';
import { z } from 'zod';
import type { Context, Routes } from '../context';
import { readerFor, writeAs } from '../shops/session';
import {
  type Commands,
  createRecord,
  findVisible,
  type Identified,
  removeRecord,
  updateRecord,
} from './commands';

export type App = Parameters<Routes>[0];

export const idParams = z.object({ id });
export const noContent = { 204: z.undefined().describe('Done') };

/** Create, read, change and delete, as far as the table has commands for them. */
export function addRecordRoutes<
  Item extends Identified,
  New extends { id?: string },
  Patch extends object,
>(
  app: App,
  context: Context,
  commands: Commands<Item, New, Patch>,
  record: z.ZodType,
): void {
  const { table, create, update } = commands;
  const noun = commands.noun.toLowerCase();
  const one = { tags: [table], params: idParams };

  if (create) {
    const schema = {
      tags: [table],
      summary: `Create one ${noun}`,
      body: create.schema as z.ZodType,
      response: { 201: record },
    };
    app.post(`/${table}`, { schema }, async (request, reply) => {
      const outcome = await writeAs(context, request, (session) =>
        createRecord(session, commands, request.body as New),
      );
      return reply.code(201).send(outcome.record);
    });
  }

  app.get(
    `/${table}/:id`,
    {
      schema: {
        ...one,
        summary: `Read one ${noun}`,
        response: { 200: record },
      },
    },
    async (request) => {
      const reader = await readerFor(context.store.db, request);
      return (await findVisible(reader, commands, request.params.id)).record;
    },
  );

  app.patch(
    `/${table}/:id`,
    {
      schema: {
        ...one,
        summary: `Change one ${noun}`,
        body: update.schema as z.ZodType,
        response: { 200: record },
      },
    },
    async (request) => {
      const { params, body } = request;
      const outcome = await writeAs(context, request, (session) =>
        updateRecord(session, commands, params.id, body as Patch),
      );
      return outcome.record;
    },
  );

  if (commands.remove) {
    const schema = {
      ...one,
      summary: `Delete one ${noun}`,
      response: noContent,
    };
    app.delete(`/${table}/:id`, { schema }, async (request, reply) => {
      await writeAs(context, request, (session) =>
        removeRecord(session, commands, request.params.id),
      );
      return reply.code(204).send();
    });
  }
}
