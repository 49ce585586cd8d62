import {useMemo} from 'react';
import type {Outcome} from '../domain/outcome';
import {decode, versionOf, type Format} from '../storage/format';
import {useAccount, type Account} from './scope';
import {
  unsentTextOf,
  useUnsentText,
  type UnsentEntries,
} from './unsentTextStore';

/** The place of one piece of unsent text. */
export interface UnsentSlot<Value> {
  key: string;
  get(): Value | undefined;
  /** Shows the value at once, and resolves when it is on the disk. */
  keep(value: Value): Promise<Outcome>;
  discard(): Promise<Outcome>;
}

interface UnsentFormat<Value> extends Format<Value> {
  /** Entries are stored as `<name>/<id>`, so a released name never changes. */
  name: string;
}

export interface UnsentKind<Value> extends UnsentFormat<Value> {
  at(account: Account, id: string): UnsentSlot<Value>;
  /** Those whose id starts with `idPrefix`, in the order of their ids. */
  list(account: Account, idPrefix?: string): {id: string; value: Value}[];
}

const keyOf = ({name}: UnsentFormat<unknown>, id: string) => `${name}/${id}`;

function read<Value>(format: Format<Value>, value: unknown, version?: number) {
  const decoded = version && decode(format, {version, value});
  return typeof decoded === 'object' ? decoded.value : undefined;
}

const listIn = <Value>(
  {values, versions}: UnsentEntries,
  format: UnsentFormat<Value>,
  idPrefix = '',
) =>
  Object.keys(values)
    .filter(key => key.startsWith(keyOf(format, idPrefix)))
    .sort()
    .flatMap(key => {
      const id = key.slice(keyOf(format, '').length);
      const value = read(format, values[key], versions[key]);
      return value === undefined ? [] : [{id, value}];
    });

/** An entry that fails its schema shows in no field, so typing there must not erase it. */
function setAsideIfDamaged(
  account: Account,
  format: Format<unknown>,
  key: string,
) {
  const {values, versions, keep, isAsRead} = unsentTextOf(account);
  const stored = {value: values[key], version: versions[key] ?? 1};
  if (isAsRead(key) && decode(format, stored) === 'damaged') {
    keep(`damaged/${Date.now()}/${key}`, stored.value, stored.version);
  }
}

/** Declares one kind of unsent text, which has versions and migrations of its own. */
export const defineUnsent = <Value>(
  format: UnsentFormat<Value>,
): UnsentKind<Value> => ({
  ...format,
  list: (account, idPrefix) => listIn(unsentTextOf(account), format, idPrefix),
  at(account, id) {
    const key = keyOf(format, id);
    function keep(value: Value | undefined) {
      setAsideIfDamaged(account, format, key);
      return unsentTextOf(account).keep(key, value, versionOf(format));
    }
    return {
      key,
      keep,
      discard: () => keep(undefined),
      get() {
        const {values, versions} = unsentTextOf(account);
        return read(format, values[key], versions[key]);
      },
    };
  },
});

export function useUnsent<Value>(kind: UnsentKind<Value>, id: string) {
  const key = keyOf(kind, id);
  const value = useUnsentText(state => state.values[key]);
  const version = useUnsentText(state => state.versions[key]);
  return useMemo(() => read(kind, value, version), [kind, value, version]);
}

export function useUnsentList<Value>(
  kind: UnsentKind<Value>,
  idPrefix?: string,
) {
  const values = useUnsentText(state => state.values);
  const versions = useUnsentText(state => state.versions);
  return useMemo(
    () => listIn({values, versions}, kind, idPrefix),
    [values, versions, kind, idPrefix],
  );
}

/** What stands in a field, and its setter. An empty field keeps nothing. */
export function useUnsentString(kind: UnsentKind<string>, id: string) {
  const slot = kind.at(useAccount(), id);
  return [
    useUnsent(kind, id) ?? '',
    (text: string) => (text ? slot.keep(text) : slot.discard()),
  ] as const;
}

/** Unlike `useUnsentList`, this doesn't render again as other text is typed. */
export const useUnsentCount = (kind: UnsentFormat<unknown>, idPrefix: string) =>
  useUnsentText(
    ({values}) =>
      Object.keys(values).filter(
        key =>
          key.startsWith(keyOf(kind, idPrefix)) && values[key] !== undefined,
      ).length,
  );
