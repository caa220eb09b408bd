/** The words beneath "Slot taken". */
import { holdsSlot, type SlotCode } from '@barbershop/rules/availability';
import { workingSpans } from '@barbershop/rules/hours';
import { daySpan, type Span } from '@barbershop/rules/time';
import { rowsWithin, type Book } from '@barbershop/sync/book';
import { t } from '@/src/i18n';
import { bookingsWithin } from '@/src/lib/agenda/bookings';
import { formatFor } from '@/src/lib/format';
import { barberName, clientName } from '@/src/lib/lookups';

export const slotReason = (code: SlotCode): string =>
  t(`booking.reason.${code}`);

/** With an `id`, that booking is not in its own way. */
interface WantedSlot extends Span {
  memberId: string;
  id?: string;
}

function otherBooking(book: Book, slot: WantedSlot): string | undefined {
  const other = bookingsWithin(book.appointments, slot).find(
    (row) =>
      row.memberId === slot.memberId && row.id !== slot.id && holdsSlot(row),
  );
  return (
    other &&
    t('booking.reason.bookedWith', {
      barber: barberName(book, slot.memberId),
      client: clientName(book, other.clientId),
      times: formatFor(book.shop).times(other),
    })
  );
}

function hoursThatDay(book: Book, slot: WantedSlot): string {
  const format = formatFor(book.shop);
  const day = daySpan(format.dayOf(slot.start), book.shop.timeZone);
  const barber = barberName(book, slot.memberId);
  const member = book.members.get(slot.memberId) ?? null;
  const times = workingSpans(book.shop, member, day).map(format.times);
  if (times.length)
    return t('booking.reason.hours', { barber, times: times.join(', ') });
  const date = format.date(slot.start);
  return workingSpans(book.shop, null, day).length
    ? t('booking.reason.offAllDay', { barber, date })
    : t('booking.reason.closedAllDay', { date });
}

function timeOff(book: Book, slot: WantedSlot): string | undefined {
  const absence = rowsWithin(book.absences, slot).find(
    ({ memberId }) => memberId === null || memberId === slot.memberId,
  );
  if (!absence) return undefined;
  const label = absence.label && ` (${absence.label})`;
  return absence.memberId
    ? t('booking.reason.away', {
        barber: barberName(book, slot.memberId),
        label,
      })
    : t('booking.reason.shopClosed', { label });
}

const EXPLAIN = {
  overlap: otherBooking,
  outside_hours: hoursThatDay,
  absence: timeOff,
};

/** Names what is in the way, as far as this phone knows it. */
export const explainSlot = (
  book: Book,
  code: SlotCode,
  slot: WantedSlot,
): string => EXPLAIN[code](book, slot) ?? slotReason(code);
