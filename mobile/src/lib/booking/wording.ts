/** Phrases that several parts of the booking screens share. */
import { sumAmounts } from '@barbershop/rules/money';
import type { Place } from '@barbershop/rules/series';
import type { Book } from '@barbershop/sync/book';
import { t } from '@/src/i18n';
import { formatFor } from '@/src/lib/format';
import { barberName, bookableBarbers } from '@/src/lib/lookups';
import type { FormRoute } from './values';

export function titleOf({ pathname, params }: FormRoute): string {
  if (pathname === '/reschedule') return t('booking.title.move');
  if (pathname === '/book-again') return t('booking.title.again');
  return params.edit ? t('booking.title.edit') : t('booking.title.new');
}

/** Someone who books only one barber needs neither the choice nor the name. */
export const hasBarberChoice = (book: Book, memberId: string): boolean =>
  bookableBarbers(book).some(({ id }) => id !== memberId);

/** `10:00–10:30 with Marco` */
export function timesWithBarber(book: Book, place: Place): string {
  const when = formatFor(book.shop).times(place);
  return hasBarberChoice(book, place.memberId)
    ? t('booking.withBarber', {
        when,
        barber: barberName(book, place.memberId),
      })
    : when;
}

export const priceOf = (book: Book, serviceIds: string[]): string =>
  formatFor(book.shop).money(
    sumAmounts(
      serviceIds.flatMap((id) => book.services.get(id)?.price ?? []),
      book.shop.currency,
    ),
  );

export const barberOptions = (book: Book): { value: string; label: string }[] =>
  bookableBarbers(book).map(({ id, displayName }) => ({
    value: id,
    label: displayName,
  }));
