import { changeClient, createClient } from '@barbershop/rules/clients';
import { parsePhone } from '@barbershop/rules/phone';
import type { Client } from '@barbershop/rules/records';
import { notFound } from '@barbershop/rules/refusal';
import { type Scene, touched } from '@barbershop/rules/scene';
import {
  type ClientPatch,
  clientPatch,
  type NewClient,
  newClient,
} from '@barbershop/rules/schemas/clients';
import { iso } from '@barbershop/rules/time';
import { type Commands, finderOf, type Stored } from '../records/commands';
import { withdrawNotifications } from '../reminders/notifications';
import { sceneFor } from '../shops/scene';
import type { Session } from '../shops/session';
import { clientColumns, clientRows, toClient, toClientRow } from './rows';

/**
 * Reads the phone and checks the favourites. A late change drops a favourite
 * that was never stored, rather than lose the client over it.
 */
async function readDetails<Input extends ClientPatch>(
  session: Session,
  input: Input,
): Promise<[Input, Scene]> {
  const { phone, favouriteMemberId, favouriteServiceIds } = input;
  const scene = await sceneFor(session, {
    members: [favouriteMemberId],
    services: favouriteServiceIds,
  });
  const details = { ...input };
  if (phone !== undefined)
    details.phone = parsePhone(phone, scene.shop.country);
  if (favouriteMemberId && !scene.member(favouriteMemberId)) {
    if (!scene.late) throw notFound('Barber');
    details.favouriteMemberId = null;
  }
  if (favouriteServiceIds?.some((id) => !scene.service(id))) {
    if (!scene.late) throw notFound('Service');
    details.favouriteServiceIds = favouriteServiceIds.filter(scene.service);
  }
  return [details, scene];
}

async function rewrite(
  { db, shopId, rev }: Session,
  { record, times }: Stored<Client>,
): Promise<void> {
  await db
    .updateTable('clients')
    .set(clientColumns(record, { rev, times }))
    .where('shop_id', '=', shopId)
    .where('id', '=', record.id)
    .execute();
}

export const clientCommands: Commands<Client, NewClient, ClientPatch> = {
  table: 'clients',
  noun: 'Client',
  find: finderOf(clientRows, toClient),
  isGone: (client) => client.deletedAt !== null,
  create: {
    schema: newClient,
    async run(session, input, times) {
      const { db, rev } = session;
      const record = createClient(...(await readDetails(session, input)));
      await clientRows.save(db, toClientRow(record, { rev, times }));
      return { record };
    },
  },
  update: {
    schema: clientPatch,
    async run(session, current, { won, times }) {
      const record = changeClient(
        current,
        ...(await readDetails(session, won)),
      );
      await rewrite(session, { record, times });
      return { record };
    },
  },
  async remove(session, { record, times }) {
    const updatedAt = touched(record, await sceneFor(session));
    const deleted = { ...record, deletedAt: iso(session.now), updatedAt };
    await rewrite(session, { record: deleted, times });
    await withdrawNotifications(
      session,
      session.db
        .selectFrom('appointments')
        .select('id')
        .where('shop_id', '=', session.shopId)
        .where('client_id', '=', record.id),
    );
  },
};
