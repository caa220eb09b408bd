import { text } from '@barbershop/rules/schemas/fields';
import type { Routes } from '../context';
import { pageOf, pageQuery, textPosition } from '../records/pages';
import { addRecordRoutes } from '../records/routes';
import { client } from '../records/schemas';
import { readerFor } from '../shops/session';
import { clientCommands } from './commands';
import { ClientSearch } from './search';

const CLIENTS_PER_PAGE = 100;
const QUERY_LENGTH = 200;

const schema = {
  tags: ['clients'],
  summary: 'The clients by name, or those whose name or phone matches',
  querystring: pageQuery.extend({ q: text(QUERY_LENGTH).optional() }),
  response: pageOf(client),
};

export const clientRoutes: Routes = async (app, { context }) => {
  const search = new ClientSearch();
  addRecordRoutes(app, context, clientCommands, client);

  app.get('/clients', { schema }, async (request) => {
    const { q = '', after, limit = CLIENTS_PER_PAGE } = request.query;
    const reader = await readerFor(context.store.db, request);
    return search.find(reader, q, textPosition({ after, limit }));
  });
};
