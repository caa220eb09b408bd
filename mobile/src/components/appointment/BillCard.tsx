import { negate, sumAmounts } from '@barbershop/rules/money';
import type { Appointment, Payment } from '@barbershop/rules/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/src/components/common/Banner';
import { Card } from '@/src/components/common/Card';
import { Section } from '@/src/components/common/Section';
import { useReceipt } from '@/src/hooks/appointment/useReceipt';
import { useBook } from '@/src/hooks/useBook';
import { t } from '@/src/i18n';
import { BillLines } from './BillLines';
import { RatingLine } from './RatingLine';

interface Props {
  booking: Appointment;
  unpaid: boolean;
}

const paidLines = ({ items, discount, tip }: Payment) => [
  ...items,
  ...[
    { name: t('appointment.discount'), price: negate(discount) },
    { name: t('appointment.tip'), price: tip },
  ].filter(({ price }) => Number(price) !== 0),
];

/** What was paid; until then, the services at today's prices. */
export function BillCard({ booking, unpaid }: Props): ReactElement | null {
  const { payment, rating, outOfReach } = useReceipt(booking);
  const offered = useBook((book) => book.services);
  const currency = useBook((book) => book.shop.currency);
  if (payment) {
    return (
      <Section title={t('appointment.payment')}>
        <Card onPress={() => router.push(`/payment/${payment.id}`)}>
          <BillLines
            lines={paidLines(payment)}
            totalLabel={t(`appointment.paid.${payment.method}`)}
            total={payment.total}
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
  if (booking.status === 'completed' && !unpaid) return null;
  const services = booking.serviceIds.flatMap((id) => offered.get(id) ?? []);
  const prices = services.map(({ price }) => price);
  return (
    <Section title={t('appointment.services')}>
      <Card>
        {unpaid && <Banner wrap tone="warn" text={t('appointment.voided')} />}
        <BillLines
          lines={services}
          totalLabel={t('appointment.total')}
          total={sumAmounts(prices, currency)}
        />
        {rating && <RatingLine rating={rating} />}
      </Card>
    </Section>
  );
}
