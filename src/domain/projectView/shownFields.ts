import {weakMemoize} from '../memo';
import type {Project, ProjectField} from '../project';
import {
  iterationFieldOf,
  priorityFieldOf,
  statusFieldOf,
  targetFieldOf,
} from '../project/fields';
import type {WeightFields} from '../project/weight';
import {arrangementLabel, byField} from './arrangement';
import {groupingFieldOf} from './grouping';
import {
  BUILT_IN_FIELDS,
  fieldFor,
  type Grouping,
  type Layout,
  type ShownField,
  type ViewScope,
} from './viewConfig';

const PLURALS: Record<string, string> = {
  assignee: 'Assignees',
  label: 'Labels',
};

export const fieldLabel = (shown: ShownField): string =>
  PLURALS[shown.by] ?? arrangementLabel(shown);

// Every row asks, and a view over several projects has to compare names.
const fieldFinder = weakMemoize((shown: ShownField) =>
  weakMemoize(
    (project: Project) =>
      (shown.by === 'field' && fieldFor(project, shown.field)) || null,
  ),
);

/** Undefined for a built-in field, and for one that this project lacks. */
export const projectFieldOf = (shown: ShownField, project: Project) =>
  fieldFinder(shown)(project) ?? undefined;

/** Every field that can be shown. */
export const fieldsFor = (
  projects: readonly Project[],
  scope: ViewScope,
): ShownField[] => [
  ...byField(
    projects.flatMap(({fields}) => fields),
    scope,
  ),
  ...BUILT_IN_FIELDS.map(by => ({by})),
];

export const isGroupedBy = (
  shown: ShownField,
  grouping: Grouping,
  projects: readonly Project[],
): boolean =>
  shown.by === 'field'
    ? projects.some(project => {
        const field = projectFieldOf(shown, project);
        return field && field === groupingFieldOf(project, grouping);
      })
    : shown.by === grouping.by;

/** Few items have these, so as columns they would be mostly empty. */
const SPARSE_FIELDS = ['type', 'subIssues', 'pullRequests', 'parent'] as const;

export function defaultFieldsOf(
  projects: readonly Project[],
  scope: ViewScope,
  weightFields: WeightFields,
  layout: Layout,
): ShownField[] {
  const found = (
    ...finders: ((project: Project) => ProjectField | undefined)[]
  ) =>
    byField(
      finders.flatMap(find => projects.flatMap(project => find(project) ?? [])),
      scope,
    );
  const ranks = found(
    statusFieldOf,
    priorityFieldOf,
    ({id}) => weightFields[id],
  );
  const dates = found(iterationFieldOf, targetFieldOf);
  return layout === 'table'
    ? [{by: 'assignee'}, ...ranks, ...dates, {by: 'label'}]
    : [
        {by: 'assignee'},
        ...ranks,
        {by: 'label'},
        ...dates,
        ...SPARSE_FIELDS.map(by => ({by})),
      ];
}
