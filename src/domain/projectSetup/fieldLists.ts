import {Failure} from '../failure';
import type {FieldType, Iteration} from '../project';
import {isSameIteration, iterationProblems} from './iterations';
import {
  mergeOptions,
  type DescribedOption,
  type OptionInput,
  type OptionsEdit,
} from './options';

/** The lists that GitHub replaces whole. */
export interface FieldLists {
  type: FieldType;
  options: OptionInput[];
  /** Oldest first, completed ones included. */
  iterations: Iteration[];
  /** The length in days that GitHub proposes for a new iteration. */
  duration?: number;
}

export interface PresentLists extends FieldLists {
  options: DescribedOption[];
}

export type ListsEdit = OptionsEdit | {addedIteration: Iteration};

/** What to send, given what GitHub holds. Throws if that rules the edit out. */
export function editedLists(
  edit: ListsEdit,
  present: PresentLists,
): FieldLists {
  if ('edited' in edit) {
    return {...present, options: mergeOptions(edit, present.options)};
  }
  const added = {
    ...edit.addedIteration,
    title: edit.addedIteration.title.trim(),
  };
  if (present.iterations.some(other => isSameIteration(other, added))) {
    return present;
  }
  const {title, days} = iterationProblems(added, present.iterations);
  if (title ?? days) {
    throw new Failure('rejected', title ?? days);
  }
  return {
    ...present,
    iterations: [...present.iterations, added].sort((a, b) =>
      a.startDate < b.startDate ? -1 : 1,
    ),
  };
}

const comparable = ({options, iterations}: FieldLists) =>
  JSON.stringify([
    options.map(({name, color}) => [name, color]),
    iterations.map(it => [it.title, it.startDate, it.duration]),
  ]);

/** Ids aside, since GitHub may have given new ones. */
export const areSameLists = (a: FieldLists, b: FieldLists): boolean =>
  comparable(a) === comparable(b);
