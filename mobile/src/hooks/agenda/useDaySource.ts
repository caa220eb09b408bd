import type { Span } from '@barbershop/rules/time';
import type { Book } from '@barbershop/sync/book';
import { useMemo } from 'react';
import { useBook } from '@/src/hooks/useBook';
import type { DaySource } from '@/src/lib/agenda/plan';
import { sameSource, sourceOf } from '@/src/lib/agenda/source';
import { memoizeOn } from '@/src/lib/memoize';

function selectorFor(
  range: Span,
  onlyId: string | null,
): (book: Book) => DaySource {
  let last: DaySource | undefined;
  return memoizeOn((book) => {
    const next = sourceOf(book, range, onlyId);
    return last && sameSource(last, next) ? last : (last = next);
  });
}

/** The records of a stretch. A change on any other day renders nothing. */
export function useDaySource(
  { start, end }: Span,
  onlyId: string | null,
): DaySource {
  return useBook(
    useMemo(() => selectorFor({ start, end }, onlyId), [start, end, onlyId]),
  );
}
