/** Views of the book's tables, each worked out once per version of its table. */
import { DELETED_CLIENT, FORMER_BARBER } from '@barbershop/rules/clients';
import type { Appointment, Member, Payment } from '@barbershop/rules/records';
import type { Book } from '@barbershop/sync/book';
import { memoizeOn } from '@/src/lib/memoize';

export const compareText = (a: string, b: string): number =>
  a < b ? -1 : Number(a > b);

export const byStart = (a: { start: string }, b: { start: string }): number =>
  compareText(a.start, b.start);

/** Active members, in the order they joined. */
export const teamOf = memoizeOn((members: Book['members']): Member[] =>
  [...members.values()]
    .filter((member) => member.active)
    .sort((a, b) => compareText(a.createdAt + a.id, b.createdAt + b.id)),
);

const barbersOf = memoizeOn((members: Book['members']) =>
  teamOf(members).filter((member) => member.bookable),
);
const alone = memoizeOn((me: Member) => [me]);

/** The barbers whom this user may book. */
export const bookableBarbers = (book: Book): Member[] =>
  book.me.role === 'owner' ? barbersOf(book.members) : alone(book.me);

/** Services that are not archived, by name. */
export const servicesOnOffer = memoizeOn((services: Book['services']) =>
  [...services.values()]
    .filter((service) => !service.archived)
    .sort((a, b) => compareText(a.name.toLowerCase(), b.name.toLowerCase())),
);

/** Each client's appointments, oldest first. */
export const visitsByClient = memoizeOn(
  (appointments: Book['appointments']) => {
    const visits = new Map<string, Appointment[]>();
    for (const booking of appointments.values()) {
      const list = visits.get(booking.clientId);
      if (list) list.push(booking);
      else visits.set(booking.clientId, [booking]);
    }
    visits.forEach((list) => list.sort(byStart));
    return visits as ReadonlyMap<string, Appointment[]>;
  },
);

/** The payment that counts, by appointment id. */
export const paymentByAppointment = memoizeOn((payments: Book['payments']) => {
  const paid = new Map<string, Payment>();
  for (const payment of payments.values()) {
    if (payment.appointmentId && !payment.voided)
      paid.set(payment.appointmentId, payment);
  }
  return paid as ReadonlyMap<string, Payment>;
});

export const clientName = (book: Pick<Book, 'clients'>, id: string): string =>
  book.clients.get(id)?.name ?? DELETED_CLIENT;

export const barberName = (book: Pick<Book, 'members'>, id: string): string =>
  book.members.get(id)?.displayName ?? FORMER_BARBER;

export const serviceNames = (
  book: Pick<Book, 'services'>,
  ids: string[],
): string => ids.flatMap((id) => book.services.get(id)?.name ?? []).join(' + ');
