import type { Day } from '@barbershop/rules/records';
import { daySpan } from '@barbershop/rules/time';
import { useBook } from '@/src/hooks/useBook';
import { loadOf, type DayLoad } from '@/src/lib/agenda/load';
import { useAgenda } from '@/src/store/useAgenda';
import { useDaySource } from './useDaySource';

/** Null for a day from before the cache, of which the phone may hold only a part. */
export function useDayLoad(day: Day): DayLoad | null {
  const zone = useBook((book) => book.shop.timeZone);
  const focusId = useAgenda((state) => state.focusId);
  const span = daySpan(day, zone);
  const known = useBook((book) => book.coveredFrom <= span.start);
  const source = useDaySource(span, focusId);
  return known ? loadOf(source, day) : null;
}
