import type { FieldTimes } from '@barbershop/rules/merge';
import type { Service } from '@barbershop/rules/records';
import {
  type NewService,
  newService,
  type ServicePatch,
  servicePatch,
} from '@barbershop/rules/schemas/services';
import { changeService, createService } from '@barbershop/rules/services';
import { type Commands, finderOf } from '../records/commands';
import { sceneFor } from '../shops/scene';
import type { Session } from '../shops/session';
import { serviceRows, toService, toServiceRow } from './rows';

async function save(session: Session, record: Service, times: FieldTimes) {
  const { db, shop, rev } = session;
  await serviceRows.save(db, toServiceRow(record, shop, { rev, times }));
  return { record };
}

export const serviceCommands: Commands<Service, NewService, ServicePatch> = {
  table: 'services',
  noun: 'Service',
  find: finderOf(serviceRows, (row, { shop }) => toService(row, shop)),
  create: {
    schema: newService,
    run: async (session, input, times) =>
      save(session, createService(input, await sceneFor(session)), times),
  },
  update: {
    schema: servicePatch,
    run: async (session, current, { won, times }) =>
      save(
        session,
        changeService(current, won, await sceneFor(session)),
        times,
      ),
  },
};
