import type { Day } from '@barbershop/rules/records';
import { dayOf } from '@barbershop/rules/time';
import { useState } from 'react';
import { useNow } from '@/src/hooks/useNow';
import {
  freeDays,
  type DayPart,
  type FreeDay,
} from '@/src/lib/booking/find-times';
import { subjectId } from '@/src/lib/booking/opening';
import { bookableBarbers } from '@/src/lib/lookups';
import type { BookingForm } from './useBookingForm';

export const ANY_BARBER = 'any';
/** A screenful. */
const DAYS_AT_A_TIME = 5;

interface Filter {
  barberId: string;
  from: Day;
  part: DayPart;
}

interface FindTime extends Filter {
  today: Day;
  days: FreeDay[];
  /** Null once the search has reached its last week. */
  showLater: (() => void) | null;
  narrow: (changes: Partial<Filter>) => void;
}

export function useFindTime(form: BookingForm): FindTime {
  const { book, values, plan, route, opening } = form;
  const now = useNow();
  const zone = book.shop.timeZone;
  const today = dayOf(now, zone);
  const team = bookableBarbers(book);
  const own = team.filter(({ id }) => id === values.memberId);
  // A barber whom the form only guessed should not narrow the search.
  const guessed =
    team.length > 1 &&
    !route.params.memberId &&
    !subjectId(route) &&
    values.memberId === opening.initial.memberId &&
    values.memberId !==
      book.clients.get(values.clientId ?? '')?.favouriteMemberId;
  const [count, setCount] = useState(DAYS_AT_A_TIME);
  const [filter, setFilter] = useState<Filter>({
    barberId: own.length && !guessed ? values.memberId : ANY_BARBER,
    from: dayOf(Math.max(now, values.start), zone),
    part: 'any',
  });
  const barbers =
    filter.barberId === ANY_BARBER
      ? [...new Set([...own, ...team])]
      : team.filter(({ id }) => id === filter.barberId);
  const search = {
    barbers,
    minutes: plan.minutes,
    part: filter.part,
    notBefore: now,
    exceptId: plan.first.id,
  };
  const days = freeDays(book, filter.from, search, count);
  return {
    ...filter,
    today,
    days,
    showLater:
      days.length < count ? null : () => setCount(count + 2 * DAYS_AT_A_TIME),
    narrow(changes) {
      setFilter({ ...filter, ...changes });
      setCount(DAYS_AT_A_TIME);
    },
  };
}
