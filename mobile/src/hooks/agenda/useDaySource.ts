import type { Span } from '@barbershop/rules/time';
import { rowsWithin } from '@barbershop/sync/book';
import { useShallow } from 'zustand/react/shallow';
import { useBook } from '@/src/hooks/useBook';
import { bookingsWithin } from '@/src/lib/agenda/bookings';
import type { DaySource } from '@/src/lib/agenda/plan';
import { bookableBarbers } from '@/src/lib/lookups';

/** The records of a stretch. A change on any other day renders nothing. */
export function useDaySource(range: Span, onlyId: string | null): DaySource {
  const shop = useBook((book) => book.shop);
  const members = useBook((book) => book.members);
  const barbers = useBook(bookableBarbers);
  const bookings = useBook(
    useShallow((book) => bookingsWithin(book.appointments, range)),
  );
  const absences = useBook(
    useShallow((book) => rowsWithin(book.absences, range)),
  );
  return { shop, members, barbers, onlyId, bookings, absences };
}
