import type { Span } from '@barbershop/rules/time';
import { rowsWithin, type Book } from '@barbershop/sync/book';
import { bookableBarbers } from '@/src/lib/lookups';
import { bookingsWithin } from './bookings';
import type { DaySource } from './plan';

/** The records of a stretch. */
export const sourceOf = (
  book: Book,
  range: Span,
  onlyId: string | null,
): DaySource => ({
  shop: book.shop,
  members: book.members,
  barbers: bookableBarbers(book),
  onlyId,
  bookings: bookingsWithin(book.appointments, range),
  absences: rowsWithin(book.absences, range),
});

const sameRows = (a: readonly object[], b: readonly object[]): boolean =>
  a.length === b.length && a.every((row, index) => row === b[index]);

export const sameSource = (a: DaySource, b: DaySource): boolean =>
  a.shop === b.shop &&
  a.members === b.members &&
  a.barbers === b.barbers &&
  a.onlyId === b.onlyId &&
  sameRows(a.bookings, b.bookings) &&
  sameRows(a.absences, b.absences);
