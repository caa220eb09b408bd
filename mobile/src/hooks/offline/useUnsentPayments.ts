import { setStringAsync } from 'expo-clipboard';
import { t } from '@/src/i18n';
import { paymentWords, whenIn } from '@/src/lib/change-words';
import { confirm } from '@/src/lib/dialog';
import { toast, toastError } from '@/src/lib/toast';
import { device } from '@/src/services/device';
import { useDevice } from '@/src/store/useDevice';

interface UnsentPayments {
  lines: { what: string; detail: string }[];
  copy: () => void;
  forget: () => void;
}

async function forget(): Promise<void> {
  const sure = await confirm({
    title: t('offline.ended.confirmTitle'),
    message: t('offline.ended.confirmMessage'),
    confirmLabel: t('offline.ended.confirm'),
    danger: true,
  });
  if (sure) await device.forgetMembership();
}

export function useUnsentPayments(): UnsentPayments {
  const payments = useDevice((state) => state.unsentPayments);
  // Signing out drops the cache, and with it the shop's zone and currency.
  const book = useDevice((state) => state.book);
  const lines = payments.map((payment) => {
    const { what, details } = paymentWords(book, payment);
    const { paidAt } = payment;
    const when =
      paidAt &&
      (book ? whenIn(book, paidAt) : new Date(paidAt).toLocaleString());
    return { what, detail: [when, ...details].join(' · ') };
  });
  const text = lines
    .map(({ what, detail }) => `${what} · ${detail}`)
    .join('\n');
  return {
    lines,
    copy: () =>
      void setStringAsync(text).then(
        (copied) =>
          copied ? toast(t('offline.ended.copied')) : toastError(null),
        toastError,
      ),
    forget: () => void forget().catch(toastError),
  };
}
