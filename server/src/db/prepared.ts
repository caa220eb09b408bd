/** Statements on hot paths, built once instead of on every call. */
import {
  type Compilable,
  type CompiledQuery,
  type Expression,
  sql,
} from 'kysely';
import type { Db } from './tables';

class Placeholder<Args> {
  constructor(readonly name: keyof Args) {}
}

export type Placeholders<Args> = {
  [Name in keyof Args]-?: Expression<Args[Name]>;
};

export type Statement<Args, Row> = (db: Db, args: Args) => Promise<Row[]>;

/** `build` writes `$.name` wherever the call's `args.name` is to go. */
export function prepared<Args, Row>(
  build: (db: Db, $: Placeholders<Args>) => Compilable<Row>,
): Statement<Args, Row> {
  const compiled = new WeakMap<Db, CompiledQuery<Row>>();
  const placeholders = new Proxy({} as Placeholders<Args>, {
    get: (_, name) => sql.val(new Placeholder<Args>(name as keyof Args)),
  });
  return async (db, args) => {
    let query = compiled.get(db);
    if (!query) {
      query = build(db, placeholders).compile();
      compiled.set(db, query);
    }
    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? args[value.name as keyof Args] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
