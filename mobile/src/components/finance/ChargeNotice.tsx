import type { Appointment } from '@barbershop/rules/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/src/components/common/Banner';
import { useBook } from '@/src/hooks/useBook';
import { t } from '@/src/i18n';
import { paymentByAppointment } from '@/src/lib/lookups';

/** Says why this booking cannot be charged, and where to go instead. */
export function ChargeNotice({
  booking: { id, status, memberId, clientId },
}: {
  booking: Appointment;
}): ReactElement | null {
  const paid = useBook((book) => paymentByAppointment(book.payments).get(id));
  if (paid) {
    return (
      <Banner
        wrap
        tone="warn"
        text={t('finance.charge.alreadyPaid')}
        action={t('finance.charge.view')}
        onPress={() => router.push(`/payment/${paid.id}`)}
      />
    );
  }
  if (status !== 'cancelled' && status !== 'no_show') return null;
  return (
    <Banner
      wrap
      tone="warn"
      text={t(`finance.charge.${status}`)}
      action={t('finance.walkInSale')}
      onPress={() =>
        router.replace({ pathname: '/charge', params: { memberId, clientId } })
      }
    />
  );
}
