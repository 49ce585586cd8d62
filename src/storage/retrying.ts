import type {VersionedStore} from './versionedStore';

const RETRY_MS = 2_000;

/** Repeats a write that fails until it succeeds, is superseded, or `signal` aborts. */
export function withRetries<Value>(
  versionedStore: VersionedStore<Value>,
  signal: AbortSignal,
): VersionedStore<Value> {
  const unwritten = new Map<string, {value?: Value}>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(timer));

  const retry = () =>
    unwritten.forEach(({value}, key) => write(key, value).catch(() => {}));

  async function write(key: string, value?: Value): Promise<void> {
    const latest = {value};
    unwritten.set(key, latest);
    try {
      await versionedStore.write(key, value);
    } catch (error) {
      clearTimeout(timer);
      timer = signal.aborted ? undefined : setTimeout(retry, RETRY_MS);
      throw error;
    }
    if (unwritten.get(key) === latest) {
      unwritten.delete(key);
    }
  }

  async function readAll() {
    const contents = await versionedStore.readAll();
    unwritten.forEach(({value}, key) =>
      value === undefined
        ? contents.values.delete(key)
        : contents.values.set(key, value),
    );
    return contents;
  }

  return {readAll, write};
}
