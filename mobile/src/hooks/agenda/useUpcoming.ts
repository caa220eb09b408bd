import type { Appointment, Client } from '@barbershop/rules/records';
import { iso } from '@barbershop/rules/time';
import { useBook } from '@/src/hooks/useBook';
import { useNow } from '@/src/hooks/useNow';
import { searchClients } from '@/src/lib/client-search';
import { visitsByClient } from '@/src/lib/lookups';

const MOST_SHOWN = 8;

export interface Match {
  client: Client;
  upcoming: Appointment[];
}

/** Matching clients, those with a booking still to come first. */
export function useUpcoming(query: string): { matches: Match[]; more: number } {
  const clients = useBook((book) => book.clients);
  const visits = useBook((book) => visitsByClient(book.appointments));
  const from = iso(useNow());
  const found = (query.trim() ? searchClients(clients, query) : []).map(
    (client) => ({
      client,
      upcoming: visits.get(client.id)?.filter(({ end }) => end > from) ?? [],
    }),
  );
  return {
    matches: [
      ...found.filter(({ upcoming }) => upcoming.length),
      ...found.filter(({ upcoming }) => !upcoming.length),
    ].slice(0, MOST_SHOWN),
    more: Math.max(0, found.length - MOST_SHOWN),
  };
}
