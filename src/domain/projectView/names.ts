import {nameKey} from '../text';

export const MAX_VIEW_NAME_LENGTH = 40;

export const cleanViewName = (name: string): string =>
  name.normalize('NFC').trim().replace(/\s+/g, ' ');

export const viewNameLength = (name: string): number =>
  Array.from(cleanViewName(name)).length;

/** What is wrong with a view's name, if anything. */
export function viewNameProblem(name: string): string | undefined {
  const length = viewNameLength(name);
  if (length === 0) {
    return 'Give the view a name.';
  }
  return length > MAX_VIEW_NAME_LENGTH
    ? `A name can have up to ${MAX_VIEW_NAME_LENGTH} characters. This one has ${length}.`
    : undefined;
}

/** The name, or else the first of "Name (2)", "Name (3)" and so on that isn't taken. */
export function freeViewName(name: string, taken: readonly string[]): string {
  const keys = new Set(taken.map(nameKey));
  let free = name;
  for (let count = 2; keys.has(nameKey(free)); count += 1) {
    const suffix = ` (${count})`;
    const stem = Array.from(name).slice(
      0,
      MAX_VIEW_NAME_LENGTH - suffix.length,
    );
    free = cleanViewName(stem.join('') + suffix);
  }
  return free;
}
