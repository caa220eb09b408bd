import type { Client } from '@barbershop/rules/records';
import {
  matchesTerms,
  searchTerms,
  searchText,
} from '@barbershop/rules/search';
import type { Book } from '@barbershop/sync/book';
import { compareText } from '@/src/lib/lookups';
import { memoizeOn } from '@/src/lib/memoize';

const entryFor = memoizeOn((client: Client) => ({
  client,
  text: searchText(client),
}));

const indexOf = memoizeOn((clients: Book['clients']) =>
  [...clients.values()]
    .filter((client) => !client.deletedAt)
    .map(entryFor)
    .sort((a, b) => compareText(a.text, b.text)),
);

/** Matching clients by name, those with a word that starts as typed first. All for no query. */
export function searchClients(
  clients: Book['clients'],
  query: string,
): Client[] {
  const terms = searchTerms(query);
  const [first = ''] = terms;
  const laterWord = ` ${first}`;
  const leading: Client[] = [];
  const others: Client[] = [];
  for (const { client, text } of indexOf(clients)) {
    if (!matchesTerms(text, terms)) continue;
    (text.startsWith(first) || text.includes(laterWord)
      ? leading
      : others
    ).push(client);
  }
  return leading.concat(others);
}
