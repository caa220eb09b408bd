/** Turns an op into the command that its REST twin would run. */
import type { OpResult } from '@barbershop/rules/protocol';
import type { Table } from '@barbershop/rules/records';
import { forbidden, invalid, notFound } from '@barbershop/rules/refusal';
import { appointmentUndo } from '@barbershop/rules/schemas/appointments';
import type { z } from 'zod';
import { absenceCommands } from '../absences/commands';
import { appointmentCommands, undoStatus } from '../appointments/commands';
import { clientCommands } from '../clients/commands';
import { memberCommands } from '../members/commands';
import { paymentCommands } from '../payments/commands';
import {
  type Commands,
  createRecord,
  type Identified,
  type Outcome,
  removeRecord,
  updateRecord,
} from '../records/commands';
import { serviceCommands } from '../services/commands';
import { shopCommands } from '../shops/commands';
import type { Session } from '../shops/session';
import { type SentOp, type ValidOp, validOp } from './schemas';

export type Verdict = Omit<OpResult, 'id'>;
type Runner = (session: Session, op: ValidOp) => Promise<Verdict>;

function parse<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const [issue] = error.issues;
  throw invalid(issue?.message ?? 'Not valid', issue?.path.join('.'));
}

function verdictOn(outcome: Outcome<unknown>, status: number): Verdict {
  const { conflict, lost = [] } = outcome;
  if (conflict) return { status: 409, code: 'conflict', message: 'Slot taken' };
  if (lost.length === 0) return { status };
  const message = 'Someone else changed this later';
  return { status, code: 'superseded', message, lost };
}

const runnerOf =
  <Item extends Identified, New extends { id?: string }, Patch extends object>(
    commands: Commands<Item, New, Patch>,
  ): Runner =>
  async (session, { op, payload }) => {
    const { table, noun, create, update } = commands;
    if (op === 'delete') {
      await removeRecord(session, commands, payload.id);
      return { status: 204 };
    }
    // A payment is never edited: anything but a void is a new one.
    const canEdit = table !== 'payments' || 'voided' in payload;
    if (canEdit && (await commands.find(session, payload.id))) {
      const patch = parse(update.schema, payload);
      const outcome = await updateRecord(session, commands, payload.id, patch);
      return verdictOn(outcome, 200);
    }
    if (!create) throw notFound(noun);
    // What is valid only as a patch is an edit of something never stored.
    const { data, success } = create.schema.safeParse(payload);
    if (!success && update.schema.safeParse(payload).success) {
      throw notFound(noun);
    }
    const input = data ?? parse(create.schema, payload);
    return verdictOn(await createRecord(session, commands, input), 201);
  };

const runAppointmentOp = runnerOf(appointmentCommands);

const RUNNERS: Record<Table, Runner> = {
  shops: runnerOf(shopCommands),
  members: runnerOf(memberCommands),
  services: runnerOf(serviceCommands),
  clients: runnerOf(clientCommands),
  absences: runnerOf(absenceCommands),
  payments: runnerOf(paymentCommands),
  async appointments(session, op) {
    const { payload } = op;
    if (op.op === 'delete' || payload.undo !== true) {
      return runAppointmentOp(session, op);
    }
    const undo = parse(appointmentUndo, payload);
    return verdictOn(await undoStatus(session, payload.id, undo), 200);
  },
  ratings: () => Promise.reject(forbidden('A rating is given with a charge')),
  notifications: () => Promise.reject(forbidden('Notifications are read-only')),
};

export function runOp(session: Session, sent: SentOp): Promise<Verdict> {
  const op = parse(validOp, sent);
  const stamp = op.payload.updatedAt ?? op.createdAt;
  const at = Math.min(session.now, stamp ? Date.parse(stamp) : Infinity);
  return RUNNERS[op.table]({ ...session, at, late: !sent.interactive }, op);
}
