import type { Appointment } from '@barbershop/rules/records';
import { isFinal } from '@barbershop/rules/status';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/src/components/common/Banner';
import { Card } from '@/src/components/common/Card';
import { Section } from '@/src/components/common/Section';
import { useReceipt } from '@/src/hooks/appointment/useReceipt';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { t } from '@/src/i18n';
import { priceOf } from '@/src/lib/booking/wording';
import { paidLines } from '@/src/lib/takings';
import { BillLines } from './BillLines';
import { RatingLine } from './RatingLine';

interface Props {
  booking: Appointment;
  unpaid: boolean;
}

/** What was paid; until then, what makes up the price. */
export function BillCard({ booking, unpaid }: Props): ReactElement | null {
  const { payment, rating, outOfReach } = useReceipt(booking);
  const format = useFormat();
  const offered = useBook((book) => book.services);
  const total = useBook((book) => priceOf(book, booking.serviceIds));
  if (payment) {
    return (
      <Section title={t('appointment.payment')}>
        <Card onPress={() => router.push(`/payment/${payment.id}`)}>
          <BillLines
            lines={paidLines(payment)}
            totalLabel={t(`appointment.paid.${payment.method}`)}
            total={format.money(payment.total)}
          />
          {rating && <RatingLine rating={rating} />}
        </Card>
      </Section>
    );
  }
  if (outOfReach)
    return (
      <Banner wrap tone="neutral" text={t('appointment.paymentOffline')} />
    );
  const itemised = !isFinal(booking.status) && booking.serviceIds.length > 1;
  if (!itemised && !unpaid) return null;
  const services = booking.serviceIds.flatMap((id) => offered.get(id) ?? []);
  return (
    <Section title={t('appointment.services')}>
      <Card>
        {unpaid && <Banner wrap tone="warn" text={t('appointment.voided')} />}
        <BillLines
          lines={services}
          totalLabel={t('appointment.total')}
          total={total}
        />
        {rating && <RatingLine rating={rating} />}
      </Card>
    </Section>
  );
}
