/** The steps that every write takes, whether it comes by REST or by sync. */
import { randomUUID } from 'node:crypto';
import { assertMayWrite, maySee } from '@barbershop/rules/access';
import {
  type FieldTimes,
  type Merged,
  mergeFields,
} from '@barbershop/rules/merge';
import type { Table } from '@barbershop/rules/records';
import { notFound, Refusal } from '@barbershop/rules/refusal';
import type { z } from 'zod';
import type { Reader, Session } from '../shops/session';
import type { Rows } from './rows';

export interface Stored<Item> {
  record: Item;
  times: FieldTimes;
}

export interface Outcome<Item> {
  record: Item;
  /** Fields of the patch that lost to later edits. */
  lost?: string[];
  /** It was stored, but found its slot taken. */
  conflict?: boolean;
}

export interface Identified {
  id: string;
  memberId?: string | null;
}

/** What can be done to the records of one table. */
export interface Commands<Item extends Identified, New, Patch> {
  table: Table;
  /** For messages: "Client not found". */
  noun: string;
  /** Any of the shop's records, whether or not the actor may see it. */
  find(reader: Reader, id: string): Promise<Stored<Item> | undefined>;
  /** True for a record that is kept although it was deleted. */
  isGone?(record: Item): boolean;
  create?: {
    schema: z.ZodType<New>;
    run(
      session: Session,
      input: New & { id: string },
      times: FieldTimes,
    ): Promise<Outcome<Item>>;
  };
  update: {
    schema: z.ZodType<Patch>;
    /** Judges the patch as it was sent, before any field of it loses. */
    check?(current: Item, patch: Patch): void;
    run(
      session: Session,
      current: Item,
      edit: Merged<Patch>,
    ): Promise<Outcome<Item>>;
  };
  remove?(session: Session, current: Stored<Item>): Promise<void>;
}

export const duplicateId = (): Refusal =>
  new Refusal(409, 'duplicate', 'That id is already in use');

export const stored = <Item>(
  record: Item,
  row: { field_times: string },
): Stored<Item> => ({
  record,
  times: JSON.parse(row.field_times) as FieldTimes,
});

export const finderOf =
  <Row extends { field_times: string }, Item>(
    rows: Rows<Row>,
    toRecord: (row: Row, reader: Reader) => Item,
  ) =>
  async (reader: Reader, id: string): Promise<Stored<Item> | undefined> => {
    const row = await rows.find(reader, id);
    return row && stored(toRecord(row, reader), row);
  };

/** The record, unless it is absent, deleted or another barber's. */
export async function findVisible<Item extends Identified, New, Patch>(
  reader: Reader,
  commands: Commands<Item, New, Patch>,
  id: string,
): Promise<Stored<Item>> {
  const found = await commands.find(reader, id);
  if (
    !found ||
    commands.isGone?.(found.record) ||
    !maySee(reader.actor, found.record)
  ) {
    throw notFound(commands.noun);
  }
  return found;
}

export async function createRecord<
  Item extends Identified,
  New extends { id?: string },
  Patch,
>(
  session: Session,
  commands: Commands<Item, New, Patch>,
  input: New,
): Promise<Outcome<Item>> {
  const { table, create } = commands;
  if (!create) throw notFound(commands.noun);
  assertMayWrite(session.actor, table, 'upsert', input);
  if (input.id && (await commands.find(session, input.id))) throw duplicateId();
  const { times } = mergeFields(table, input, session.at, {});
  return create.run(session, { ...input, id: input.id ?? randomUUID() }, times);
}

export async function updateRecord<
  Item extends Identified,
  New,
  Patch extends object,
>(
  session: Session,
  commands: Commands<Item, New, Patch>,
  id: string,
  patch: Patch,
): Promise<Outcome<Item>> {
  const { table, update } = commands;
  const { record, times } = await findVisible(session, commands, id);
  assertMayWrite(session.actor, table, 'upsert', patch, record);
  update.check?.(record, patch);
  const edit = mergeFields(table, patch, session.at, times);
  return { ...(await update.run(session, record, edit)), lost: edit.lost };
}

export async function removeRecord<Item extends Identified, New, Patch>(
  session: Session,
  commands: Commands<Item, New, Patch>,
  id: string,
): Promise<void> {
  const found = await findVisible(session, commands, id);
  assertMayWrite(session.actor, commands.table, 'delete', {}, found.record);
  await commands.remove?.(session, found);
}
