/** Computes once per object. Rows and tables are replaced, never changed, so it stays true. */
export function memoizeOn<Key extends object, Result>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  const results = new WeakMap<Key, Result>();
  return (key) => {
    if (!results.has(key)) results.set(key, compute(key));
    return results.get(key) as Result;
  };
}

const MOST_REMEMBERED = 2000;

/** Computes once per key, and starts afresh when it has seen too many. */
export function memoizeByText<Result>(): (
  key: string,
  compute: () => Result,
) => Result {
  const results = new Map<string, Result>();
  return (key, compute) => {
    let result = results.get(key);
    if (result === undefined) {
      if (results.size >= MOST_REMEMBERED) results.clear();
      results.set(key, (result = compute()));
    }
    return result;
  };
}
