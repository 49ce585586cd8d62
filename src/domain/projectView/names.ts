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
