import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import { Receipt } from '@/src/components/finance/Receipt';
import { usePayment } from '@/src/hooks/finance/usePayment';
import { t } from '@/src/i18n';

export function PaymentScreen(): ReactElement {
  const { payment, askToVoid } = usePayment();
  return (
    <Screen
      back
      title={t('finance.payment.title')}
      footer={
        askToVoid && (
          <Button
            kind="dangerGhost"
            label={t('finance.payment.void')}
            onPress={askToVoid}
          />
        )
      }
    >
      {payment ? (
        <Receipt payment={payment} />
      ) : (
        <EmptyState
          icon={Wallet}
          title={t('finance.payment.missing')}
          message={t('finance.payment.missingHint')}
        />
      )}
    </Screen>
  );
}
