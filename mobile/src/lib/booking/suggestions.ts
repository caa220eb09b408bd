/** The form's guesses, which make a returning client three taps. */
import { holdsSlot } from '@barbershop/rules/availability';
import type { Client, Service } from '@barbershop/rules/records';
import { DAY, HOUR, iso } from '@barbershop/rules/time';
import type { Book } from '@barbershop/sync/book';
import { servicesOnOffer } from '@/src/lib/lookups';
import { memoizeOn } from '@/src/lib/memoize';
import type { Destination } from '@/src/lib/moves';

const WEEK = 7 * DAY;
export const USUAL_WEEKS = 4;

const timesBooked = memoizeOn((appointments: Book['appointments']) => {
  const counts = new Map<string, number>();
  for (const { serviceIds } of appointments.values()) {
    for (const id of serviceIds) counts.set(id, (counts.get(id) ?? 0) + 1);
  }
  return counts;
});

/** Services on offer, the most booked first. Among equals, a cut comes before a trim. */
export function popularServices(book: Book): Service[] {
  const counts = timesBooked(book.appointments);
  const count = ({ id }: Service): number => counts.get(id) ?? 0;
  const oddness = ({ durationMin }: Service): number =>
    Math.abs(durationMin - 30);
  return [...servicesOnOffer(book.services)].sort(
    (a, b) => count(b) - count(a) || oddness(a) - oddness(b),
  );
}

export const stillOffered = (book: Book, ids: string[]): string[] =>
  ids.filter((id) => book.services.get(id)?.archived === false);

function lastBooked(book: Book, client: Client): string[] {
  let [latest, serviceIds] = ['', [] as string[]];
  for (const booking of book.appointments.values()) {
    if (booking.clientId !== client.id || booking.start < latest) continue;
    [latest, serviceIds] = [booking.start, booking.serviceIds];
  }
  return serviceIds;
}

/** Their favourites, else what they last had or booked, else the shop's most booked. */
export function usualServices(book: Book, client?: Client): string[] {
  const own = client
    ? [
        client.favouriteServiceIds,
        client.figures.lastServiceIds,
        lastBooked(book, client),
      ]
    : [];
  return (
    own.map((ids) => stillOffered(book, ids)).find((ids) => ids.length) ??
    popularServices(book)
      .slice(0, 1)
      .map(({ id }) => id)
  );
}

export const minutesOfServices = (book: Book, ids: string[]): number =>
  ids.reduce((sum, id) => sum + (book.services.get(id)?.durationMin ?? 0), 0);

const MOST_TIMELY = 3;

/** Being due for a cut counts double, a habit of this hour of the week once. */
function timeliness(client: Client, start: number): number {
  const { lastVisit, usualWeeks } = client.figures;
  if (!lastVisit)
    return 1 / (1 + Math.abs(start - Date.parse(client.createdAt)) / WEEK);
  const since = start - Date.parse(lastVisit);
  const offDue = Math.abs(since / ((usualWeeks ?? USUAL_WEEKS) * WEEK) - 1);
  const offHabit = Math.abs(since - Math.round(since / WEEK) * WEEK);
  return (2 + Number(offHabit <= 2 * HOUR)) / (1 + 2 * offDue);
}

/** Who most likely wants this slot: due, this barber's, and not booked yet. */
export function likelyClients(
  book: Book,
  slot: Destination,
  now: number,
  count: number,
): Client[] {
  const from = iso(now);
  const booked = new Set<string>();
  const regulars = new Set<string>();
  for (const booking of book.appointments.values()) {
    if (booking.memberId === slot.memberId) regulars.add(booking.clientId);
    if (booking.end > from && holdsSlot(booking)) booked.add(booking.clientId);
  }
  const best: { client: Client; score: number }[] = [];
  for (const client of book.clients.values()) {
    if (client.deletedAt) continue;
    const loyal =
      client.favouriteMemberId === slot.memberId || regulars.has(client.id);
    const bonus = Number(loyal) - (booked.has(client.id) ? 3 : 0);
    const toBeat = best[count - 1]?.score ?? -Infinity;
    // Most cannot make the list whatever their dates, which are slow to read.
    if (MOST_TIMELY + bonus <= toBeat) continue;
    const score = timeliness(client, slot.start) + bonus;
    if (score <= toBeat) continue;
    best.push({ client, score });
    best.sort((a, b) => b.score - a.score).splice(count);
  }
  return best.map(({ client }) => client);
}

const TYPED_NUMBER = /(?:^|\s)[+(]*\d[\d\s().\u2010-\u2015-]{2,}(?=[\s,]|$)/;

/** A search that found nobody holds a name, a number or both. */
export function nameAndPhone(typed: string): { name: string; phone: string } {
  return {
    name: typed.replace(TYPED_NUMBER, ' ').replace(/^[\s,]+|[\s,]+$/g, ''),
    phone: TYPED_NUMBER.exec(typed)?.[0].trim() ?? '',
  };
}
