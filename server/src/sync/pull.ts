/** What a device is missing, a page at a time. */
import { LIMITS } from '@barbershop/rules/limits';
import type { SyncReply } from '@barbershop/rules/protocol';
import { TABLES } from '@barbershop/rules/records';
import { addDays, dayOf, dayStart } from '@barbershop/rules/time';
import type { Context } from '../context';
import {
  type Caller,
  type History,
  type Reader,
  readerFor,
} from '../shops/session';
import { type Cursor, formatCursor, parseCursor } from './cursor';
import { CACHED, CHANGED, type Collected } from './feeds';

export const ROWS_PER_REPLY = 2000;

export type Pulled = Omit<SyncReply, 'results' | 'serverTime'>;

function cacheStart({ shop: { timeZone } }: Reader, now: number): number {
  return dayStart(addDays(dayOf(now, timeZone), -LIMITS.cacheDays), timeZone);
}

/** Fills the page, and returns the cursor that follows it. */
async function collect(
  reader: Reader & History,
  { since, resume }: Cursor,
  now: number,
  into: Collected,
): Promise<Cursor> {
  const upTo = resume?.upTo ?? reader.revision;
  const cachedFrom = cacheStart(reader, now);
  let limit = ROWS_PER_REPLY;
  for (const [index, feed] of (since === null ? CACHED : CHANGED).entries()) {
    if (resume && index < resume.feed) continue;
    const first = since === null ? feed.firstKey(cachedFrom) : since + 1;
    const start = index === resume?.feed ? resume : { key: first, id: '' };
    const { count, key, id } = await feed.collect(
      reader,
      { key: start.key, id: start.id, limit, cachedFrom },
      into,
    );
    limit -= count;
    if (limit === 0) return { since, resume: { upTo, feed: index, key, id } };
  }
  return { since: upTo };
}

function dropRemovalsOfPresentRows({ changes, removed }: Collected): void {
  for (const table of TABLES) {
    if (!removed[table]) continue;
    const ids = new Set(removed[table]);
    for (const { id } of changes[table] ?? []) ids.delete(id);
    if (ids.size > 0) removed[table] = [...ids];
    else delete removed[table];
  }
}

async function readPage(
  reader: Reader & History,
  text: string | null,
  now: number,
): Promise<Pulled> {
  const cursor = parseCursor(reader, text);
  const page: Collected = { changes: {}, removed: {} };
  const next = await collect(reader, cursor ?? { since: null }, now, page);
  dropRemovalsOfPresentRows(page);
  return {
    ...page,
    cursor: formatCursor(reader, next),
    // What changed while the pages were being read comes next.
    more: next.resume !== undefined || next.since !== reader.revision,
    reset: cursor === null,
  };
}

/** With nothing new, this costs one indexed statement and no transaction. */
export async function pull(
  { store, now }: Context,
  caller: Caller,
  cursor: string | null,
): Promise<{ shopId: string; page: Pulled }> {
  const reader = await readerFor(store.db, caller);
  const { shopId, revision } = reader;
  if (cursor === formatCursor(reader, { since: revision })) {
    const page = {
      changes: {},
      removed: {},
      cursor,
      more: false,
      reset: false,
    };
    return { shopId, page };
  }
  const page = await store.read(async (db) =>
    readPage(await readerFor(db, caller), cursor, now()),
  );
  return { shopId, page };
}
