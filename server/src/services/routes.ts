import type { Routes } from '../context';
import { listOf } from '../records/list';
import { pageOf, pageQuery, textPosition } from '../records/pages';
import { addRecordRoutes } from '../records/routes';
import { service } from '../records/schemas';
import { readerFor } from '../shops/session';
import { serviceCommands } from './commands';
import { toService } from './rows';

const schema = {
  tags: ['services'],
  summary: 'The services, archived ones included, by name',
  querystring: pageQuery,
  response: pageOf(service),
};

const listServices = listOf({ table: 'services', order: 'name' });

export const serviceRoutes: Routes = async (app, { context }) => {
  addRecordRoutes(app, context, serviceCommands, service);

  app.get('/services', { schema }, async (request) => {
    const reader = await readerFor(context.store.db, request);
    return listServices(reader, {
      position: textPosition(request.query),
      toItem: (row) => toService(row, reader.shop),
    });
  });
};
