import { showsConflict } from '@barbershop/rules/status';
import type { Book } from '@barbershop/sync/book';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StatusBadge } from '@/src/components/common/StatusBadge';
import { Text } from '@/src/components/common/Text';
import { PaymentRow } from '@/src/components/finance/PaymentRow';
import { RecordRow } from '@/src/components/common/RecordRow';
import { t } from '@/src/i18n';
import { appointmentHref } from '@/src/lib/appointment-href';
import type { HistoryEntry } from '@/src/lib/client-history';
import { formatFor } from '@/src/lib/format';
import { barberName, serviceNames } from '@/src/lib/lookups';
import { itemNames } from '@/src/lib/takings';

interface Props {
  book: Book;
  entry: HistoryEntry;
}

export function HistoryRow({ book, entry }: Props): ReactElement {
  const format = formatFor(book.shop);
  const date = format.date(entry.at, 'EEE d MMM yyyy');
  const timeWith = ({ memberId }: { memberId: string }): string =>
    `${format.time(entry.at)} · ${barberName(book, memberId)}`;

  if ('sale' in entry) {
    const { sale } = entry;
    return (
      <PaymentRow
        payment={sale}
        title={date}
        lines={[itemNames(sale), timeWith(sale)]}
      />
    );
  }
  const { booking, payment, rating } = entry.visit;
  return (
    <RecordRow
      title={date}
      lines={[
        payment ? itemNames(payment) : serviceNames(book, booking.serviceIds),
        timeWith(booking),
        rating
          ? `${t('clients.detail.stars', { count: rating.stars })} ${rating.note}`
          : '',
      ]}
      onPress={() => router.push(appointmentHref(booking.id))}
    >
      {payment && (
        <Text variant="item" tabular>
          {format.money(payment.total)}
        </Text>
      )}
      <StatusBadge
        status={showsConflict(booking) ? 'conflict' : booking.status}
      />
    </RecordRow>
  );
}
