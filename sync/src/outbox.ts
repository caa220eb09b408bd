/** Saved changes that the server has not ruled on, and those that it refused. */
import { SLOT_FIELDS } from '@barbershop/rules/merge';
import type { OpResult } from '@barbershop/rules/protocol';
import type { Stamped } from './change';
import { outboxPrefix, readUnder, removeKeys } from './keys';
import type { Storage } from './ports';

export interface NotSaved extends Stamped {
  status: number;
  code: string;
  message: string;
}

/** One tap on Save. It has one key, so it is stored whole or not at all. */
export interface Entry {
  key: string;
  pending: Stamped[];
  refused: NotSaved[];
}

const TEXT_MARKS = [
  'confirmationSentAt',
  'cancellationSentAt',
  'textSkipped',
  'sharedFor',
];

/** What the person should hear about a result, if anything was lost. */
export function lossIn(sent: Stamped, result: OpResult): NotSaved | null {
  const { change } = sent;
  const {
    status,
    code = 'refused',
    message = 'The server refused this change',
  } = result;
  const edited =
    change.table === 'appointments' && 'patch' in change
      ? Object.keys(change.patch)
      : null;
  if (code === 'superseded') {
    const lostMove =
      edited && (result.lost ?? edited).some((field) => SLOT_FIELDS.has(field));
    return lostMove
      ? {
          ...sent,
          status: 409,
          code,
          message: 'Someone else moved this appointment after you',
        }
      : null;
  }
  const harmless =
    status < 400 ||
    code === 'conflict' ||
    edited?.every((field) => TEXT_MARKS.includes(field)) ||
    ('remove' in change && status === 404);
  return harmless ? null : { ...sent, status, code, message };
}

const SEQUENCE_DIGITS = 10;

export class Outbox {
  entries: Entry[] = [];
  private sequence = 0;
  private readonly prefix: string;

  constructor(
    private readonly storage: Storage,
    memberId: string,
  ) {
    this.prefix = outboxPrefix(memberId);
  }

  get pending(): Stamped[] {
    return this.entries.flatMap((entry) => entry.pending);
  }

  get refused(): NotSaved[] {
    return this.entries.flatMap((entry) => entry.refused);
  }

  async load(): Promise<void> {
    const stored = await readUnder(this.storage, this.prefix);
    this.entries = stored.map(([key, value]) => ({
      ...(JSON.parse(value) as Entry),
      key,
    }));
    const lastKey = this.entries[this.entries.length - 1]?.key;
    this.sequence = lastKey
      ? parseInt(lastKey.slice(this.prefix.length), 10)
      : 0;
  }

  /** The op's id in the key keeps a second browser tab from writing over it. */
  async append(pending: [Stamped, ...Stamped[]]): Promise<Entry> {
    const place = String(++this.sequence).padStart(SEQUENCE_DIGITS, '0');
    const entry = {
      key: `${this.prefix}${place}-${pending[0].opId}`,
      pending,
      refused: [],
    };
    await this.store(entry);
    this.entries.push(entry);
    return entry;
  }

  /** Writes an entry as it now stands; one with nothing left in it goes. */
  async store(entry: Entry): Promise<void> {
    const { key, pending, refused } = entry;
    if (pending.length || refused.length) {
      return this.storage.setItem(key, JSON.stringify({ pending, refused }));
    }
    await removeKeys(this.storage, [key]);
    this.entries = this.entries.filter((other) => other !== entry);
  }
}
