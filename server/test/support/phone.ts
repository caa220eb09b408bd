import { randomUUID } from 'node:crypto';
import type { Op, SyncReply } from '@barbershop/rules/protocol';
import { type Records, type Table, TABLES } from '@barbershop/rules/records';
import { iso } from '@barbershop/rules/time';
import type { Booking, Person, TestCuts } from '../../src/testing/test-cuts';

/** An op made at `at`. Without an id in `fields`, it makes a new record. */
export const opAt = (
  at: number,
  table: Table,
  fields: object,
  extra: Partial<Op> = {},
): Op => ({
  id: randomUUID(),
  table,
  op: 'upsert',
  payload: { id: randomUUID(), updatedAt: iso(at), ...fields },
  createdAt: iso(at),
  ...extra,
});

export const bookingBody = (cuts: TestCuts, booking: Booking) => ({
  memberId: booking.barber.member.id,
  clientId: booking.client.id,
  serviceIds: (booking.services ?? [cuts.fade]).map(({ id }) => id),
  start: cuts.instant(booking.at),
});

/** A Fade, paid in cash. */
export const chargeBody = (cuts: TestCuts, barber: Person, extra = {}) => ({
  memberId: barber.member.id,
  items: [{ serviceId: cuts.fade.id, name: 'Fade', price: '15.00' }],
  method: 'cash',
  ...extra,
});

/** The least that a device does with /sync: it keeps what it is sent. */
export class Phone {
  cursor: string | null = null;
  private readonly held = new Map<string, unknown>();

  constructor(readonly person: Person) {}

  /** One request. */
  async ask(ops: Op[] = [], wait?: number): Promise<SyncReply> {
    const reply = await this.person.post<SyncReply>('/sync', {
      cursor: this.cursor,
      memberId: this.person.member.id,
      ops,
      wait,
    });
    if (reply.reset) this.held.clear();
    for (const table of TABLES) {
      for (const row of reply.changes[table] ?? []) {
        this.held.set(`${table}/${row.id}`, row);
      }
      for (const id of reply.removed[table] ?? []) {
        this.held.delete(`${table}/${id}`);
      }
    }
    this.cursor = reply.cursor;
    return reply;
  }

  /** Sends the ops, reads every page, and returns the ops' results. */
  async sync(...ops: Op[]) {
    const first = await this.ask(ops);
    for (let reply = first; reply.more;) reply = await this.ask();
    return first.results.map(({ id, ...verdict }) => verdict);
  }

  all<Name extends Table>(table: Name) {
    return [...this.held]
      .filter(([key]) => key.startsWith(`${table}/`))
      .map(([, row]) => row as Records[Name]);
  }

  one<Name extends Table>(table: Name, id: string) {
    return this.held.get(`${table}/${id}`) as Records[Name] | undefined;
  }
}

/** A phone that has loaded everything. */
export async function phoneOf(person: Person): Promise<Phone> {
  const phone = new Phone(person);
  await phone.sync();
  return phone;
}
