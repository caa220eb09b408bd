import { id } from '@barbershop/rules/schemas/fields';
import { sql } from 'kysely';
import type { Routes } from '../context';
import { listOf } from '../records/list';
import { pageOf, rangeOf, rangeQuery, timePosition } from '../records/pages';
import { addRecordRoutes } from '../records/routes';
import { seenBy } from '../records/rows';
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

const listPayments = listOf({
  table: 'payments',
  order: 'paid_at',
  where: ($) => sql`paid_at < ${$.end} and ${seenBy($.only)}`,
});

export const paymentRoutes: Routes = async (app, { context }) => {
  addRecordRoutes(app, context, paymentCommands, payment);

  app.get('/payments', { schema }, async (request) => {
    const { query } = request;
    const range = rangeOf(query);
    const reader = await readerFor(context.store.db, request);
    return listPayments(reader, {
      position: timePosition(query, range.start),
      matching: {
        member_id: query.memberId,
        client_id: query.clientId,
        appointment_id: query.appointmentId,
      },
      range,
      toItem: (row) => toPayment(row, reader.shop),
    });
  });
};
