/** A saved change in words, with enough detail to make it again. */
import { addUp } from '@barbershop/rules/payments';
import type { Instant } from '@barbershop/rules/records';
import type { NewPayment } from '@barbershop/rules/schemas/payments';
import type { Book } from '@barbershop/sync/book';
import type { Change } from '@barbershop/sync/change';
import { t } from '@/src/i18n';
import { formatFor } from '@/src/lib/format';
import { barberName, serviceNames } from '@/src/lib/lookups';

export interface ChangeWords {
  what: string;
  details: string[];
}

type Detail = string | false | null | undefined;

const words = (what: string, ...details: Detail[]): ChangeWords => ({
  what: what.trim(),
  details: details.filter((detail): detail is string => !!detail),
});

/** `Tue 9 Feb, 10:00` */
export function whenIn(book: Pick<Book, 'shop'>, at: Instant): string {
  const format = formatFor(book.shop);
  return `${format.date(at)}, ${format.time(at)}`;
}

const nameOf = (book: Book, clientId?: string | null): string =>
  book.clients.get(clientId ?? '')?.name ?? t('offline.change.someone');

/** With no book the currency is unknown, and the amounts stay as they were saved. */
export function paymentWords(
  book: Book | null,
  payment: NewPayment,
): ChangeWords {
  const money = book ? formatFor(book.shop).money : String;
  const { tip = '', discount = '', appointmentId } = payment;
  const details = [
    ...payment.items.map(({ name, price }) => `${name} ${money(price)}`),
    Number(discount) > 0 &&
      t('offline.change.discount', { amount: money(discount) }),
    Number(tip) > 0 && t('offline.change.tip', { amount: money(tip) }),
    t(`finance.method.${payment.method}`),
  ];
  if (!book) return words(t('offline.change.payment'), ...details);
  const total = money(addUp(payment, book.shop.currency).total);
  const clientId =
    payment.clientId ?? book.appointments.get(appointmentId ?? '')?.clientId;
  return words(
    clientId || appointmentId
      ? t('offline.change.charge', { client: nameOf(book, clientId), total })
      : t('offline.change.walkIn', { total }),
    ...details,
  );
}

function appointmentWords(
  book: Book,
  change: Change & { table: 'appointments' },
): ChangeWords {
  if ('create' in change) {
    const { clientId, start, serviceIds, memberId, notes } = change.create;
    return words(
      t('offline.change.book', {
        client: nameOf(book, clientId),
        when: whenIn(book, start),
      }),
      serviceNames(book, serviceIds),
      barberName(book, memberId),
      notes,
    );
  }
  const booking = book.appointments.get(change.id);
  const client = nameOf(book, booking?.clientId);
  const bookedFor = booking && whenIn(book, booking.start);
  if ('undo' in change) {
    const status = t(`common.status.${change.undo}`);
    return words(t('offline.change.undo', { client, status }), bookedFor);
  }
  const { start, status, memberId, serviceIds, notes } = change.patch;
  const edits = [
    memberId && barberName(book, memberId),
    serviceIds && serviceNames(book, serviceIds),
    notes,
  ];
  if (start) {
    const when = whenIn(book, start);
    return words(t('offline.change.move', { client, when }), ...edits);
  }
  return words(
    status
      ? t('offline.change.status', {
          client,
          status: t(`common.status.${status}`),
        })
      : t('offline.change.editBooking', { client }),
    bookedFor,
    ...edits,
  );
}

interface Typed {
  name?: string;
  displayName?: string;
  label?: string;
  phone?: string | null;
  preferences?: string;
  price?: string;
  start?: Instant;
  end?: Instant;
}

const labelOf = (row: Typed | undefined): string | undefined =>
  row?.name ?? row?.displayName ?? row?.label;

export function changeWords(book: Book, change: Change): ChangeWords {
  if (change.table === 'appointments') return appointmentWords(book, change);
  if (change.table === 'shops') return words(t('offline.change.shop'));
  if (change.table === 'payments') {
    if ('create' in change) return paymentWords(book, change.create);
    const payment = book.payments.get(change.id);
    return words(
      t('offline.change.void'),
      payment && formatFor(book.shop).money(payment.total),
      payment && whenIn(book, payment.paidAt),
    );
  }
  const [verb, typed]: ['create' | 'patch' | 'remove', Typed] =
    'create' in change
      ? ['create', change.create]
      : 'patch' in change
        ? ['patch', change.patch]
        : ['remove', {}];
  const name = labelOf(book[change.table].get(change.id)) ?? labelOf(typed);
  return words(
    t(`offline.change.${change.table}.${verb}`, { name: name ?? '' }),
    labelOf(typed) !== name && labelOf(typed),
    typed.phone,
    typed.preferences,
    typed.price && formatFor(book.shop).money(typed.price),
    [typed.start, typed.end]
      .flatMap((at) => (at ? whenIn(book, at) : []))
      .join(' – '),
  );
}
