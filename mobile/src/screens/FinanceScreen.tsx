import { formatDay } from '@barbershop/rules/dates';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/common/Button';
import { Screen } from '@/src/components/common/Screen';
import { BarberFilter } from '@/src/components/finance/BarberFilter';
import { IncomeCard } from '@/src/components/finance/IncomeCard';
import { PaymentList } from '@/src/components/finance/PaymentList';
import { useFinance } from '@/src/hooks/finance/useFinance';
import { t } from '@/src/i18n';

export function FinanceScreen(): ReactElement {
  const { book, today, barbers, barber, filterBy, payments, ...income } =
    useFinance();
  const hasTeam = barbers.length > 1;
  return (
    <Screen
      scroll={false}
      title={t('common.tabs.finance')}
      subtitle={formatDay(today, 'EEEE d MMMM')}
      footer={
        <Button
          icon={Plus}
          label={t('finance.walkInSale')}
          onPress={() =>
            router.push({
              pathname: '/charge',
              params: barber && { memberId: barber.id },
            })
          }
        />
      }
    >
      <PaymentList book={book} payments={payments} showBarbers={hasTeam}>
        <IncomeCard barber={barber} {...income} />
        {hasTeam && <BarberFilter {...{ barbers, barber, filterBy }} />}
      </PaymentList>
    </Screen>
  );
}
