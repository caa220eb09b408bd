import type { Client } from '@barbershop/rules/records';
import type { Book } from '@barbershop/sync/book';
import { router, useLocalSearchParams } from 'expo-router';
import { useFocusedBook } from '@/src/hooks/useFocusedBook';
import { useServerRead, type Coverage } from '@/src/hooks/useServerRead';
import { t } from '@/src/i18n';
import { affectedBookings } from '@/src/lib/affected';
import { historyOf, type HistoryEntry } from '@/src/lib/client-history';
import { confirm } from '@/src/lib/dialog';
import { goBack } from '@/src/lib/navigation';
import { toast, toastError } from '@/src/lib/toast';
import { currentBook, now, save } from '@/src/services/device';
import { recall } from '@/src/services/server-reads';
import { useDevice } from '@/src/store/useDevice';

interface ClientDetail {
  book: Book;
  client: Client | undefined;
  history: HistoryEntry[];
  coverage: Coverage;
  askToDelete: () => void;
}

async function deleteAfterAsking({ id, name }: Client): Promise<void> {
  if (affectedBookings(currentBook(), now(), { clientId: id }).length > 0) {
    return router.push({
      pathname: '/affected',
      params: { clientId: id, leaving: '1' },
    });
  }
  const sure = await confirm({
    title: t('clients.remove.title', { name }),
    message: t('clients.remove.message'),
    confirmLabel: t('clients.remove.button'),
    danger: true,
  });
  if (!sure) return;
  await save([{ table: 'clients', id, remove: true }]);
  goBack();
  toast(t('clients.remove.done'));
}

export function useClientDetail(): ClientDetail {
  const { id: clientId } = useLocalSearchParams<{ id: string }>();
  const book = useFocusedBook();
  const client = book.clients.get(clientId);
  const online = useDevice((state) => state.online);
  const { status } = useServerRead({
    queryKey: ['client history', clientId, book.coveredFrom],
    queryFn: () =>
      Promise.all(
        (['appointments', 'payments', 'ratings'] as const).map((table) =>
          recall(table, { clientId }),
        ),
      ),
    enabled: !!client,
    staleTime: Infinity,
  });
  const cutOff = status === 'error' || !online;

  return {
    book,
    client,
    history: historyOf(book, clientId),
    coverage: status === 'success' ? 'ready' : cutOff ? 'offline' : 'loading',
    askToDelete: () => client && deleteAfterAsking(client).catch(toastError),
  };
}
