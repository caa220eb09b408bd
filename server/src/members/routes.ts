import type { Routes } from '../context';
import { listOf } from '../records/list';
import { pageOf, pageQuery, timePosition } from '../records/pages';
import { addRecordRoutes } from '../records/routes';
import { member } from '../records/schemas';
import { readerFor } from '../shops/session';
import { memberCommands } from './commands';
import { toMember } from './rows';

const schema = {
  tags: ['members'],
  summary: 'The members, former ones included, in order of joining',
  querystring: pageQuery,
  response: pageOf(member),
};

const listMembers = listOf({ table: 'members', order: 'created_at' });

export const memberRoutes: Routes = async (app, { context }) => {
  addRecordRoutes(app, context, memberCommands, member);

  app.get('/members', { schema }, async (request) =>
    listMembers(await readerFor(context.store.db, request), {
      position: timePosition(request.query),
      toItem: toMember,
    }),
  );
};
