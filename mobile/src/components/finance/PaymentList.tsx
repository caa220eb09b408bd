import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/src/components/common/EmptyState';
import { RecordList } from '@/src/components/common/RecordList';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';
import type { Finance } from '@/src/hooks/finance/useFinance';
import { useFormat } from '@/src/hooks/useFormat';
import { t } from '@/src/i18n';
import { barberName } from '@/src/lib/lookups';
import { itemNames, payerName } from '@/src/lib/takings';
import { PaymentRow } from './PaymentRow';

interface Props extends Pick<Finance, 'book' | 'payments'> {
  showBarbers: boolean;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

export function PaymentList({
  book,
  payments,
  showBarbers,
  children,
}: Props): ReactElement {
  const format = useFormat();
  return (
    <RecordList
      data={payments}
      ListHeaderComponent={<View style={styles.head}>{children}</View>}
      ListEmptyComponent={
        <EmptyState
          icon={Wallet}
          title={t('finance.empty')}
          message={t('finance.emptyHint')}
        />
      }
      renderItem={({ item }) => (
        <PaymentRow
          payment={item}
          title={payerName(book, item)}
          lines={[
            itemNames(item),
            showBarbers
              ? `${format.time(item.paidAt)} · ${barberName(book, item.memberId)}`
              : format.time(item.paidAt),
          ]}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  head: { gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.sm },
});
