/**
 * Client search. No index helps a database find parts of words, and scanning
 * the same texts in memory is many times as fast. The copy catches up with the
 * shop's revision before each search, so any server gives the same answer.
 */
import type { Page } from '@barbershop/rules/protocol';
import type { Client } from '@barbershop/rules/records';
import { matchesTerms, searchTerms } from '@barbershop/rules/search';
import { MINUTE } from '@barbershop/rules/time';
import { LRUCache } from 'lru-cache';
import { type Placeholders, prepared } from '../db/prepared';
import type { ClientRow } from '../db/tables';
import { type Position, toPage } from '../records/pages';
import type { History, Reader } from '../shops/session';
import { toClient } from './rows';

const CLIENTS_HELD = 200_000;
const HELD_FOR = 30 * MINUTE;
const IDS_PER_STEP = 10;

type Entry = Pick<ClientRow, 'id' | 'rev' | 'search' | 'deleted_at'>;

interface Directory {
  revision: number;
  byId: Map<string, Entry>;
  /** Without the deleted ones. */
  sorted: Entry[];
  /** Their texts, a line each, and where each line ends. */
  text: string;
  lineEnds: number[];
}

const readChanged = prepared(
  (db, $: Placeholders<{ shopId: string; since: number }>) =>
    db
      .selectFrom('clients')
      .select(['id', 'rev', 'search', 'deleted_at'])
      .where('shop_id', '=', $.shopId)
      .where('rev', '>', $.since),
);

const sortsBefore = (search: string, id: string, other: Entry): boolean =>
  search === other.search ? id < other.id : search < other.search;

/** Requests overlap, so `rows` may be older than what the directory holds. */
function takeIn(directory: Directory, rows: Entry[]): void {
  const { byId } = directory;
  let changed = false;
  for (const row of rows) {
    const known = byId.get(row.id);
    if (known && known.rev >= row.rev) continue;
    changed ||= row.search !== known?.search || row.deleted_at !== null;
    if (known) Object.assign(known, row);
    else byId.set(row.id, row);
  }
  if (!changed) return;
  // Starting from the old order leaves the sort almost nothing to do.
  const touched = rows.map(({ id }) => byId.get(id) as Entry);
  directory.sorted = [...new Set([...directory.sorted, ...touched])]
    .filter((entry) => entry.deleted_at === null)
    .sort((a, b) => (sortsBefore(a.search, a.id, b) ? -1 : 1));
  let end = -1;
  directory.text = directory.sorted.map(({ search }) => search).join('\n');
  directory.lineEnds = directory.sorted.map(
    ({ search }) => (end += search.length + 1),
  );
}

/** Looking through one long text is much faster than through many short ones. */
function* holding(
  { sorted, text, lineEnds }: Directory,
  term: string,
): Generator<Entry> {
  let at = text.indexOf(term);
  for (let line = 0; at >= 0 && line < sorted.length; line += 1) {
    const end = lineEnds[line] as number;
    if (at > end) continue;
    yield sorted[line] as Entry;
    at = text.indexOf(term, end + 1);
  }
}

async function readClients(reader: Reader, ids: string[]): Promise<Client[]> {
  if (ids.length === 0) return [];
  // Padded, so that lists of many lengths share a few prepared statements.
  const length = Math.ceil(ids.length / IDS_PER_STEP) * IDS_PER_STEP;
  const rows = await reader.db
    .selectFrom('clients')
    .selectAll()
    .where('shop_id', '=', reader.shopId)
    .where(
      'id',
      'in',
      Array.from({ length }, (_, at) => ids[at] ?? ''),
    )
    .execute();
  const byId = new Map(rows.map((row) => [row.id, toClient(row, reader)]));
  return ids
    .flatMap((id) => byId.get(id) ?? [])
    .filter((one) => !one.deletedAt);
}

export class ClientSearch {
  private readonly directories = new LRUCache<string, Directory>({
    maxSize: CLIENTS_HELD,
    sizeCalculation: ({ byId }) => byId.size + 1,
    ttl: HELD_FOR,
    ttlAutopurge: true,
  });

  async find(
    reader: Reader & History,
    query: string,
    position: Position<string>,
  ): Promise<Page<Client>> {
    const terms = searchTerms(query);
    const found: Entry[] = [];
    const [longest = ''] = [...terms].sort((a, b) => b.length - a.length);
    for (const entry of holding(await this.directoryOf(reader), longest)) {
      if (!matchesTerms(entry.search, terms)) continue;
      if (!sortsBefore(position.key, position.id, entry)) continue;
      if (found.push(entry) > position.limit) break;
    }
    const { items, next } = toPage(found, position, 'search', ({ id }) => id);
    return { items: await readClients(reader, items), next };
  }

  private async directoryOf(reader: Reader & History): Promise<Directory> {
    const { db, shopId, epoch, revision, foundedAt } = reader;
    // A purged shop's id can be taken again.
    const key = `${epoch} ${shopId} ${foundedAt}`;
    const directory = this.directories.get(key) ?? {
      revision: 0,
      byId: new Map(),
      sorted: [],
      text: '',
      lineEnds: [],
    };
    if (directory.revision >= revision) return directory;
    takeIn(
      directory,
      await readChanged(db, { shopId, since: directory.revision }),
    );
    directory.revision = Math.max(directory.revision, revision);
    // The cache weighs a value only when it is added.
    this.directories.delete(key);
    this.directories.set(key, directory);
    return directory;
  }
}
