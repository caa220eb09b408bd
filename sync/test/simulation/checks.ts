/** What must be true once everything is quiet. */
import assert from 'node:assert/strict';
import { TABLES } from '@barbershop/rules/records';
import { fieldsOf } from '../../src/change';

const byId = (rows = []) => new Map([...rows].map((row) => [row.id, row]));
const cents = (amount) => Math.round(Number(amount) * 100);
const stored = ({ status, code }) => status < 300 || code === 'conflict';

/** For each op, the ruling that stored it, in the order that they were stored. */
function storingRulings(rulings) {
  const first = new Map();
  for (const ruling of rulings) {
    if (stored(ruling.result) && !first.has(ruling.op.id))
      first.set(ruling.op.id, ruling);
  }
  return first;
}

function checkNoOverlap(appointments) {
  const held = appointments.filter(
    (row) => row.status !== 'cancelled' && !row.conflict,
  );
  for (const a of held) {
    const clash = held.find(
      (b) =>
        b !== a &&
        b.memberId === a.memberId &&
        b.start < a.end &&
        a.start < b.end,
    );
    assert.equal(clash, undefined, `${a.id} is double-booked`);
  }
}

function checkAccountedFor(phone, applied, truth) {
  const listed = new Set(phone.device.state.notSaved.map(({ opId }) => opId));
  for (const { ops, verdict } of phone.saves) {
    // An inline client is stored with its booking or not at all.
    if (verdict)
      assert.equal(
        new Set(ops.map(({ opId }) => applied.has(opId))).size,
        1,
        'Half of a refused save was stored',
      );
    for (const { opId, change } of ops) {
      const ruling = applied.get(opId);
      const told = verdict || listed.has(opId);
      // A save whose app died as the refusal arrived was never shown as final.
      const interrupted = verdict === undefined;
      if (!ruling) {
        assert.ok(
          told || interrupted || 'sharedFor' in fieldsOf(change),
          `Lost without a word: ${JSON.stringify(change)}`,
        );
      } else if ('create' in change) {
        assert.ok(
          truth[change.table].has(change.id),
          `Acknowledged but not stored: ${change.id}`,
        );
      }
    }
  }
}

/** Replays the stored ops by the rule "the latest edit of a field wins". */
function checkLatestWins(applied, truth) {
  const winners = new Map();
  for (const { op, at } of applied.values()) {
    const time = Math.min(at, Date.parse(op.payload.updatedAt));
    for (const field of ['start', 'memberId', 'notes', 'name', 'preferences']) {
      const key = `${op.table} ${op.payload.id} ${field}`;
      if (field in op.payload && time >= (winners.get(key)?.time ?? 0)) {
        winners.set(key, { time, value: op.payload[field] });
      }
    }
  }
  for (const [key, { value }] of winners) {
    const [table, id, field] = key.split(' ');
    assert.equal(
      truth[table].get(id)?.[field],
      value,
      `${key} is not the latest edit`,
    );
  }
}

function checkMoney(applied, truth, report) {
  const ops = [...applied.values()].map(({ op }) => op);
  const charges = ops.filter(
    (op) => op.table === 'payments' && op.payload.items,
  );
  const payments = [...truth.payments.values()];
  assert.deepEqual(
    new Map(payments.map(({ id, total }) => [id, cents(total)])),
    new Map(
      charges.map(({ payload }) => [
        payload.id,
        cents(payload.items[0].price) + cents(payload.tip),
      ]),
    ),
  );
  for (const { id, voided, appointmentId } of payments) {
    const asked = ops.some(
      ({ payload }) => payload.id === id && payload.voided,
    );
    const undone = ops.some(
      ({ payload }) =>
        payload.id === appointmentId && payload.from === 'completed',
    );
    assert.ok(
      voided ? asked || undone : !asked,
      `Payment ${id} is wrongly ${voided ? 'void' : 'counted'}`,
    );
  }
  const counted = payments.filter(({ voided }) => !voided);
  const paidFor = counted.flatMap(({ appointmentId }) => appointmentId ?? []);
  assert.equal(
    new Set(paidFor).size,
    paidFor.length,
    'An appointment is paid twice',
  );
  const sum = (rows) => rows.reduce((all, { total }) => all + cents(total), 0);
  assert.equal(cents(report.earnings), sum(counted));
  for (const { id, figures } of truth.clients.values()) {
    assert.equal(
      cents(figures.totalSpent),
      sum(counted.filter(({ clientId }) => clientId === id)),
    );
  }
}

function checkView(phone, view, truth) {
  const { id, role } = phone.member;
  for (const table of TABLES) {
    assert.deepEqual(
      byId(phone.book[table].values()),
      view[table],
      `${table} differ from the server's`,
    );
  }
  for (const table of ['appointments', 'payments', 'ratings', 'absences']) {
    const visible = [...truth[table].values()].filter(
      (row) => role === 'owner' || row.memberId === id,
    );
    assert.deepEqual(
      view[table],
      byId(visible),
      `A ${role} sees the wrong ${table}`,
    );
  }
}

export async function checkAll({ phones, network, server }) {
  const viewOf = async (phone) => {
    const { changes } = await server.ask(phone.member, 'POST', '/sync', {
      cursor: null,
      ops: [],
    });
    return Object.fromEntries(
      TABLES.map((table) => [table, byId(changes[table])]),
    );
  };
  const truth = await viewOf(phones[0]);
  const applied = storingRulings(network.rulings);
  checkNoOverlap([...truth.appointments.values()]);
  checkLatestWins(applied, truth);
  checkMoney(
    applied,
    truth,
    await server.ask(
      phones[0].member,
      'GET',
      '/reports?period=year&date=2027-06-08',
    ),
  );

  for (const phone of phones) {
    const view = await viewOf(phone);
    checkView(phone, view, truth);
    // And the same again from storage alone.
    phone.offline = true;
    await phone.launch();
    checkView(phone, view, truth);
    checkAccountedFor(phone, applied, truth);
  }
}

/** Straight after a kill, an owner still sees each booking they saved, or hears why not. */
export function checkNothingVanished(phone) {
  if (!phone.book || phone.member.role !== 'owner') return;
  const listed = new Set(phone.device.state.notSaved.map(({ opId }) => opId));
  for (const { opId, change } of phone.saves.flatMap(({ ops, verdict }) =>
    verdict === null ? ops : [],
  )) {
    if (change.table !== 'appointments' || !('create' in change)) continue;
    assert.ok(
      phone.book.appointments.has(change.id) || listed.has(opId),
      `${change.id} vanished in a kill`,
    );
  }
}
