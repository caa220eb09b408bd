import { appointmentUndo } from '@barbershop/rules/schemas/appointments';
import { id } from '@barbershop/rules/schemas/fields';
import { sql } from 'kysely';
import type { Routes } from '../context';
import { listPage } from '../records/list';
import { pageOf, rangeOf, rangeQuery, timePosition } from '../records/pages';
import { addRecordRoutes, idParams } from '../records/routes';
import { ownRowsOnly, seenBy } from '../records/rows';
import { appointment } from '../records/schemas';
import { readerFor, writeAs } from '../shops/session';
import { appointmentCommands, undoStatus } from './commands';
import { LONGEST_APPOINTMENT, toAppointment } from './rows';

const tags = ['appointments'];

const listSchema = {
  tags,
  summary: 'The appointments that overlap a range, cancelled ones included',
  querystring: rangeQuery.extend({
    memberId: id.optional(),
    clientId: id.optional(),
  }),
  response: pageOf(appointment),
};

const undoSchema = {
  tags,
  summary: 'Undo a check-in or, as the owner, a completion or a no-show',
  params: idParams,
  body: appointmentUndo.nullish(),
  response: { 200: appointment },
};

export const appointmentRoutes: Routes = async (app, { context }) => {
  addRecordRoutes(app, context, appointmentCommands, appointment);

  app.get('/appointments', { schema: listSchema }, async (request) => {
    const { query } = request;
    const { start, end } = rangeOf(query);
    const reader = await readerFor(context.store.db, request);
    return listPage(reader, {
      table: 'appointments',
      order: 'starts_at',
      position: timePosition(query, start - LONGEST_APPOINTMENT),
      matching: { member_id: query.memberId, client_id: query.clientId },
      where: [
        sql`starts_at < ${end} and ends_at > ${start}`,
        seenBy(ownRowsOnly(reader.actor)),
      ],
      toItem: toAppointment,
    });
  });

  app.post(
    '/appointments/:id/undo',
    { schema: undoSchema },
    async (request) => {
      const outcome = await writeAs(context, request, (session) =>
        undoStatus(session, request.params.id, request.body ?? {}),
      );
      return outcome.record;
    },
  );
};
