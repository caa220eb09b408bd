import type { Book } from '@barbershop/sync/book';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Client } from '@barbershop/rules/records';
import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { SearchField } from '@/src/components/common/SearchField';
import { SPACE } from '@/src/constants/theme';
import { t } from '@/src/i18n';
import { searchClients } from '@/src/lib/client-search';
import { ClientRow } from './ClientRow';

interface Props extends Pick<Book, 'clients' | 'shop'> {
  query: string;
  onQuery: (query: string) => void;
  onPick: (id: string) => void;
  /** Shown when nobody matches. */
  empty: ReactElement;
}

export function ClientSearch({
  clients,
  shop,
  query,
  onQuery,
  onPick,
  empty,
}: Props): ReactElement {
  const list = useRef<FlashListRef<Client>>(null);
  return (
    <>
      <SearchField
        label={t('clients.search')}
        value={query}
        onChangeText={(typed) => {
          list.current?.scrollToTop();
          onQuery(typed);
        }}
        style={styles.search}
      />
      <FlashList
        ref={list}
        data={searchClients(clients, query)}
        keyExtractor={(client) => client.id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={empty}
        renderItem={({ item }) => (
          <ClientRow client={item} shop={shop} onPick={onPick} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
