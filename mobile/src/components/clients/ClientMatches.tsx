import type { Client } from '@barbershop/rules/records';
import type { Book } from '@barbershop/sync/book';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { RecordList } from '@/src/components/common/RecordList';
import { searchClients } from '@/src/lib/client-search';
import { ClientRow } from './ClientRow';

export interface MatchesProps extends Pick<Book, 'clients' | 'shop'> {
  onPick: (id: string) => void;
  /** What to show when nobody matches. */
  renderEmpty: (query: string) => ReactElement;
}

export function ClientMatches({
  clients,
  shop,
  query,
  onPick,
  renderEmpty,
}: MatchesProps & { query: string }): ReactElement {
  const list = useRef<FlashListRef<Client>>(null);
  useLayoutEffect(() => list.current?.scrollToTop(), [query]);
  return (
    <RecordList
      ref={list}
      data={searchClients(clients, query)}
      ListEmptyComponent={renderEmpty(query)}
      renderItem={({ item }) => (
        <ClientRow client={item} shop={shop} onPick={onPick} />
      )}
    />
  );
}
