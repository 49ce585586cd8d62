import type {GitHubView, Project, ProjectField, ViewField} from '../project';
import {iterationFieldOf, statusFieldOf} from '../project/fields';
import {capitalized, distinctByName, nameKey} from '../text';
import {canGroupBy, groupingFits} from './grouping';
import {
  BUILT_IN_GROUPINGS,
  BUILT_IN_SORTS,
  fieldFor,
  refWithin,
  type ContentPart,
  type Grouping,
  type Sort,
  type SortSubject,
  type ViewScope,
} from './viewConfig';

export const BY_POSITION = {by: 'position'} as const;

export type Arrangeable = Grouping | SortSubject | typeof BY_POSITION;

/** Tells apart the entries of one list of groupings or sorts. */
export const arrangementKey = (it: Arrangeable): string =>
  it.by === 'field' ? `field/${nameKey(it.field.name)}` : it.by;

const LONGER_LABELS: Record<string, string> = {
  updated: 'Last update',
  type: 'Issue type',
  parent: 'Parent issue',
};

export const arrangementLabel = (it: Arrangeable): string =>
  it.by === 'field'
    ? it.field.name
    : (LONGER_LABELS[it.by] ?? capitalized(it.by));

const byField = (fields: ProjectField[], scope: ViewScope) =>
  distinctByName(fields, ({name}) => name).map(field => ({
    by: 'field' as const,
    field: refWithin(scope, field),
  }));

const isSpecial = (field: ProjectField, project: Project) =>
  field === statusFieldOf(project) || field === iterationFieldOf(project);

/** Groupings by the fields that no built-in grouping stands for. */
export const fieldGroupings = (
  projects: readonly Project[],
  scope: ViewScope,
): Grouping[] =>
  byField(
    projects.flatMap(project =>
      project.fields.filter(it => canGroupBy(it) && !isSpecial(it, project)),
    ),
    scope,
  );

export function groupingsFor(
  projects: readonly Project[],
  scope: ViewScope,
): Grouping[] {
  const groupings: Grouping[] = BUILT_IN_GROUPINGS.map(by => ({by}));
  groupings.splice(1, 0, ...fieldGroupings(projects, scope));
  return groupings.filter(
    grouping =>
      groupingFits(grouping, projects) &&
      (grouping.by !== 'project' || scope.kind === 'followed'),
  );
}

export function sortsFor(
  projects: readonly Project[],
  scope: ViewScope,
): SortSubject[] {
  const sorts: SortSubject[] = BUILT_IN_SORTS.map(by => ({by}));
  const fields = projects.flatMap(project => project.fields);
  sorts.splice(2, 0, ...byField(fields, scope));
  return sorts;
}

/** The first wish that these projects can meet, then status, then one list. */
export function resolveGrouping(
  wishes: (Grouping | undefined)[],
  projects: readonly Project[],
): Grouping {
  const grouping = [...wishes, {by: 'status' as const}].find(
    wish => wish && groupingFits(wish, projects),
  );
  if (grouping?.by !== 'field') {
    return grouping ?? {by: 'none'};
  }
  // The field may have been renamed since.
  const {name} =
    projects.map(it => fieldFor(it, grouping.field)).find(Boolean) ??
    grouping.field;
  return {by: 'field', field: {...grouping.field, name}};
}

/** The names of the fields that a grouping or sort needs and no project has. */
export const missingFields = (
  {grouping, sort = []}: {grouping?: Grouping; sort?: Sort},
  projects: readonly Project[],
): string[] => [
  ...new Set([
    ...(grouping && !groupingFits(grouping, projects)
      ? [arrangementLabel(grouping)]
      : []),
    ...sort
      .filter(
        rule =>
          rule.by === 'field' && !projects.some(it => fieldFor(it, rule.field)),
      )
      .map(arrangementLabel),
  ]),
];

const PARTS_BY_DATA_TYPE: Record<string, ContentPart> = {
  ASSIGNEES: 'assignee',
  MILESTONE: 'milestone',
  REPOSITORY: 'repository',
  ISSUE_TYPE: 'type',
  PARENT_ISSUE: 'parent',
};

const SORTS_BY_DATA_TYPE: Record<string, (typeof BUILT_IN_SORTS)[number]> = {
  ...PARTS_BY_DATA_TYPE,
  TITLE: 'title',
  LABELS: 'label',
  UPDATED: 'updated',
};

function groupingFor(
  {id, name, dataType}: ViewField,
  project: Project,
): Grouping | undefined {
  const field = fieldFor(project, {id, name});
  if (!field) {
    const by = PARTS_BY_DATA_TYPE[dataType];
    return by && {by};
  }
  if (isSpecial(field, project)) {
    return {by: field.type === 'iteration' ? 'iteration' : 'status'};
  }
  return canGroupBy(field) ? {by: 'field', field: {id, name}} : undefined;
}

function sortFor(
  {id, name, dataType}: ViewField,
  project: Project,
): SortSubject | undefined {
  const by = SORTS_BY_DATA_TYPE[dataType];
  return by
    ? {by}
    : fieldFor(project, {id, name}) && {by: 'field', field: {id, name}};
}

interface Arrangement {
  grouping: Grouping;
  sort: Sort;
  /** The names of the fields that the view goes by and the app can't. */
  unsupported: string[];
}

export function arrangementOf(view: GitHubView, project: Project): Arrangement {
  const {groupBy, sortBy, layout} = view;
  const grouping = groupBy && groupingFor(groupBy, project);
  const unsupported = groupBy && !grouping ? [groupBy.name] : [];
  const sort = sortBy.flatMap(({field, direction}) => {
    const subject = sortFor(field, project);
    if (!subject) {
      unsupported.push(field.name);
    }
    return subject ? {...subject, direction} : [];
  });
  return {
    grouping: grouping ?? {by: layout === 'board' ? 'status' : 'none'},
    sort,
    unsupported,
  };
}
