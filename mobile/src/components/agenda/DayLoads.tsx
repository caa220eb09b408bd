import type { Day } from '@barbershop/rules/records';
import { daySpan } from '@barbershop/rules/time';
import type { Book } from '@barbershop/sync/book';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useDeferredValue,
} from 'react';
import { useBook } from '@/src/hooks/useBook';
import { loadOf, type DayLoad } from '@/src/lib/agenda/load';
import { sourceOf } from '@/src/lib/agenda/source';
import { useAgenda } from '@/src/store/useAgenda';

const LaggingBook = createContext<Book | null>(null);

/** The days inside work out how full they are in the background. */
export function DayLoads({ children }: { children: ReactNode }): ReactElement {
  const book = useBook((whole) => whole);
  const lagging = useDeferredValue<Book | null>(book, null);
  return <LaggingBook value={lagging}>{children}</LaggingBook>;
}

/** Null at first, and for a day before the cache, of which the phone may hold only a part. */
export function useDayLoad(day: Day): DayLoad | null {
  const focusId = useAgenda((state) => state.focusId);
  const book = useContext(LaggingBook);
  if (!book) return null;
  const span = daySpan(day, book.shop.timeZone);
  if (span.start < book.coveredFrom) return null;
  return loadOf(sourceOf(book, span, focusId), day);
}
