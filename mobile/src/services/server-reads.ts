/** Reads that the cache cannot answer. */
import type { Page } from '@barbershop/rules/protocol';
import type { Records } from '@barbershop/rules/records';
import { QueryClient } from '@tanstack/react-query';
import { device } from '@/src/services/device';
import { useDevice } from '@/src/store/useDevice';

export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' } },
});

useDevice.subscribe((state, before) => {
  // Nothing that one member read may reach the next.
  if (state.book?.me.id !== before.book?.me.id) queryClient.clear();
  else if (state.online && !before.online) {
    void queryClient.refetchQueries({
      type: 'active',
      predicate: (query) => query.state.status === 'error',
    });
  }
});

type History = 'appointments' | 'absences' | 'payments' | 'ratings';

/** Fetches every page into the book, where screens find the rows like any other. */
export async function recall<T extends History>(
  table: T,
  query: Record<string, string>,
): Promise<true> {
  const { engine } = device;
  const rows: Records[T][] = [];
  let after: string | undefined;
  do {
    const page = await device.request<Page<Records[T]>>({
      method: 'GET',
      path: `/${table}`,
      query: { ...query, after },
    });
    rows.push(...page.items);
    after = page.next ?? undefined;
  } while (after);
  engine?.remember({ [table]: rows });
  return true;
}
