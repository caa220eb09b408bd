import { name } from '@barbershop/rules/schemas/fields';
import { z } from 'zod';
import { endSignIns } from '../auth/sign-ins';
import type { Routes } from '../context';
import { noContent } from '../records/routes';
import { deleteAccount, deleteShop } from './commands';

export const accountRoutes: Routes = async (app, { context }) => {
  app.post(
    '/account/delete',
    {
      schema: {
        tags: ['account'],
        summary: 'Delete the caller’s shop (with its name) or their account',
        body: z.object({
          shopName: name.optional(),
          accountToo: z.boolean().optional(),
        }),
        response: noContent,
      },
    },
    async ({ userId, body: { shopName, accountToo } }, reply) => {
      if (shopName) await deleteShop(context, userId, shopName);
      if (!shopName || accountToo) await deleteAccount(context, userId);
      await endSignIns(context, userId);
      return reply.code(204).send();
    },
  );
};
