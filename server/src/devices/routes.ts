import { text } from '@barbershop/rules/schemas/fields';
import { z } from 'zod';
import { lockUser } from '../account/user';
import type { Routes } from '../context';
import type { Db } from '../db/tables';
import { readerFor } from '../shops/session';

const DEVICES_PER_USER = 20;

const newDevice = z.object({
  pushId: text(512).min(1, 'Give the device’s push id'),
  platform: text(32).min(1, 'Give the device’s platform'),
});

/** Registering again is harmless, and a user's oldest devices drop out. */
async function register(
  db: Db,
  userId: string,
  { pushId, platform }: z.output<typeof newDevice>,
  now: number,
): Promise<void> {
  await lockUser(db, userId);
  await readerFor(db, { userId });
  const fresh = { platform, registered_at: now };
  await db
    .insertInto('devices')
    .values({ user_id: userId, push_id: pushId, ...fresh })
    .onConflict((known) =>
      known.columns(['user_id', 'push_id']).doUpdateSet(fresh),
    )
    .execute();
  const newest = db
    .selectFrom('devices')
    .select('push_id')
    .where('user_id', '=', userId)
    .orderBy('registered_at', 'desc')
    .limit(DEVICES_PER_USER);
  await db
    .deleteFrom('devices')
    .where('user_id', '=', userId)
    .where('push_id', 'not in', newest)
    .execute();
}

export const deviceRoutes: Routes = async (app, { context }) => {
  app.post(
    '/devices',
    {
      schema: {
        tags: ['devices'],
        summary: 'Register a device of the caller',
        body: newDevice,
        response: { 201: newDevice.extend({ userId: z.guid() }) },
      },
    },
    async ({ userId, body }, reply) => {
      await context.store.write((db) =>
        register(db, userId, body, context.now()),
      );
      return reply.code(201).send({ userId, ...body });
    },
  );
};
