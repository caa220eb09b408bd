import type { Payment } from '@barbershop/rules/records';
import { useLocalSearchParams } from 'expo-router';
import { useBook, useIsOwner } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { t } from '@/src/i18n';
import { confirm } from '@/src/lib/dialog';
import { toast, toastError } from '@/src/lib/toast';
import { save } from '@/src/services/device';

interface PaymentDetail {
  payment: Payment | undefined;
  /** Null unless this user may void it. */
  askToVoid: (() => void) | null;
}

async function voidAfterAsking(id: string, total: string): Promise<void> {
  const sure = await confirm({
    title: t('finance.payment.voidTitle', { total }),
    message: t('finance.payment.voidMessage'),
    confirmLabel: t('finance.payment.void'),
    cancelLabel: t('finance.payment.keep'),
    danger: true,
  });
  if (!sure) return;
  await save([{ table: 'payments', id, patch: { voided: true } }]);
  toast(t('finance.payment.wasVoided'));
}

export function usePayment(): PaymentDetail {
  const { id } = useLocalSearchParams<{ id: string }>();
  const payment = useBook((book) => book.payments.get(id));
  const isOwner = useIsOwner();
  const format = useFormat();
  return {
    payment,
    askToVoid:
      isOwner && payment && !payment.voided
        ? () =>
            void voidAfterAsking(id, format.money(payment.total)).catch(
              toastError,
            )
        : null,
  };
}
