import { mondayOf } from '@barbershop/rules/dates';
import type { Day, Member } from '@barbershop/rules/records';
import { joinSpans, totalLength } from '@barbershop/rules/spans';
import { addDays, dayStart } from '@barbershop/rules/time';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useBook } from '@/src/hooks/useBook';
import { useNow, useToday } from '@/src/hooks/useNow';
import { useCoverage, type Coverage } from '@/src/hooks/useServerRead';
import { freeFrom, planDay, type DayPlan } from '@/src/lib/agenda/plan';
import { reachOf } from '@/src/lib/agenda/window';
import { bookableBarbers } from '@/src/lib/lookups';
import { goBack } from '@/src/lib/navigation';
import { focusOn, pickDay } from '@/src/store/useAgenda';
import { useDaySource } from './useDaySource';

interface Week {
  today: Day;
  monday: Day;
  barber: Member;
  barbers: Member[];
  plans: DayPlan[];
  /** How much of the week can still be sold. */
  free: number;
  coverage: Coverage;
  chooseBarber: (id: string | null) => void;
  turn: (weeks: number) => void;
  open: (day: Day) => void;
}

const isDay = (text = ''): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(text) && !isNaN(Date.parse(text));

export function useWeek(): Week {
  const params = useLocalSearchParams<{ day?: string; memberId?: string }>();
  const today = useToday();
  const me = useBook((book) => book.me);
  const barbers = useBook(bookableBarbers);
  const zone = useBook((book) => book.shop.timeZone);
  const [monday, setMonday] = useState(
    mondayOf((isDay(params.day) && params.day) || today),
  );
  const [chosenId, chooseBarber] = useState<string | null>(
    params.memberId ?? me.id,
  );
  const barber = barbers.find(({ id }) => id === chosenId) ?? barbers[0] ?? me;
  const range = {
    start: dayStart(monday, zone),
    end: reachOf(addDays(monday, 6), zone).end,
  };
  const source = useDaySource(range, barber.id);
  const coverage = useCoverage(range);
  const now = useNow();
  const plans = Array.from({ length: 7 }, (_, n) =>
    planDay(source, addDays(monday, n)),
  );
  // Hours past midnight are on two days' pages.
  const gaps = joinSpans(
    plans.flatMap(({ lanes }) => lanes.flatMap((lane) => freeFrom(lane, now))),
  );
  return {
    today,
    monday,
    barber,
    barbers,
    coverage,
    plans,
    free: totalLength(gaps),
    chooseBarber,
    turn: (weeks) => setMonday(addDays(monday, 7 * weeks)),
    open(day) {
      if (barbers.length > 1) focusOn(barber.id);
      pickDay(day);
      goBack();
    },
  };
}
