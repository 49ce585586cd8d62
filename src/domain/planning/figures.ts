import * as v from 'valibot';
import {isClosed, type Person} from '../content';
import {
  closedAtOf,
  type Entry,
  type FieldOption,
  type Project,
  type ProjectField,
} from '../project';
import {statusFieldOf} from '../project/fields';
import {choiceIdOf, numberOf} from '../project/fieldValues';
import {weightFieldOf, type WeightChoice} from '../project/weight';
import {plainName, sortedByName} from '../text';

/** Without an option, only closing finishes an item. */
export const DoneChoiceSchema = v.object({optionId: v.optional(v.string())});
export type DoneChoice = v.InferOutput<typeof DoneChoiceSchema>;

/** By project id. */
export type DoneChoices = Readonly<Record<string, DoneChoice | undefined>>;

/** What a project's figures go by. */
export interface Measure {
  /** Without one, each item counts 1. */
  weightField?: ProjectField;
  statusField?: ProjectField;
  doneOption?: FieldOption;
}

export function measureOf(
  project: Pick<Project, 'fields'>,
  {weight, done}: {weight?: WeightChoice; done?: DoneChoice} = {},
): Measure {
  const statusField = statusFieldOf(project);
  const options = done && !done.optionId ? [] : (statusField?.options ?? []);
  return {
    weightField: weightFieldOf(project, weight),
    statusField,
    doneOption:
      options.find(({id}) => id === done?.optionId) ??
      options.find(({name}) => plainName(name) === 'done'),
  };
}

export type Progress = 'unfinished' | 'finished' | 'dropped';

/** How it was closed comes before its status, since GitHub's workflow moves dropped items to Done too. */
export function progressOf(
  {item, content}: Entry,
  {statusField, doneOption}: Measure,
): Progress {
  if (content && isClosed(content)) {
    const {kind, state, stateReason} = content;
    const isDropped =
      kind === 'pull_request'
        ? state !== 'merged'
        : stateReason === 'not_planned' || stateReason === 'duplicate';
    return isDropped ? 'dropped' : 'finished';
  }
  const status = statusField && choiceIdOf(item.fieldValues[statusField.id]);
  return status && status === doneOption?.id ? 'finished' : 'unfinished';
}

/** When a status or an iteration was set. An issue field's value changes with its issue. */
export const setAtOf = ({item, content}: Entry, field?: ProjectField): string =>
  item.setAt?.[field?.id ?? ''] ?? content?.updatedAt ?? item.createdAt;

/** Undefined unless it is finished. */
export function finishedAtOf(
  entry: Entry,
  measure: Measure,
): string | undefined {
  return progressOf(entry, measure) === 'finished'
    ? (closedAtOf(entry) ?? setAtOf(entry, measure.statusField))
    : undefined;
}

/** A missing or negative value counts 0. */
export const weightOf = ({item}: Entry, {weightField}: Measure): number =>
  weightField
    ? Math.max(0, numberOf(item.fieldValues[weightField.id]) ?? 0)
    : 1;

export const totalWeightOf = (entries: readonly Entry[], measure: Measure) =>
  entries.reduce((total, entry) => total + weightOf(entry, measure), 0);

/** Teams archive what is done, so that still counts. What they archive unfinished, they gave up. */
const isInScope = (
  entry: Entry,
  measure: Measure,
  progress = progressOf(entry, measure),
): boolean =>
  entry.item.archived ? progress === 'finished' : progress !== 'dropped';

/** The weights of some items in scope, and the items behind each figure. */
export interface Tally {
  scope: number;
  done: number;
  finished: Entry[];
  unfinished: Entry[];
  /** Those without a value in the weight field. */
  unweighted: Entry[];
}

const emptyTally = (): Tally => ({
  scope: 0,
  done: 0,
  finished: [],
  unfinished: [],
  unweighted: [],
});

function addTo(tally: Tally, entry: Entry, measure: Measure, sharedBy = 1) {
  const {weightField} = measure;
  const progress = progressOf(entry, measure);
  if (!isInScope(entry, measure, progress)) {
    return;
  }
  const weight = weightOf(entry, measure) / sharedBy;
  tally.scope += weight;
  if (progress === 'finished') {
    tally.done += weight;
    tally.finished.push(entry);
  } else {
    tally.unfinished.push(entry);
  }
  if (weightField && !entry.item.fieldValues[weightField.id]) {
    tally.unweighted.push(entry);
  }
}

export function tallyOf(entries: readonly Entry[], measure: Measure): Tally {
  const tally = emptyTally();
  entries.forEach(entry => addTo(tally, entry, measure));
  return tally;
}

/** Of archived items, only finished ones count. */
export const withArchived = <Figures extends Tally>(
  tally: Figures,
  archived = emptyTally(),
): Figures => ({
  ...tally,
  scope: tally.scope + archived.scope,
  done: tally.done + archived.done,
  finished: tally.finished.concat(archived.finished),
  unweighted: tally.unweighted.concat(archived.unweighted),
});

export const itemCountOf = ({finished, unfinished}: Tally): number =>
  finished.length + unfinished.length;

export const entriesIn = ({finished, unfinished}: Tally): Entry[] => [
  ...unfinished,
  ...finished,
];

export interface Load extends Tally {
  /** Missing for the items that nobody is assigned to. */
  person?: Person;
}

/** By login, then the unassigned. Assignees share an item evenly, so loads add up to the total. */
export function loadsOf(
  entries: readonly Entry[],
  measure: Measure,
  alsoListed: readonly Person[] = [],
): Load[] {
  const loads = new Map(
    alsoListed.map(person => [person.id, {...emptyTally(), person}]),
  );
  const unassigned = emptyTally();
  entries.forEach(entry => {
    if (!isInScope(entry, measure)) {
      return;
    }
    const assignees = entry.content?.assignees ?? [];
    if (assignees.length === 0) {
      addTo(unassigned, entry, measure);
    }
    for (const person of assignees) {
      const load = loads.get(person.id) ?? {...emptyTally(), person};
      loads.set(person.id, load);
      addTo(load, entry, measure, assignees.length);
    }
  });
  return [
    ...sortedByName(loads.values(), ({person}) => person.login),
    ...(itemCountOf(unassigned) > 0 ? [unassigned] : []),
  ];
}

/** Counts items where none has a weight, rather than showing zeros. */
export function usefulMeasure(
  entries: readonly Entry[],
  measure: Measure,
): Measure {
  const isWeighed = (entry: Entry) =>
    weightOf(entry, measure) > 0 && isInScope(entry, measure);
  return entries.length === 0 || entries.some(isWeighed)
    ? measure
    : {...measure, weightField: undefined};
}
