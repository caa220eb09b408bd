import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import { Charged } from '@/src/components/finance/Charged';
import { ChargeForm } from '@/src/components/finance/ChargeForm';
import { useCharge } from '@/src/hooks/finance/useCharge';
import { t } from '@/src/i18n';

export function ChargeScreen(): ReactElement {
  const { sale, missing, paymentId, payment } = useCharge();
  if (payment) return <Charged payment={payment} />;
  if (!missing) return <ChargeForm paymentId={paymentId} sale={sale} />;
  return (
    <Screen back title={t('finance.charge.title')}>
      <EmptyState
        icon={CalendarX}
        title={t('finance.charge.missing')}
        message={t('finance.charge.missingHint')}
      />
    </Screen>
  );
}
