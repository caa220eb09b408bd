/** One membership's cache and outbox, kept in step with the server. */
import { LIMITS } from '@barbershop/rules/limits';
import type {
  Changes,
  SyncReply,
  SyncRequest,
} from '@barbershop/rules/protocol';
import { TABLES } from '@barbershop/rules/records';
import { DAY } from '@barbershop/rules/time';
import { BATCH_SIZE, nextBatch, type Batch } from './batch';
import { Draft, NO_ROWS, withDeltas, type Book } from './book';
import { Cache, type Snapshot } from './cache';
import { clientIn, type Change } from './change';
import { StorageFull, Unreachable } from './errors';
import { Outbox, type NotSaved } from './outbox';
import { checkAndStamp, overlay } from './overlay';
import { Pacer } from './pacer';
import type { Ports } from './ports';
import { Queue } from './queue';
import { refusedWith, type Session } from './session';
import { settle, type Notice } from './settle';
import { Verdicts, type Verdict } from './verdicts';

const POLL_SECONDS = 25;
const REPLY_MS = 10_000;
const SNAPSHOT_MS = 60_000;

export interface SyncState {
  /** The server's rows with the outbox laid over them; null before the first sync. */
  book: Book | null;
  online: boolean;
  /** The ids of the records with pending changes. */
  unsynced: ReadonlySet<string>;
  notSaved: NotSaved[];
}

export interface Listener {
  changed(state: SyncState): void;
  noticed(notice: Notice): void;
  /** The membership is over. */
  ended(): void;
}

export interface SaveOptions {
  /** The server may still refuse all the changes, for a short while. */
  awaitVerdict?: boolean;
  /** Runs in the turn that shows the stored changes, so that one render draws both. */
  onShown?: () => void;
}

export interface Saved {
  verdict: Promise<Verdict>;
}

export class Engine {
  state: SyncState = {
    book: null,
    online: true,
    unsynced: new Set(),
    notSaved: [],
  };
  readonly outbox: Outbox;
  readonly pacer: Pacer;
  private readonly cache: Cache;
  private readonly verdicts: Verdicts;
  private readonly writes = new Queue();
  private known: Snapshot = {
    tables: NO_ROWS,
    position: {
      cursor: null,
      coveredFrom: 0,
      allClients: true,
      clockOffset: 0,
    },
  };
  /** An exchange whose pages have not all arrived. Nothing shows until they have. */
  private partial: { batch: Batch; pages: SyncReply[] } | null = null;
  private room = BATCH_SIZE;
  private stopped = false;

  constructor(
    private readonly ports: Ports,
    private readonly session: Pick<Session, 'request'>,
    readonly memberId: string,
    private readonly listener: Listener,
  ) {
    this.outbox = new Outbox(ports.storage, memberId);
    this.cache = new Cache(ports.storage, memberId, {
      now: () => this.now(),
      clientIds: () =>
        this.outbox.pending.flatMap(({ change }) => clientIn(change) ?? []),
    });
    this.verdicts = new Verdicts(ports.clock);
    this.pacer = new Pacer(ports.clock, {
      hasWork: () =>
        this.outbox.entries.some((entry) => entry.pending.length > 0),
      exchange: (longPoll) => this.exchange(longPoll),
      failed: (error) => this.failed(error),
    });
  }

  async start(): Promise<void> {
    await this.outbox.load();
    this.known = (await this.cache.load()) ?? this.known;
    if (this.stopped) return;
    this.publish(true);
    this.pacer.start();
  }

  /** Resolves when nothing more will be written. */
  stop(): Promise<void> {
    this.stopped = true;
    this.pacer.stop();
    this.verdicts.giveUp();
    return this.writes.run(async () => undefined);
  }

  /** The server's time, as last learnt. */
  now(): number {
    return this.ports.clock.now() + this.known.position.clockOffset;
  }

  /**
   * Checks the changes, stores them together and shows them. It throws a
   * `Refusal` or `StorageFull`, and then nothing has changed.
   */
  save(
    changes: Change[],
    { awaitVerdict, onShown }: SaveOptions = {},
  ): Promise<Saved> {
    return this.writes.run(async () => {
      const { book, online } = this.state;
      if (!book || this.stopped) throw new Unreachable();
      const [first, ...rest] = checkAndStamp(
        book,
        this.memberId,
        changes,
        this.now(),
      ).map((stamped) => ({ ...stamped, opId: this.ports.newId() }));
      if (!first) return { verdict: Promise.resolve(null) };
      const entry = await this.withRoom(() =>
        this.outbox.append([first, ...rest]),
      );
      const verdict =
        awaitVerdict && online
          ? this.verdicts.await(entry)
          : Promise.resolve(null);
      this.publish(this.state.online);
      this.pacer.wake();
      onShown?.();
      await this.cache.keepNeededClients(this.known);
      return { verdict };
    });
  }

  dismiss(opId: string): Promise<void> {
    return this.writes.run(async () => {
      const entry = this.outbox.entries.find(({ refused }) =>
        refused.some((loss) => loss.opId === opId),
      );
      if (!entry || this.stopped) return;
      entry.refused = entry.refused.filter((loss) => loss.opId !== opId);
      this.publish(this.state.online);
      await this.outbox.store(entry);
    });
  }

  /** Holds records from before the cache's window, read on demand, until the app closes. */
  remember(older: Changes): void {
    const draft = new Draft(this.known.tables);
    for (const table of TABLES) {
      for (const row of older[table] ?? []) {
        if (!draft.tables[table].has(row.id)) draft.put(table, row);
      }
    }
    this.known = { ...this.known, tables: draft.tables };
    this.publish(this.state.online);
  }

  private async withRoom<Result>(
    write: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await write();
    } catch {
      if (await this.cache.giveWay(this.known)) return this.withRoom(write);
      throw new StorageFull();
    }
  }

  private async exchange(longPoll: AbortSignal | null): Promise<void> {
    const batch =
      this.partial?.batch ??
      nextBatch(
        this.outbox.entries,
        (entry) => this.verdicts.has(entry),
        this.room,
      );
    let pages = this.partial?.pages ?? [];
    let last = pages[pages.length - 1];
    while (!last || last.more) {
      const cursor = last?.cursor ?? this.known.position.cursor;
      const hold = longPoll && !last;
      const body: SyncRequest = {
        cursor,
        memberId: this.memberId,
        ops: last ? [] : batch.ops,
      };
      last = await this.session.request<SyncReply>({
        method: 'POST',
        path: '/sync',
        body: hold ? { ...body, wait: POLL_SECONDS } : body,
        signal: hold ? longPoll : undefined,
        timeoutMs:
          !cursor || last
            ? SNAPSHOT_MS
            : REPLY_MS + (hold ? POLL_SECONDS * 1000 : 0),
      });
      pages = [...pages, last];
      this.partial = last.more ? { batch, pages } : null;
    }
    const reply = last;
    const clockOffset = Date.parse(reply.serverTime) - this.ports.clock.now();
    await this.writes.run(() => this.absorb(batch, pages, reply, clockOffset));
  }

  private async absorb(
    batch: Batch,
    pages: SyncReply[],
    last: SyncReply,
    clockOffset: number,
  ): Promise<void> {
    if (this.stopped) return;
    const before = this.known.position;
    const resetAt = pages.findLastIndex((page) => page.reset);
    const reset = resetAt >= 0;
    const windowStart = Date.parse(last.serverTime) - LIMITS.cacheDays * DAY;
    this.known = {
      tables: reset
        ? withDeltas(NO_ROWS, pages.slice(resetAt))
        : withDeltas(this.known.tables, pages),
      position: {
        cursor: last.cursor,
        allClients: true,
        clockOffset,
        // Moved a day at a time, so that a quiet sync changes nothing.
        coveredFrom:
          reset || windowStart > before.coveredFrom + DAY
            ? windowStart
            : before.coveredFrom,
      },
    };
    const results = pages.flatMap((page) => page.results);
    const { changed, notices, troubled, announce } = settle(
      batch,
      results,
      this.verdicts,
    );
    const quiet =
      !reset &&
      !results.length &&
      last.cursor === before.cursor &&
      Math.abs(clockOffset - before.clockOffset) < REPLY_MS;
    if (quiet && this.state.online) return;
    this.publish(!troubled);
    try {
      // The cache first: a kill in between then leaves an op to repeat, not a gap.
      await this.cache.save(this.known, reset ? null : pages);
      for (const entry of changed)
        await this.withRoom(() => this.outbox.store(entry));
    } finally {
      announce();
      notices.forEach((notice) => this.listener.noticed(notice));
    }
    if (troubled) throw new Unreachable();
  }

  private failed(error: unknown): void {
    if (refusedWith(error, 410)) return this.listener.ended();
    if (refusedWith(error, 413)) this.room /= 2;
    this.verdicts.giveUp();
    if (this.state.online) this.publish(false);
  }

  private publish(online: boolean): void {
    if (this.stopped) return;
    const { pending, refused } = this.outbox;
    const { coveredFrom, allClients } = this.known.position;
    const tables = overlay(this.known.tables, this.memberId, pending);
    const me = tables.members.get(this.memberId);
    const shop = me && tables.shops.get(me.shopId);
    const { unsynced, notSaved } = this.state;
    this.state = {
      book:
        me && shop ? { ...tables, shop, me, coveredFrom, allClients } : null,
      online,
      unsynced:
        pending.length || unsynced.size
          ? new Set(pending.map(({ change }) => change.id))
          : unsynced,
      notSaved: refused.length || notSaved.length ? refused : notSaved,
    };
    this.listener.changed(this.state);
  }
}
