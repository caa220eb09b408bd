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

type Entry = ReturnType<typeof entryFor>;

const indexOf = memoizeOn((clients: Book['clients']) => {
  const all = [...clients.values()]
    .filter((client) => !client.deletedAt)
    .map(entryFor)
    .sort((a, b) => compareText(a.text, b.text));
  return {
    all,
    everyone: all.map(({ client }) => client),
    last: { terms: [] as string[], found: all },
  };
});

/** A keystroke mostly narrows the last search, so only its matches are read again. */
function matching(clients: Book['clients'], terms: string[]): Entry[] {
  const index = indexOf(clients);
  const narrows = matchesTerms(terms.join(' '), index.last.terms);
  const found = (narrows ? index.last.found : index.all).filter(({ text }) =>
    matchesTerms(text, terms),
  );
  index.last = { terms, found };
  return found;
}

/** Matching clients by name, those with a word that starts as typed first. All for no query. */
export function searchClients(
  clients: Book['clients'],
  query: string,
): Client[] {
  const terms = searchTerms(query);
  const [first] = terms;
  if (first === undefined) return indexOf(clients).everyone;
  const laterWord = ` ${first}`;
  const leading: Client[] = [];
  const others: Client[] = [];
  for (const { client, text } of matching(clients, terms)) {
    (text.startsWith(first) || text.includes(laterWord)
      ? leading
      : others
    ).push(client);
  }
  return leading.concat(others);
}
