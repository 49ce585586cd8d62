import {isSameBody} from '../content/itemText';
import {Failure} from '../failure';
import {carryTicks} from '../markdown/tasks';

/** Text in named parts, such as a title and a body. */
export type Texts<Part extends string = string> = Record<Part, string>;

export interface TextEdit<Part extends string = string> {
  /** GitHub's text as the person last saw it. */
  base: Texts<Part>;
  edited: Texts<Part>;
}

/** Someone changed a part that the person also edited, so nothing was sent. */
export class TextConflict extends Failure {
  readonly theirs: Texts;

  constructor(theirs: Texts) {
    super('rejected', 'Someone else changed this text. Yours wasn’t saved.');
    this.theirs = theirs;
  }
}

export const conflictOf = (failure?: Failure) =>
  failure instanceof TextConflict ? failure : undefined;

/** GitHub may trim what it stores, which is no edit. */
export const isAlike = (one: string, other: string) =>
  isSameBody(one.trimEnd(), other.trimEnd());

const partsOf = <Part extends string>(texts: Texts<Part>) =>
  Object.keys(texts) as Part[];

/** The parts of `wanted` that differ from `present`. */
export function changedParts<Part extends string>(
  present: Texts<Part>,
  wanted: Partial<Texts<Part>>,
): Partial<Texts<Part>> {
  const changed: Partial<Texts<Part>> = {};
  for (const part of partsOf(present)) {
    const text = wanted[part];
    if (text !== undefined && !isAlike(text, present[part])) {
      changed[part] = text;
    }
  }
  return changed;
}

/** Both people's changes in one text, or undefined if that takes a person's judgement. */
function mergePart(base: string, mine: string, theirs: string) {
  if (isAlike(mine, base)) {
    return theirs;
  }
  return isAlike(theirs, base) || isAlike(theirs, mine)
    ? mine
    : carryTicks(base, theirs, mine);
}

/** What to save, given GitHub's present text. Throws a `TextConflict`. */
export function mergeEdit<Part extends string>(
  {base, edited}: TextEdit<Part>,
  present: Texts<Part>,
): Texts<Part> {
  const merged = {...present};
  for (const part of partsOf(present)) {
    const text = mergePart(base[part], edited[part], present[part]);
    if (text === undefined) {
      throw new TextConflict(present);
    }
    merged[part] = text;
  }
  return merged;
}

/** The edit of someone who has seen the conflict: it replaces that text, and no later one. */
export function rebaseEdit<Part extends string>(
  edit: TextEdit<Part>,
  conflict: TextConflict | undefined,
): TextEdit<Part> {
  const base = {...edit.base};
  const edited = {...edit.edited};
  for (const part of partsOf(base)) {
    const theirs = conflict?.theirs[part];
    if (theirs !== undefined) {
      edited[part] =
        mergePart(base[part], edited[part], theirs) ?? edited[part];
      base[part] = theirs;
    }
  }
  return {base, edited};
}
