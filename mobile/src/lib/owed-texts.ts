/** The texts that the book calls for, and their words. */
import { messageFor, type Visit } from '@barbershop/rules/messages';
import type { Appointment } from '@barbershop/rules/records';
import {
  SENT_MARK,
  TEMPLATE_OF,
  newsOf,
  owedText,
  textIsTrue,
  type OwedKind,
  type TextKind,
} from '@barbershop/rules/texts';
import type { Book } from '@barbershop/sync/book';
import { barberName, byStart } from '@/src/lib/lookups';

type People = Pick<Book, 'clients' | 'members'>;
export type TextBook = People & Pick<Book, 'shop' | 'appointments'>;

export interface TextRequest {
  kind: TextKind;
  /** One visit, or several of one standing appointment. */
  appointmentIds: string[];
}

export interface OwedText extends TextRequest {
  kind: OwedKind;
  /** The earliest of the visits. */
  first: Appointment;
}

export interface ClientText {
  kind: TextKind;
  /** The visits as the words describe them. */
  visits: Appointment[];
  name: string;
  phone: string | null;
  message: string;
}

/** Nobody texts a deleted client, or promises them a barber who has left. */
export function canText(
  book: People,
  kind: TextKind,
  booking: Appointment,
): boolean {
  const client = book.clients.get(booking.clientId);
  return (
    !!client &&
    !client.deletedAt &&
    textIsTrue(kind, booking) &&
    (kind === 'cancellation' || !!book.members.get(booking.memberId)?.active)
  );
}

const threadOf = (booking: Appointment): string =>
  `${newsOf(booking)} ${booking.clientId} ${booking.seriesId ?? booking.id}`;

/** Soonest first, with one text for all the owed visits of a standing appointment. */
export function textsToSend(
  book: Omit<TextBook, 'shop'>,
  now: number,
): OwedText[] {
  const owed: Appointment[] = [];
  for (const booking of book.appointments.values()) {
    const kind = owedText(booking, now);
    if (kind && canText(book, kind, booking)) owed.push(booking);
  }
  const texts = new Map<string, OwedText>();
  for (const first of owed.sort(byStart)) {
    const thread = threadOf(first);
    const text = texts.get(thread);
    if (text) text.appointmentIds.push(first.id);
    else
      texts.set(thread, {
        kind: newsOf(first),
        appointmentIds: [first.id],
        first,
      });
  }
  return [...texts.values()];
}

/** The text that covers this visit: with the coming ones that were, or will be, told with it. */
export function textCovering(
  book: TextBook,
  booking: Appointment,
  now: number,
): OwedText {
  const kind = newsOf(booking);
  const mark = SENT_MARK[kind];
  const others = booking.seriesId
    ? [...book.appointments.values()].filter(
        (other) =>
          other.seriesId === booking.seriesId &&
          other.id !== booking.id &&
          threadOf(other) === threadOf(booking) &&
          other[mark] === booking[mark] &&
          other.textSkipped === booking.textSkipped &&
          Date.parse(other.start) > now &&
          canText(book, kind, other),
      )
    : [];
  const visits = [booking, ...others].sort(byStart);
  return {
    kind,
    appointmentIds: visits.map(({ id }) => id),
    first: visits[0] ?? booking,
  };
}

/** The words as they would be true now, or null if there is nothing to say. */
export function composeText(
  book: TextBook,
  { kind, appointmentIds }: TextRequest,
): ClientText | null {
  const [first, ...later] = appointmentIds
    .flatMap((id) => book.appointments.get(id) ?? [])
    .filter((booking) => canText(book, kind, booking))
    .sort(byStart);
  const client = first && book.clients.get(first.clientId);
  if (!client) return null;
  // One client must never read another's dates.
  const rest = later.filter(({ clientId }) => clientId === client.id);
  const visit = ({ start, memberId }: Appointment): Visit => ({
    start: Date.parse(start),
    barber: barberName(book, memberId),
  });
  return {
    kind,
    visits: [first, ...rest],
    name: client.name,
    phone: client.phone,
    message: messageFor(book.shop[TEMPLATE_OF[kind]], book.shop, client.name, [
      visit(first),
      ...rest.map(visit),
    ]),
  };
}
