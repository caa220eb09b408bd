import { text } from '@barbershop/rules/schemas/fields';
import { searchTerms } from '@barbershop/rules/search';
import { sql } from 'kysely';
import type { Routes } from '../context';
import { listPage } from '../records/list';
import { pageOf, pageQuery, textPosition } from '../records/pages';
import { addRecordRoutes } from '../records/routes';
import { client } from '../records/schemas';
import { readerFor } from '../shops/session';
import { clientCommands } from './commands';
import { toClient } from './rows';

const CLIENTS_PER_PAGE = 100;
const QUERY_LENGTH = 200;

const schema = {
  tags: ['clients'],
  summary: 'The clients by name, or those whose name or phone matches',
  querystring: pageQuery.extend({ q: text(QUERY_LENGTH).optional() }),
  response: pageOf(client),
};

const holds = (term: string) =>
  sql<boolean>`search like ${`%${term.replace(/[%_!]/g, '!$&')}%`} escape '!'`;

export const clientRoutes: Routes = async (app, { context }) => {
  addRecordRoutes(app, context, clientCommands, client);

  app.get('/clients', { schema }, async (request) => {
    const { q = '', after, limit = CLIENTS_PER_PAGE } = request.query;
    const reader = await readerFor(context.store.db, request);
    return listPage(reader, {
      table: 'clients',
      order: 'search',
      position: textPosition({ after, limit }),
      where: [
        sql`deleted_at is null`,
        ...[...new Set(searchTerms(q))].map(holds),
      ],
      toItem: (row) => toClient(row, reader),
    });
  });
};
