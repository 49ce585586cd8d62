interface Memory<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

const memoizeIn =
  <Key, Value>(memory: Memory<Key, Value>, compute: (key: Key) => Value) =>
  (key: Key): Value => {
    let value = memory.get(key);
    if (value === undefined) {
      value = compute(key);
      memory.set(key, value);
    }
    return value;
  };

/** Computes once for each record, and forgets the result with the record. */
export const weakMemoize = <Key extends object, Value>(
  compute: (record: Key) => Value,
) => memoizeIn(new WeakMap<Key, Value>(), compute);

/** Computes once for each text, for as long as the returned function lives. */
export const memoize = <Value>(compute: (text: string) => Value) =>
  memoizeIn(new Map<string, Value>(), compute);

/**
 * Remembers one result, for a key that is often replaced. In a WeakMap, each
 * result that refers to its key would stay until a full collection.
 */
export function memoizeLast<Key, Value>(compute: (key: Key) => Value) {
  let last: {key: Key; value: Value} | undefined;
  return (key: Key): Value => {
    if (!last || last.key !== key) {
      last = {key, value: compute(key)};
    }
    return last.value;
  };
}
