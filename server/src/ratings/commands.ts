/** Ratings come and go with charges, whose commands refresh the figures. */
import type { Rating } from '@barbershop/rules/records';
import type { ShopWrite } from '../shops/session';
import { recordRemoval } from '../sync/removals';
import { ratingRows, toRating, toRatingRow } from './rows';

export async function removeRating(
  write: ShopWrite,
  appointmentId: string,
): Promise<void> {
  const row = await write.db
    .deleteFrom('ratings')
    .where('shop_id', '=', write.shopId)
    .where('id', '=', appointmentId)
    .returningAll()
    .executeTakeFirst();
  if (row) {
    await recordRemoval(write, 'ratings', toRating(row), { forOwner: true });
  }
}

/** Replaces an earlier rating, which may have been another barber's. */
export async function saveRating(
  write: ShopWrite,
  rating: Rating,
): Promise<void> {
  await removeRating(write, rating.id);
  await ratingRows.save(write.db, toRatingRow(rating, write));
}
