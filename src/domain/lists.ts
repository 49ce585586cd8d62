export function chunksOf<Value>(
  values: readonly Value[],
  size: number,
): Value[][] {
  return Array.from({length: Math.ceil(values.length / size)}, (_, index) =>
    values.slice(index * size, (index + 1) * size),
  );
}

/** The values with one moved behind another: to the top by null, and to the end if the other isn't there. */
export function placeAfter<Value>(
  values: readonly Value[],
  moved: Value,
  after: Value | null | undefined,
): Value[] {
  const others = without(values, moved);
  const behind = others.findIndex(value => value === after) + 1;
  others.splice(after === null ? 0 : behind || others.length, 0, moved);
  return others;
}

/** The id before another: null at the top, undefined if that one isn't there. */
export function predecessorIn(
  ids: readonly string[],
  id: string,
): string | null | undefined {
  const index = ids.indexOf(id);
  return index === 0 ? null : ids[index - 1];
}

/** Puts a missing id back behind the nearest of those that once came before it, or else last. */
export function reinsert(
  ids: string[],
  id: string,
  formerIds: readonly string[],
): string[] {
  const present = new Set(ids);
  const index = formerIds.indexOf(id);
  if (present.has(id) || index < 0) {
    return present.has(id) ? ids : [...ids, id];
  }
  const earlier = formerIds.slice(0, index).filter(other => present.has(other));
  return placeAfter(ids, id, earlier.at(-1) ?? null);
}

/** The ids in order, each once. */
export const union = (...lists: (readonly string[])[]): string[] => [
  ...new Set(lists.flat()),
];

export const isSameList = <Value>(
  a: readonly Value[],
  b: readonly Value[],
): boolean =>
  a.length === b.length && a.every((value, index) => value === b[index]);

export const without = <Value>(
  values: readonly Value[],
  value: Value,
): Value[] => values.filter(other => other !== value);

/** The records whose id none of the others has. */
export const except = <Value extends {id: string}>(
  values: readonly Value[],
  others: readonly {id: string}[],
): Value[] => values.filter(({id}) => !others.some(other => other.id === id));

export const toggled = <Value>(
  values: readonly Value[],
  value: Value,
): Value[] =>
  values.includes(value) ? without(values, value) : [...values, value];

/** One value for each key: the last, in the place of the first. */
export const lastOfEach = <Value>(
  values: readonly Value[],
  keyOf: (value: Value) => unknown,
): Value[] => [...new Map(values.map(value => [keyOf(value), value])).values()];
