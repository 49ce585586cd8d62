import pLimit from 'p-limit';
import * as v from 'valibot';
import type {Failure} from '../domain/failure';
import type {KeyValueStore} from '../native/keyValueStore';
import {
  decode,
  storageFailure,
  versionOf,
  type Decoded,
  type Format,
  type Versioned,
} from './format';

export interface StoreFormat<Value> extends Format<Value> {
  /** Starts the key of each entry. */
  name: string;
}

interface Codec<Value> {
  decode(stored: Versioned): Decoded<Value>;
  encode(value: Value): Versioned;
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

interface WaitingWrite {
  text?: string;
  done: Promise<void>;
}

const Envelope = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({version: v.number(), value: v.optional(v.unknown())}),
);

export function openEntries<Value>(
  store: KeyValueStore,
  name: string,
  codec: Codec<Value>,
): VersionedStore<Value> {
  const prefix = `${name}/`;
  const inTurn = pLimit(1);
  /** Keys whose stored value the app has seen, and so may replace. */
  const seen = new Set<string>();
  const waiting = new Map<string, WaitingWrite>();

  function parse(text: string): Decoded<Value> {
    const envelope = v.safeParse(Envelope, text);
    return envelope.success ? codec.decode(envelope.output) : 'damaged';
  }

  async function readInto(contents: StoreContents<Value>, key: string) {
    const text = await store.getItem(prefix + key);
    if (text === null) {
      return;
    }
    const decoded = parse(text);
    if (typeof decoded === 'object') {
      contents.values.set(key, decoded.value);
      seen.add(key);
      return;
    }
    if (decoded === 'damaged') {
      await store.setItem(`damaged/${Date.now()}/${prefix}${key}`, text);
      await store.removeItem(prefix + key);
    }
    contents.failure ??= storageFailure(decoded);
  }

  async function readAll() {
    const contents: StoreContents<Value> = {values: new Map()};
    const noteUnread = () => {
      contents.failure = storageFailure('unread');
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
        throw storageFailure('unread');
      });
      if (existing !== null) {
        throw storageFailure(parse(existing) === 'newer' ? 'newer' : 'unread');
      }
      seen.add(key);
    }
    const writing =
      text === undefined
        ? store.removeItem(prefix + key)
        : store.setItem(prefix + key, text);
    await writing.catch(() => {
      throw storageFailure('unwritten');
    });
  }

  return {
    readAll: () => inTurn(readAll),

    write(key, value) {
      const text =
        value === undefined ? undefined : JSON.stringify(codec.encode(value));
      // Writes that queue up behind a slow one collapse into the last of them.
      // A removal keeps its own turn, since the text may have moved to another entry.
      const earlier = waiting.get(key);
      if (earlier && text !== undefined) {
        earlier.text = text;
        return earlier.done;
      }
      const own: WaitingWrite = {
        text,
        done: inTurn(() => {
          if (waiting.get(key) === own) {
            waiting.delete(key);
          }
          return replace(key, own.text);
        }),
      };
      waiting.set(key, own);
      return own.done;
    },
  };
}

/** An older entry is migrated as it is read, and stays as it is until the next write. */
export const openVersionedStore = <Value>(
  store: KeyValueStore,
  format: StoreFormat<Value>,
): VersionedStore<Value> =>
  openEntries(store, format.name, {
    decode: stored => decode(format, stored),
    encode: value => ({version: versionOf(format), value}),
  });
