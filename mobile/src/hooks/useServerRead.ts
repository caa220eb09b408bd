import { iso, type Span } from '@barbershop/rules/time';
import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useBook } from '@/src/hooks/useBook';
import { queryClient, recall } from '@/src/services/server-reads';

/** A read that only the server can answer. A failed one is tried again on reconnecting. */
export const useServerRead = <Data>(
  options: UseQueryOptions<Data>,
): UseQueryResult<Data> => useQuery(options, queryClient);

/** Until it is `ready`, the book may lack records, so show no empty day and no total. */
export type Coverage = 'ready' | 'loading' | 'offline';

/** Brings a stretch from before the cache's window into the book. */
export function useCoverage(range: Span): Coverage {
  const coveredFrom = useBook((book) => book.coveredFrom);
  const needed = range.start < coveredFrom;
  const query = { from: iso(range.start), to: iso(range.end) };
  const { status } = useServerRead({
    queryKey: ['history', query, coveredFrom],
    queryFn: () =>
      Promise.all([
        recall('appointments', query),
        recall('absences', query),
        recall('payments', query),
      ]),
    enabled: needed,
    staleTime: Infinity,
  });
  if (!needed || status === 'success') return 'ready';
  return status === 'error' ? 'offline' : 'loading';
}
