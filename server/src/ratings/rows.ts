import type { Rating } from '@barbershop/rules/records';
import { iso } from '@barbershop/rules/time';
import type { RatingRow } from '../db/tables';
import { rowsOf, type Stamp } from '../records/rows';

export const ratingRows = rowsOf('ratings');

export const toRating = (row: RatingRow): Rating => ({
  id: row.id,
  shopId: row.shop_id,
  appointmentId: row.id,
  clientId: row.client_id,
  memberId: row.member_id,
  stars: row.stars,
  note: row.note,
  updatedAt: iso(row.updated_at),
});

export const toRatingRow = (rating: Rating, { rev }: Stamp): RatingRow => ({
  shop_id: rating.shopId,
  id: rating.appointmentId,
  rev,
  client_id: rating.clientId,
  member_id: rating.memberId,
  stars: rating.stars,
  note: rating.note,
  updated_at: Date.parse(rating.updatedAt),
});
