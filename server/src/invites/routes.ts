import { inviteRedemption } from '@barbershop/rules/schemas/shops';
import type { Routes } from '../context';
import { pageOf } from '../records/pages';
import { invite, member } from '../records/schemas';
import { readerFor, writeAs } from '../shops/session';
import { createInvite, openInvites, redeemInvite } from './commands';

const tags = ['invites'];

export const inviteRoutes: Routes = async (app, { context }) => {
  app.get(
    '/invites',
    {
      schema: {
        tags,
        summary: 'The codes that can still be used, newest first',
        response: pageOf(invite),
      },
    },
    async (request) => {
      const reader = await readerFor(context.store.db, request);
      return { items: await openInvites(reader, context.now()), next: null };
    },
  );

  app.post(
    '/invites',
    {
      schema: {
        tags,
        summary: 'Create a code that one barber can use within 7 days',
        response: { 201: invite },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await writeAs(context, request, createInvite)),
  );

  app.post(
    '/invites/redeem',
    {
      config: { attempts: true },
      schema: {
        tags,
        summary: 'Join a shop as a barber',
        body: inviteRedemption,
        response: { 201: member },
      },
    },
    async ({ userId, body }, reply) =>
      reply.code(201).send(await redeemInvite(context, userId, body)),
  );
};
