import pLimit from 'p-limit';
import * as v from 'valibot';
import {Failure} from '../domain/failure';
import type {KeyValueStore} from '../native/keyValueStore';

export interface StoreFormat<Value> {
  /** Starts the key of each entry. */
  name: string;
  version: number;
  schema: v.GenericSchema<unknown, Value>;
}

export interface StoreContents<Value> {
  values: Map<string, Value>;
  /** Why some entries are missing from `values`. */
  failure?: Failure;
}

/**
 * Values of one kind that the user would miss. Each is a stored entry of its
 * own, so damage to one costs no other.
 */
export interface VersionedStore<Value> {
  readAll(): Promise<StoreContents<Value>>;
  /** Undefined removes the entry. Rejects with a `storage` failure. */
  write(key: string, value: Value | undefined): Promise<void>;
}

const PROBLEMS = {
  unread:
    'Some of what was saved on this device couldn’t be read. It was left as it is.',
  newer:
    'A newer version of Laneway saved some of this. Update the app to use it.',
  damaged: 'Something saved on this device was damaged and has been set aside.',
  unwritten: 'The change couldn’t be saved. Free some space and try again.',
};

const problem = (code: keyof typeof PROBLEMS) =>
  new Failure('storage', PROBLEMS[code], {code});

const Envelope = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({version: v.number(), value: v.optional(v.unknown())}),
);

export function openVersionedStore<Value>(
  store: KeyValueStore,
  {name, version, schema}: StoreFormat<Value>,
): VersionedStore<Value> {
  const prefix = `${name}/`;
  const inTurn = pLimit(1);
  /** Keys whose stored value the app has seen, and so may replace. */
  const seen = new Set<string>();
  const waiting = new Map<string, {text?: string; done: Promise<void>}>();

  function decode(text: string): {value: Value} | 'newer' | 'damaged' {
    const envelope = v.safeParse(Envelope, text);
    if (!envelope.success) {
      return 'damaged';
    }
    if (envelope.output.version > version) {
      return 'newer';
    }
    const result = v.safeParse(schema, envelope.output.value);
    return result.success ? {value: result.output} : 'damaged';
  }

  async function readInto(contents: StoreContents<Value>, key: string) {
    const text = await store.getItem(prefix + key);
    if (text === null) {
      return;
    }
    const decoded = decode(text);
    if (typeof decoded === 'object') {
      contents.values.set(key, decoded.value);
      seen.add(key);
      return;
    }
    if (decoded === 'damaged') {
      await store.setItem(`damaged/${Date.now()}/${prefix}${key}`, text);
      await store.removeItem(prefix + key);
    }
    contents.failure ??= problem(decoded);
  }

  async function readAll() {
    const contents: StoreContents<Value> = {values: new Map()};
    const noteUnread = () => {
      contents.failure = problem('unread');
    };
    const keys = (await store.getAllKeys().catch(noteUnread)) ?? [];
    await Promise.all(
      keys
        .filter(key => key.startsWith(prefix))
        .map(key =>
          readInto(contents, key.slice(prefix.length)).catch(noteUnread),
        ),
    );
    return contents;
  }

  async function replace(key: string, text: string | undefined) {
    if (!seen.has(key)) {
      const existing = await store.getItem(prefix + key).catch(() => {
        throw problem('unread');
      });
      if (existing !== null) {
        throw problem(decode(existing) === 'newer' ? 'newer' : 'unread');
      }
      seen.add(key);
    }
    const writing =
      text === undefined
        ? store.removeItem(prefix + key)
        : store.setItem(prefix + key, text);
    await writing.catch(() => {
      throw problem('unwritten');
    });
  }

  return {
    readAll: () => inTurn(readAll),

    write(key, value) {
      // Writes that queue up behind a slow one collapse into the last of them.
      const done =
        waiting.get(key)?.done ??
        inTurn(() => {
          const latest = waiting.get(key)?.text;
          waiting.delete(key);
          return replace(key, latest);
        });
      const text =
        value === undefined ? undefined : JSON.stringify({version, value});
      waiting.set(key, {text, done});
      return done;
    },
  };
}
