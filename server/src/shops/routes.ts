import { newShop } from '@barbershop/rules/schemas/shops';
import type { Routes } from '../context';
import { pageOf } from '../records/pages';
import { addRecordRoutes } from '../records/routes';
import { shop } from '../records/schemas';
import { createShop, shopCommands } from './commands';
import { toShop } from './rows';
import { findMembership } from './session';

const tags = ['shops'];

export const shopRecordRoutes: Routes = async (app, { context }) => {
  addRecordRoutes(app, context, shopCommands, shop);

  app.post(
    '/shops',
    {
      schema: {
        tags,
        summary: 'Create a shop, with the caller as its owner',
        body: newShop,
        response: { 201: shop },
      },
    },
    async ({ userId, body }, reply) =>
      reply.code(201).send(await createShop(context, userId, body)),
  );

  app.get(
    '/shops',
    {
      schema: {
        tags,
        summary: 'The caller’s shop, as a list of one or of none',
        response: pageOf(shop),
      },
    },
    async ({ userId }) => {
      const { db } = context.store;
      const membership = await findMembership(db, userId);
      if (!membership) return { items: [], next: null };
      const rows = await db
        .selectFrom('shops')
        .selectAll()
        .where('id', '=', membership.shop_id)
        .execute();
      return { items: rows.map(toShop), next: null };
    },
  );
};
