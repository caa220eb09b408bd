import type { Day } from '@barbershop/rules/records';
import { daySpan } from '@barbershop/rules/time';
import type { Book } from '@barbershop/sync/book';
import { useDeferredValue } from 'react';
import { useBook } from '@/src/hooks/useBook';
import { loadOf, type DayLoad } from '@/src/lib/agenda/load';
import { sourceOf } from '@/src/lib/agenda/source';
import { useAgenda } from '@/src/store/useAgenda';

/**
 * Worked out in the background, so null at first. Null too for a day from
 * before the cache, of which the phone may hold only a part.
 */
export function useDayLoad(day: Day): DayLoad | null {
  const focusId = useAgenda((state) => state.focusId);
  const book = useDeferredValue<Book | null>(
    useBook((whole) => whole),
    null,
  );
  if (!book) return null;
  const span = daySpan(day, book.shop.timeZone);
  if (span.start < book.coveredFrom) return null;
  return loadOf(sourceOf(book, span, focusId), day);
}
