let cache = new Map<string | object, unknown>();

/** For what is slow to work out and the same for every stand-in: schemas, and facts about documents. */
export function cached<Value>(key: string | object, compute: () => Value) {
  if (!cache.has(key)) {
    cache.set(key, compute());
  }
  return cache.get(key) as Value;
}

/** Lets a test runner that loads this module many times keep one cache. */
export function keepCacheIn(lasting: typeof cache) {
  cache = lasting;
}
