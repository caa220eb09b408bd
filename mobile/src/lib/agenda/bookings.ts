import type { Appointment } from '@barbershop/rules/records';
import { addDays, iso, type Span } from '@barbershop/rules/time';
import type { Book } from '@barbershop/sync/book';
import { byStart } from '@/src/lib/lookups';
import { memoizeOn } from '@/src/lib/memoize';

/** Calls `visit` with each UTC date from one instant to another. */
function eachDate(
  from: string,
  to: string,
  visit: (date: string) => void,
): void {
  const last = to.slice(0, 10);
  let date = from.slice(0, 10);
  visit(date);
  while (date < last) visit((date = addDays(date, 1)));
}

// UTC dates are the first ten characters, so indexing needs no zone arithmetic.
const byDate = memoizeOn((appointments: Book['appointments']) => {
  const index = new Map<string, Appointment[]>();
  for (const booking of appointments.values()) {
    eachDate(booking.start, booking.end, (date) => {
      const list = index.get(date);
      if (list) list.push(booking);
      else index.set(date, [booking]);
    });
  }
  return index;
});

/** The bookings that touch `range`, in time order. */
export function bookingsWithin(
  appointments: Book['appointments'],
  range: Span,
): Appointment[] {
  const index = byDate(appointments);
  const [from, to] = [iso(range.start), iso(range.end)];
  const found = new Set<Appointment>();
  eachDate(from, to, (date) => {
    for (const booking of index.get(date) ?? []) {
      if (booking.start < to && booking.end > from) found.add(booking);
    }
  });
  return [...found].sort(byStart);
}
