/** Lists, a page at a time, in the order of one column and then the id. */
import { LIMITS } from '@barbershop/rules/limits';
import type { Page } from '@barbershop/rules/protocol';
import { invalid } from '@barbershop/rules/refusal';
import { id, instant } from '@barbershop/rules/schemas/fields';
import { DAY, type Span } from '@barbershop/rules/time';
import { type Expression, sql, type SqlBool } from 'kysely';
import { z } from 'zod';

export const pageQuery = z.object({
  after: z.string().max(4000).optional().describe('The last page’s `next`'),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageRows).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export const rangeQuery = pageQuery.extend({
  from: instant.optional(),
  to: instant.optional(),
});

export const pageOf = (item: z.ZodType): { 200: z.ZodType } => ({
  200: z.object({ items: z.array(item), next: z.string().nullable() }),
});

/** Beyond every instant that the API accepts, on either side. */
export const FAR = 1e14;

export function rangeOf({ from, to }: z.output<typeof rangeQuery>): Span {
  const start = from ? Date.parse(from) : -FAR;
  const end = to ? Date.parse(to) : FAR;
  if (end < start) throw invalid('"to" must not be before "from"', 'to');
  if (from && to && end - start > LIMITS.rangeDays * DAY) {
    throw invalid(`Ask for at most ${LIMITS.rangeDays} days at a time`, 'to');
  }
  return { start, end };
}

/** A page holds up to `limit` rows that sort after `key` and `id`. */
export interface Position<Key> {
  key: Key;
  id: string;
  limit: number;
}

function positionOf<Key>(
  { after, limit = LIMITS.pageRows }: PageQuery,
  first: Key,
  key: z.ZodType<Key>,
): Position<Key> {
  if (!after) return { key: first, id: '', limit };
  try {
    const json = Buffer.from(after, 'base64url').toString();
    const last = JSON.parse(json) as unknown[];
    return { key: key.parse(last[0]), id: id.parse(last[1]), limit };
  } catch {
    throw invalid('"after" must be the "next" of an earlier page', 'after');
  }
}

const timeKey = z.int();
const textKey = z.string().refine((text) => !text.includes('\0'));

/** The first page starts at `earliest`, which is included. */
export const timePosition = (
  query: PageQuery,
  earliest = -FAR,
): Position<number> => {
  const position = positionOf(query, earliest, timeKey);
  return { ...position, key: Math.max(position.key, earliest) };
};

export const textPosition = (query: PageQuery): Position<string> =>
  positionOf(query, '', textKey);

export const sortsAfter = (
  key: Expression<unknown>,
  position: { key: unknown; id: unknown },
): Expression<SqlBool> => sql`(${key}, id) > (${position.key}, ${position.id})`;

/** `rows` were read with a limit one above the page's, to see if more follow. */
export function toPage<Row extends { id: string }, Item>(
  rows: Row[],
  { limit }: Position<unknown>,
  column: keyof Row,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    next: last
      ? Buffer.from(JSON.stringify([last[column], last.id])).toString(
          'base64url',
        )
      : null,
  };
}
