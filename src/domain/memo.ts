interface Memory<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

const remembering =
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
export const oncePerRecord = <Key extends object, Value>(
  compute: (record: Key) => Value,
) => remembering(new WeakMap<Key, Value>(), compute);

/** Computes once for each text, for as long as the returned function lives. */
export const oncePerText = <Value>(compute: (text: string) => Value) =>
  remembering(new Map<string, Value>(), compute);
