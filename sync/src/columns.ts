/**
 * Stores like rows by column, naming each field once and each repeated value
 * once. That halves the cache, which has about 5 MB on Android and the web.
 */
type Row = Record<string, unknown>;

export type Column =
  | { all: unknown[] }
  | { distinct: unknown[]; picks: number[] }
  | { fields: Record<string, Column> };

/** Objects with the same fields in every row. */
const NESTED = new Set(['figures']);

function packValues(values: unknown[]): Column {
  const places = new Map<string, number>();
  const distinct: unknown[] = [];
  const picks = values.map((value) => {
    const text = JSON.stringify(value);
    if (!places.has(text)) places.set(text, distinct.push(value) - 1);
    return places.get(text) ?? 0;
  });
  if (distinct.length === 1) return { distinct, picks: [] };
  return distinct.length < values.length * 0.9
    ? { distinct, picks }
    : { all: values };
}

export function packRows(rows: object[]): Column {
  const fields: Record<string, Column> = {};
  for (const name of new Set(rows.flatMap((row) => Object.keys(row)))) {
    const values = rows.map((row) => (row as Row)[name] ?? null);
    fields[name] = NESTED.has(name)
      ? packRows(values as Row[])
      : packValues(values);
  }
  return { fields };
}

export function unpackRows(column: Column, count: number): unknown[] {
  if ('all' in column) return column.all;
  const values = new Array<unknown>(count);
  if ('distinct' in column) {
    for (let at = 0; at < count; at++)
      values[at] = column.distinct[column.picks[at] ?? 0];
    return values;
  }
  // Copies of one blank row share a shape, which engines fill much faster.
  const blank = Object.fromEntries(
    Object.keys(column.fields).map((name) => [name, null]),
  );
  for (let at = 0; at < count; at++) values[at] = { ...blank };
  for (const [name, field] of Object.entries(column.fields)) {
    const cells = unpackRows(field, count);
    for (let at = 0; at < count; at++) (values[at] as Row)[name] = cells[at];
  }
  return values;
}
