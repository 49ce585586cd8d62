/** The ids with one of them moved behind another, or to the top by null. */
export function placeAfter(
  ids: readonly string[],
  movedId: string,
  afterId: string | null,
): string[] {
  const others = ids.filter(id => id !== movedId);
  const index =
    afterId === null ? 0 : others.indexOf(afterId) + 1 || others.length;
  others.splice(index, 0, movedId);
  return others;
}

/** The ids in order, each once. */
export const joinIds = (...lists: (readonly string[])[]): string[] => [
  ...new Set(lists.flat()),
];

export const isSameList = <Value>(
  a: readonly Value[],
  b: readonly Value[],
): boolean =>
  a.length === b.length && a.every((value, index) => value === b[index]);
