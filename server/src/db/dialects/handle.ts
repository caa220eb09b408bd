import {
  type DatabaseConnection,
  type Dialect,
  type Driver,
  Kysely,
} from 'kysely';
import type { Db, Tables } from '../tables';

type Lender = Pick<Driver, 'acquireConnection' | 'releaseConnection'>;
export type Grammar = Omit<Dialect, 'createDriver'>;

const done = async (): Promise<void> => {};
const refuse = (): never => {
  throw new Error('Use the store’s read or write for a transaction');
};

export const connectionThat = (
  executeQuery: DatabaseConnection['executeQuery'],
): DatabaseConnection => ({
  executeQuery,
  streamQuery: () => {
    throw new Error('Read large results in pages');
  },
});

/** A query builder over connections whose transactions the engine manages. */
export const handleOver = (grammar: Grammar, lender: Lender): Db =>
  new Kysely<Tables>({
    dialect: {
      ...grammar,
      createDriver: () => ({
        ...lender,
        init: done,
        destroy: done,
        beginTransaction: refuse,
        commitTransaction: refuse,
        rollbackTransaction: refuse,
      }),
    },
  });

export const handleOn = (
  grammar: Grammar,
  connection: DatabaseConnection,
): Db =>
  handleOver(grammar, {
    acquireConnection: async () => connection,
    releaseConnection: done,
  });
