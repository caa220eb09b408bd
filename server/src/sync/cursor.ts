/** A device's place in its shop's history. Phones treat it as opaque. */
import type { History, Reader } from '../shops/session';

/** Where a reply that had `more` stopped. */
export interface Resume {
  /** The shop's revision at the first page, which the last one catches up to. */
  upTo: number;
  /** The index of the feed, and the last row sent from it. */
  feed: number;
  key: number;
  id: string;
}

export interface Cursor {
  /** The revision that the device holds in full; null during its first load. */
  since: number | null;
  resume?: Resume;
}

const PLACE = /^(\d{1,15})?(?::(\d{1,15}):(\d):(-?\d{1,15}):([a-z0-9/-]*))?$/;

/** A cursor is good for one membership of one life of the database. */
const prefixOf = ({ epoch, actor }: Reader & History): string =>
  `${epoch}:${actor.id}:`;

export function formatCursor(
  reader: Reader & History,
  { since, resume }: Cursor,
): string {
  const rest = resume
    ? `:${resume.upTo}:${resume.feed}:${resume.key}:${resume.id}`
    : '';
  return `${prefixOf(reader)}${since ?? ''}${rest}`;
}

/** Null if the device has to start afresh. */
export function parseCursor(
  reader: Reader & History,
  text: string | null,
): Cursor | null {
  const prefix = prefixOf(reader);
  if (!text?.startsWith(prefix)) return null;
  const [, since, upTo, feed, key, id = ''] =
    PLACE.exec(text.slice(prefix.length)) ?? [];
  const known = [since, upTo].filter(Boolean).map(Number);
  const canBeTold = (revision: number) =>
    revision >= reader.oldestRevision && revision <= reader.revision;
  if (known.length === 0 || !known.every(canBeTold)) return null;
  return {
    since: since ? Number(since) : null,
    resume: upTo
      ? { upTo: Number(upTo), feed: Number(feed), key: Number(key), id }
      : undefined,
  };
}
