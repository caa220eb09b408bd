import { sql } from 'kysely';
import type { Routes } from '../context';
import { listOf } from '../records/list';
import { pageOf, rangeOf, rangeQuery, timePosition } from '../records/pages';
import { addRecordRoutes } from '../records/routes';
import { seenBy } from '../records/rows';
import { absence } from '../records/schemas';
import { readerFor } from '../shops/session';
import { absenceCommands } from './commands';
import { toAbsence } from './rows';

const schema = {
  tags: ['absences'],
  summary: 'The absences and closures that overlap a range',
  querystring: rangeQuery,
  response: pageOf(absence),
};

const listAbsences = listOf({
  table: 'absences',
  order: 'starts_at',
  where: ($) =>
    sql`ends_at > ${$.start} and starts_at < ${$.end} and ${seenBy($.only)}`,
});

export const absenceRoutes: Routes = async (app, { context }) => {
  addRecordRoutes(app, context, absenceCommands, absence);

  app.get('/absences', { schema }, async (request) => {
    const range = rangeOf(request.query);
    const reader = await readerFor(context.store.db, request);
    return listAbsences(reader, {
      position: timePosition(request.query),
      range,
      toItem: toAbsence,
    });
  });
};
