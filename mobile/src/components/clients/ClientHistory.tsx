import type { Book } from '@barbershop/sync/book';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/src/components/common/Banner';
import { Loading } from '@/src/components/common/Loading';
import { Section } from '@/src/components/common/Section';
import { Text } from '@/src/components/common/Text';
import { RecordList } from '@/src/components/common/RecordList';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';
import type { Coverage } from '@/src/hooks/useServerRead';
import { t } from '@/src/i18n';
import type { HistoryEntry } from '@/src/lib/client-history';
import { HistoryRow } from './HistoryRow';

interface Props {
  book: Book;
  history: HistoryEntry[];
  coverage: Coverage;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

export function ClientHistory({
  book,
  history,
  coverage,
  children,
}: Props): ReactElement {
  const whose = book.me.role === 'owner' ? 'history' : 'myHistory';
  return (
    <RecordList
      data={history}
      ListHeaderComponent={
        <View style={styles.head}>
          {children}
          <Section title={t(`clients.detail.${whose}`)}>
            {coverage === 'offline' && (
              <Banner
                wrap
                tone="warn"
                icon={WifiOff}
                text={t('clients.detail.recentOnly')}
              />
            )}
            {coverage === 'ready' && history.length === 0 && (
              <Text color="soft" style={styles.none}>
                {t('clients.noVisits')}
              </Text>
            )}
          </Section>
        </View>
      }
      ListFooterComponent={coverage === 'loading' ? <Loading /> : null}
      renderItem={({ item }) => <HistoryRow book={book} entry={item} />}
    />
  );
}

const styles = StyleSheet.create({
  head: {
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  none: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.lg },
});
