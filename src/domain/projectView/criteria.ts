import type {Project, ProjectField} from '../project';
import {iterationFieldOf, statusFieldOf} from '../project/fields';
import {capitalized} from '../text';
import {byField, isSpecial} from './arrangement';
import {
  CRITERIA,
  fieldFor,
  isReferredTo,
  type Choice,
  type Filter,
  type NamedRef,
  type ViewScope,
} from './viewConfig';

/** What the Filter sheet picks values of: something built in, or a field. */
export type Criterion = (typeof CRITERIA)[number] | NamedRef;

export const PERIODS: Record<
  Filter['updated'],
  {label: string; range?: string}
> = {
  any: {label: 'Any time'},
  today: {label: 'Today', range: '@today'},
  week: {label: 'In the last 7 days', range: '>@today-7d'},
  month: {label: 'In the last 30 days', range: '>@today-30d'},
  notWeek: {label: 'Not for 7 days', range: '<=@today-7d'},
  notMonth: {label: 'Not for 30 days', range: '<=@today-30d'},
};

export function criterionFieldOf(
  criterion: Criterion,
  project: Project,
): ProjectField | undefined {
  if (typeof criterion === 'object') {
    return fieldFor(project, criterion);
  }
  if (criterion === 'status') {
    return statusFieldOf(project);
  }
  return criterion === 'iteration' ? iterationFieldOf(project) : undefined;
}

export const criterionFields = (
  criterion: Criterion,
  projects: readonly Project[],
): ProjectField[] =>
  projects.flatMap(project => criterionFieldOf(criterion, project) ?? []);

/** "label", or what a field is called now, for use in a sentence. */
export const criterionNoun = (
  criterion: Criterion,
  projects: readonly Project[],
): string =>
  typeof criterion === 'object'
    ? (criterionFields(criterion, projects)[0] ?? criterion).name
    : criterion;

export const criterionLabel = (
  criterion: Criterion,
  projects: readonly Project[],
): string =>
  typeof criterion === 'object'
    ? criterionNoun(criterion, projects)
    : capitalized(criterion);

const hasChoices = ({type}: ProjectField) =>
  type === 'single_select' || type === 'multi_select' || type === 'iteration';

/** The fields with values to pick that no built-in criterion stands for. */
export const fieldCriteria = (
  projects: readonly Project[],
  scope: ViewScope,
): NamedRef[] =>
  byField(
    projects.flatMap(project =>
      project.fields.filter(it => hasChoices(it) && !isSpecial(it, project)),
    ),
    scope,
  ).map(({field}) => field);

/** The criteria that a filter has picked values of. */
export const picksOf = (
  filter: Filter,
): {criterion: Criterion; choices: Choice[]}[] =>
  [
    ...CRITERIA.map(criterion => ({criterion, choices: filter[criterion]})),
    ...filter.fields.map(({field, choices}) => ({criterion: field, choices})),
  ].filter(({choices}) => choices.length > 0);

const NO_CHOICES: Choice[] = [];

export const choicesIn = (filter: Filter, criterion: Criterion): Choice[] =>
  typeof criterion === 'object'
    ? (filter.fields.find(({field}) => isReferredTo(criterion, field))
        ?.choices ?? NO_CHOICES)
    : filter[criterion];

/** The change to a filter that gives a criterion these choices. */
export function choosing(
  filter: Filter,
  criterion: Criterion,
  choices: Choice[],
): Partial<Filter> {
  if (typeof criterion !== 'object') {
    return {[criterion]: choices};
  }
  const others = filter.fields.filter(
    ({field}) => !isReferredTo(criterion, field),
  );
  return {
    fields:
      choices.length > 0 ? [...others, {field: criterion, choices}] : others,
  };
}
