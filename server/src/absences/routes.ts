import { sql } from 'kysely';
import type { Routes } from '../context';
import { listPage } from '../records/list';
import { pageOf, rangeOf, rangeQuery, timePosition } from '../records/pages';
import { addRecordRoutes } from '../records/routes';
import { ownRowsOnly, seenBy } from '../records/rows';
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

export const absenceRoutes: Routes = async (app, { context }) => {
  addRecordRoutes(app, context, absenceCommands, absence);

  app.get('/absences', { schema }, async (request) => {
    const { start, end } = rangeOf(request.query);
    const reader = await readerFor(context.store.db, request);
    return listPage(reader, {
      table: 'absences',
      order: 'starts_at',
      position: timePosition(request.query),
      where: [
        sql`ends_at > ${start} and starts_at < ${end}`,
        seenBy(ownRowsOnly(reader.actor)),
      ],
      toItem: toAbsence,
    });
  });
};
