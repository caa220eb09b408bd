/** The shop as one member sees it. Nothing in it is changed in place. */
import type { Diary } from '@barbershop/rules/availability';
import type { Changes, Removed } from '@barbershop/rules/protocol';
import {
  TABLES,
  type Member,
  type Records,
  type Shop,
  type Table,
} from '@barbershop/rules/records';
import { iso, type Span } from '@barbershop/rules/time';

/** A table keeps its identity until one of its rows changes. */
export type Tables = { readonly [T in Table]: ReadonlyMap<string, Records[T]> };

export interface Book extends Tables {
  shop: Shop;
  me: Member;
  /** Appointments, absences and payments are complete from this instant on. */
  coveredFrom: number;
  /** False when storage was short and only the booked clients were kept. */
  allClients: boolean;
}

export interface Delta {
  changes: Changes;
  removed: Removed;
}

export const NO_ROWS: Tables = {
  shops: new Map(),
  members: new Map(),
  services: new Map(),
  clients: new Map(),
  appointments: new Map(),
  absences: new Map(),
  payments: new Map(),
  ratings: new Map(),
  notifications: new Map(),
};

/** Edits a copy of the tables, copying each one when it is first written. */
export class Draft {
  readonly tables: { -readonly [T in Table]: Tables[T] };

  constructor(private readonly base: Tables) {
    this.tables = { ...base };
  }

  private writable<T extends Table>(table: T): Map<string, Records[T]> {
    const rows: Tables[T] = this.tables[table];
    if (rows === this.base[table]) {
      Object.assign(this.tables, {
        [table]: new Map<string, Records[T]>(rows),
      });
    }
    return this.tables[table] as Map<string, Records[T]>;
  }

  put<T extends Table>(table: T, row: Records[T]): void {
    this.writable(table).set(row.id, row);
  }

  putAll<T extends Table>(table: T, rows: readonly Records[T][]): void {
    if (!rows.length) return;
    const writable = this.writable(table);
    for (const row of rows) writable.set(row.id, row);
  }

  remove(table: Table, id: string): void {
    if (this.tables[table].has(id)) this.writable(table).delete(id);
  }
}

export function withDeltas(tables: Tables, deltas: Delta[]): Tables {
  const draft = new Draft(tables);
  for (const { changes, removed } of deltas) {
    for (const table of TABLES) {
      for (const id of removed[table] ?? []) draft.remove(table, id);
      draft.putAll(table, changes[table] ?? []);
    }
  }
  return draft.tables;
}

/** The rows that touch `range`. */
export function rowsWithin<Row extends { start: string; end: string }>(
  rows: ReadonlyMap<string, Row>,
  range: Span,
): Row[] {
  const [from, to] = [iso(range.start), iso(range.end)];
  const found: Row[] = [];
  for (const row of rows.values()) {
    if (row.start < to && row.end > from) found.push(row);
  }
  return found;
}

/** What the slot rules need to know about one barber during `range`. */
export const diaryOf = (
  book: Pick<Book, 'shop' | 'absences' | 'appointments'>,
  member: Diary['member'],
  range: Span,
): Diary => ({
  shop: book.shop,
  member,
  absences: rowsWithin(book.absences, range),
  appointments: rowsWithin(book.appointments, range).filter(
    (booking) => booking.memberId === member.id,
  ),
});
