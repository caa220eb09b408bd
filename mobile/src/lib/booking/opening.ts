/** What each of the booking screens starts with. */
import { slotProblem } from '@barbershop/rules/availability';
import { GRID } from '@barbershop/rules/free-times';
import type { Appointment, Client, Member } from '@barbershop/rules/records';
import { day as daySchema } from '@barbershop/rules/schemas/fields';
import { weeksAfter } from '@barbershop/rules/series';
import { MINUTE, dayOf, dayStart, daysBetween } from '@barbershop/rules/time';
import { diaryOf, type Book } from '@barbershop/sync/book';
import { bookableBarbers } from '@/src/lib/lookups';
import { nearestFree, type Destination } from '@/src/lib/moves';
import { freeDays } from './find-times';
import {
  USUAL_WEEKS,
  minutesOfServices,
  stillOffered,
  usualServices,
} from './suggestions';
import type { BookingValues, FormRoute, Opening } from './values';

export const AGAIN_WEEKS = [1, 2, 3, 4, 5, 6];
const LATEST_START = Date.UTC(2200, 0);

const BLANK = {
  clientId: null,
  newClient: false,
  name: '',
  phone: '',
  servicesChosen: false,
  notes: '',
  overrideHours: false,
  weeksAhead: null,
  series: false,
  everyWeeks: 2,
  visits: 6,
  remedies: [],
} satisfies Partial<BookingValues>;

export function livingClient(
  book: Pick<Book, 'clients'>,
  id: string | null | undefined,
): Client | undefined {
  const client = book.clients.get(id ?? '');
  return client?.deletedAt ? undefined : client;
}

/** The wanted barber alone if they can be booked; else all, this user first. */
function candidates(book: Book, wantedId?: string | null): Member[] {
  const all = bookableBarbers(book);
  const wanted = all.filter(({ id }) => id === wantedId);
  const isMe = ({ id }: Member): number => Number(id === book.me.id);
  return wanted.length ? wanted : [...all].sort((a, b) => isMe(b) - isMe(a));
}

function newValues(
  book: Book,
  params: FormRoute['params'],
  id: string,
  now: number,
): BookingValues {
  const client = livingClient(book, params.clientId);
  const serviceIds = usualServices(book, client);
  const barbers = candidates(
    book,
    params.memberId ?? client?.favouriteMemberId,
  );
  const base = { ...BLANK, id, serviceIds, clientId: client?.id ?? null };
  const memberId = barbers[0]?.id ?? book.me.id;
  const start = Math.floor(Number(params.start) / MINUTE) * MINUTE;
  if (start > 0 && start < LATEST_START) return { ...base, memberId, start };

  const zone = book.shop.timeZone;
  const today = dayOf(now, zone);
  const day = daySchema.safeParse(params.day).data ?? today;
  const notBefore =
    day === today ? Math.ceil(now / GRID) * GRID : dayStart(day, zone);
  const minutes = minutesOfServices(book, serviceIds);
  const search = { barbers, minutes, notBefore, part: 'any' } as const;
  const first = freeDays(book, day, search, 1)[0]?.times[0];
  return {
    ...base,
    memberId: first?.memberId ?? memberId,
    start: first?.start ?? notBefore,
  };
}

/** The same weekday and time, `weeks` after the visit or, for an old one, after its latest weekday. */
export function usualTimeIn(
  book: Book,
  visit: Appointment,
  weeks: number,
  now: number,
): number {
  const zone = book.shop.timeZone;
  const start = Date.parse(visit.start);
  const daysAgo = daysBetween(dayOf(start, zone), dayOf(now, zone));
  return weeksAfter(start, weeks + Math.max(0, Math.floor(daysAgo / 7)), zone);
}

/** The wanted time if it is free, else the nearest that is. */
export function sameOrNearest(
  book: Book,
  wanted: Destination,
  minutes: number,
  now: number,
): Destination {
  const member = book.members.get(wanted.memberId);
  const slot = { start: wanted.start, end: wanted.start + minutes * MINUTE };
  if (member && !slotProblem(diaryOf(book, member, slot), slot)) return wanted;
  const [nearest] = nearestFree(book, { ...wanted, minutes }, now, 1);
  return { ...wanted, start: nearest?.start ?? wanted.start };
}

function againValues(
  book: Book,
  visit: Appointment,
  id: string,
  now: number,
): BookingValues {
  const client = livingClient(book, visit.clientId);
  const same = stillOffered(book, visit.serviceIds);
  const serviceIds = same.length ? same : usualServices(book, client);
  const usual = client?.figures.usualWeeks ?? USUAL_WEEKS;
  const weeks = Math.min(usual, AGAIN_WEEKS.length);
  const wanted = {
    memberId: candidates(book, visit.memberId)[0]?.id ?? book.me.id,
    start: usualTimeIn(book, visit, weeks, now),
  };
  return {
    ...BLANK,
    ...sameOrNearest(book, wanted, minutesOfServices(book, serviceIds), now),
    id,
    clientId: client?.id ?? null,
    serviceIds,
    servicesChosen: true,
    weeksAhead: weeks,
    everyWeeks: weeks,
  };
}

const valuesOf = (booking: Appointment): BookingValues => ({
  ...BLANK,
  id: booking.id,
  clientId: booking.clientId,
  serviceIds: booking.serviceIds,
  servicesChosen: true,
  memberId: booking.memberId,
  start: Date.parse(booking.start),
  notes: booking.notes,
});

/** The appointment that a route is about, if it names one. */
export const subjectId = ({ params }: FormRoute): string | undefined =>
  params.edit ?? params.id;

export function openingFor(
  book: Book,
  route: FormRoute,
  id: string,
  now: number,
): Opening {
  const subject = book.appointments.get(subjectId(route) ?? '');
  if (!subject)
    return { mode: 'new', initial: newValues(book, route.params, id, now) };
  if (route.pathname === '/book-again')
    return { mode: 'new', initial: againValues(book, subject, id, now) };
  const mode = route.pathname === '/reschedule' ? 'move' : 'edit';
  return { mode, initial: valuesOf(subject) };
}
