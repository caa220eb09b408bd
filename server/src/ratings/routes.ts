import { id } from '@barbershop/rules/schemas/fields';
import type { Routes } from '../context';
import { listOf } from '../records/list';
import { pageOf, pageQuery, timePosition } from '../records/pages';
import { seenBy } from '../records/rows';
import { rating } from '../records/schemas';
import { readerFor } from '../shops/session';
import { toRating } from './rows';

const schema = {
  tags: ['ratings'],
  summary: 'The ratings, oldest first',
  querystring: pageQuery.extend({
    clientId: id.optional(),
    appointmentId: id.optional(),
  }),
  response: pageOf(rating),
};

const listRatings = listOf({
  table: 'ratings',
  order: 'updated_at',
  where: ($) => seenBy($.only),
});

export const ratingRoutes: Routes = async (app, { context }) => {
  app.get('/ratings', { schema }, async (request) => {
    const { query } = request;
    const reader = await readerFor(context.store.db, request);
    return listRatings(reader, {
      position: timePosition(query),
      matching: { client_id: query.clientId, id: query.appointmentId },
      toItem: toRating,
    });
  });
};
