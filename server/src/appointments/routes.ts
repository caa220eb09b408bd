import { appointmentUndo } from '@barbershop/rules/schemas/appointments';
import { id } from '@barbershop/rules/schemas/fields';
import { sql } from 'kysely';
import type { Routes } from '../context';
import { listOf } from '../records/list';
import { pageOf, rangeOf, rangeQuery, timePosition } from '../records/pages';
import { addRecordRoutes, idParams } from '../records/routes';
import { seenBy } from '../records/rows';
import { appointment } from '../records/schemas';
import { readerFor, writeAs } from '../shops/session';
import { appointmentCommands, undoStatus } from './commands';
import { LONGEST_APPOINTMENT } from './rows';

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

const listAppointments = listOf({
  table: 'appointments',
  order: 'starts_at',
  column: 'record',
  where: ($) =>
    sql`starts_at < ${$.end} and ends_at > ${$.start} and ${seenBy($.only)}`,
});

export const appointmentRoutes: Routes = async (app, { context }) => {
  addRecordRoutes(app, context, appointmentCommands, appointment);

  app.get('/appointments', { schema: listSchema }, async (request, reply) => {
    const { query } = request;
    const range = rangeOf(query);
    const reader = await readerFor(context.store.db, request);
    const { items, next } = await listAppointments(reader, {
      position: timePosition(query, range.start - LONGEST_APPOINTMENT),
      matching: { member_id: query.memberId, client_id: query.clientId },
      range,
      toItem: (row) => row.record,
    });
    // The stored records are the reply's own JSON.
    reply.type('application/json; charset=utf-8');
    return `{"items":[${items.join()}],"next":${JSON.stringify(next)}}`;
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
