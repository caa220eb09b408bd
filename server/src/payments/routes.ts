import { id } from '@barbershop/rules/schemas/fields';
import { sql } from 'kysely';
import type { Routes } from '../context';
import { listPage } from '../records/list';
import { pageOf, rangeOf, rangeQuery, timePosition } from '../records/pages';
import { addRecordRoutes } from '../records/routes';
import { ownRowsOnly, seenBy } from '../records/rows';
import { payment } from '../records/schemas';
import { readerFor } from '../shops/session';
import { paymentCommands } from './commands';
import { toPayment } from './rows';

const schema = {
  tags: ['payments'],
  summary: 'The payments of a range, voided ones included',
  querystring: rangeQuery.extend({
    memberId: id.optional(),
    clientId: id.optional(),
    appointmentId: id.optional(),
  }),
  response: pageOf(payment),
};

export const paymentRoutes: Routes = async (app, { context }) => {
  addRecordRoutes(app, context, paymentCommands, payment);

  app.get('/payments', { schema }, async (request) => {
    const { query } = request;
    const { start, end } = rangeOf(query);
    const reader = await readerFor(context.store.db, request);
    return listPage(reader, {
      table: 'payments',
      order: 'paid_at',
      position: timePosition(query, start),
      matching: {
        member_id: query.memberId,
        client_id: query.clientId,
        appointment_id: query.appointmentId,
      },
      where: [sql`paid_at < ${end}`, seenBy(ownRowsOnly(reader.actor))],
      toItem: (row) => toPayment(row, reader.shop),
    });
  });
};
