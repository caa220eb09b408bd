import {
  matchesTerms,
  searchTerms,
  searchText,
} from '@barbershop/rules/search';
import fc from 'fast-check';
import { searchClients } from '@/src/lib/client-search';

const words = (maxLength) =>
  fc.string({ unit: fc.constantFrom(...'abÁ 15'), maxLength });

test('a search finds the same clients whatever was searched before it', () => {
  fc.assert(
    fc.property(
      fc.array(words(6), { maxLength: 20 }),
      fc.array(words(4), { minLength: 1, maxLength: 6 }),
      (names, queries) => {
        const rows = names.map((name, n) => ({
          id: String(n),
          name,
          phone: n % 2 ? `+1555${n}` : null,
          deletedAt: n === 3 ? '2027-01-01T00:00:00.000Z' : null,
        }));
        const clients = new Map(rows.map((row) => [row.id, row]));
        const keystrokes = queries.flatMap((query) =>
          [...query].map((_, end) => query.slice(0, end + 1)),
        );
        for (const typed of keystrokes) {
          const expected = rows.filter(
            (row) =>
              !row.deletedAt &&
              matchesTerms(searchText(row), searchTerms(typed)),
          );
          expect(new Set(searchClients(clients, typed))).toEqual(
            new Set(expected),
          );
        }
      },
    ),
    { seed: 7, numRuns: 200 },
  );
});
