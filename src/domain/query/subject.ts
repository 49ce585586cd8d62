import type {Day} from '../calendar';
import type {DoneChoices} from '../planning/figures';
import type {Entry, Project} from '../project';
import {fold} from '../text';
import type {Value} from './tokens';

export type Test = (entry: Entry) => boolean;

export interface QueryContext {
  projects: readonly Project[];
  /** The login that `@me` stands for. */
  viewer: string;
  /** Finds them after a change of login too. */
  viewerId?: string;
  today: Day;
  /** The host's address, by which a pasted link is known. */
  webUrl: string;
  doneChoices?: DoneChoices;
}

/** What a qualifier is about: a field, or a part of an issue or pull request. */
export interface Subject {
  isSet: Test;
  /** Undefined for a value that this subject can't have. */
  matching(value: Value, context: QueryContext): Test | undefined;
  /** One pass for a whole list, where no value can be wrong. */
  matchingAny?(values: Value[], context: QueryContext): Test;
  /** What it can have, worded to follow "takes". */
  takes: string;
  /** Values worth suggesting. */
  offer(entries: readonly Entry[]): readonly string[];
}

/** A field's name as a qualifier: "Start date" is `start-date`. */
export const qualifierOf = (name: string): string =>
  fold(name)
    .split(/[\s:()"'-]+/)
    .filter(Boolean)
    .join('-');

export const never: Test = () => false;

// Chained closures allocate nothing for each entry, unlike `some` and `every`.
export const either =
  (a: Test, b: Test): Test =>
  entry =>
    a(entry) || b(entry);
export const both =
  (a: Test, b: Test): Test =>
  entry =>
    a(entry) && b(entry);
export const not =
  (test: Test): Test =>
  entry =>
    !test(entry);
