/** Applies a device's ops in order, each exactly once. */
import type { OpResult } from '@barbershop/rules/protocol';
import { Refusal } from '@barbershop/rules/refusal';
import type { Context } from '../context';
import { type Placeholders, prepared } from '../db/prepared';
import type { AppliedOpRow } from '../db/tables';
import {
  type Caller,
  NotAMember,
  type Session,
  writeAs,
} from '../shops/session';
import { runOp, type Verdict } from './run-op';
import type { SentOp } from './schemas';

type OpKey = Pick<AppliedOpRow, 'shop_id' | 'member_id' | 'id'>;

const readResult = prepared((db, $: Placeholders<OpKey>) =>
  db
    .selectFrom('applied_ops')
    .select('result')
    .where('shop_id', '=', $.shop_id)
    .where('member_id', '=', $.member_id)
    .where('id', '=', $.id),
);

const writeResult = prepared((db, $: Placeholders<AppliedOpRow>) =>
  db.insertInto('applied_ops').values({
    shop_id: $.shop_id,
    member_id: $.member_id,
    id: $.id,
    result: $.result,
    applied_at: $.applied_at,
  }),
);

/** Ops that stand or fall together: neighbouring interactive ones of a group. */
function unitsOf(ops: SentOp[]): SentOp[][] {
  const groupOf = (op?: SentOp) => (op?.interactive && op.group) || undefined;
  const units: SentOp[][] = [];
  for (const op of ops) {
    const unit = units.at(-1);
    if (unit && groupOf(op) && groupOf(op) === groupOf(unit[0])) unit.push(op);
    else units.push([op]);
  }
  return units;
}

async function applyUnit(
  context: Context,
  caller: Caller,
  unit: SentOp[],
): Promise<OpResult[]> {
  const repeats = new Map<string, Verdict>();
  const applyOnce = async (session: Session, op: SentOp) => {
    const { db, shopId, actor, now } = session;
    const key = { shop_id: shopId, member_id: actor.id, id: op.id };
    const [first] = await readResult(db, key);
    if (first) {
      const verdict = JSON.parse(first.result) as Verdict;
      repeats.set(op.id, verdict);
      return verdict;
    }
    const verdict = await runOp(session, op);
    const result = JSON.stringify(verdict);
    await writeResult(db, { ...key, result, applied_at: now });
    return verdict;
  };

  try {
    return await writeAs(context, caller, async (session) => {
      const results: OpResult[] = [];
      for (const op of unit) {
        results.push({ id: op.id, ...(await applyOnce(session, op)) });
      }
      return results;
    });
  } catch (error) {
    if (!(error instanceof Refusal) || error instanceof NotAMember) throw error;
    const { status, code, message } = error;
    return unit.map(({ id }) => ({
      id,
      ...(repeats.get(id) ?? { status, code, message }),
    }));
  }
}

export async function push(
  context: Context,
  caller: Caller,
  ops: SentOp[],
): Promise<OpResult[]> {
  const results: OpResult[] = [];
  for (const unit of unitsOf(ops)) {
    results.push(...(await applyUnit(context, caller, unit)));
  }
  return results;
}
