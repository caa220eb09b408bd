import type { Payment } from '@barbershop/rules/records';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { Banner } from '@/src/components/common/Banner';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { HeroCard } from '@/src/components/common/HeroCard';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { t } from '@/src/i18n';
import { appointmentHref } from '@/src/lib/appointment-href';
import { barberName } from '@/src/lib/lookups';
import { paidLines, payerName } from '@/src/lib/takings';
import { Fact } from '@/src/components/common/Fact';

export function Receipt({ payment }: { payment: Payment }): ReactElement {
  const format = useFormat();
  const payer = useBook((book) => payerName(book, payment));
  const barber = useBook((book) => barberName(book, payment.memberId));
  const booking = useBook((book) =>
    book.appointments.get(payment.appointmentId ?? ''),
  );
  const { total, method, paidAt, voided } = payment;
  return (
    <>
      {voided && (
        <Banner
          wrap
          tone="bad"
          icon={Ban}
          text={t('finance.payment.notCounted')}
        />
      )}
      <HeroCard
        label={t('finance.total')}
        value={format.money(total)}
        detail={`${format.date(paidAt, 'EEE d MMM yyyy')} · ${format.time(paidAt)}`}
      />
      <Card>
        {paidLines(payment).map(({ name, price }, index) => (
          <Fact key={index} label={name} value={format.money(price)} />
        ))}
      </Card>
      <Card>
        <Fact label={t('finance.client')} value={payer} />
        <Fact label={t('finance.barber')} value={barber} />
        <Fact
          label={t('finance.paidBy')}
          value={t(`finance.method.${method}`)}
        />
      </Card>
      {booking && (
        <Button
          kind="secondary"
          label={t('finance.payment.appointment')}
          onPress={() => router.dismissTo(appointmentHref(booking.id))}
        />
      )}
    </>
  );
}
