import type {GitHubView, Project, ProjectField, ViewField} from '../project';
import {iterationFieldOf, statusFieldOf} from '../project/fields';
import {capitalized, distinctByName, nameKey} from '../text';
import {canGroupBy, groupingFits} from './grouping';
import {
  BUILT_IN_FIELDS,
  BUILT_IN_GROUPINGS,
  BUILT_IN_SORTS,
  fieldFor,
  refWithin,
  type ContentPart,
  type Grouping,
  type LayoutChoice,
  type ShownField,
  type SortSubject,
  type ViewConfig,
  type ViewScope,
} from './viewConfig';

export const BY_POSITION = {by: 'position'} as const;

export type Arrangeable =
  Grouping | SortSubject | ShownField | typeof BY_POSITION;

/** Tells apart the entries of one list of groupings, sorts or fields. */
export const arrangementKey = (it: Arrangeable): string =>
  it.by === 'field' ? `field/${nameKey(it.field.name)}` : it.by;

const LONGER_LABELS: Record<string, string> = {
  updated: 'Last update',
  type: 'Issue type',
  parent: 'Parent issue',
  subIssues: 'Sub-issues progress',
  pullRequests: 'Linked pull requests',
};

export const arrangementLabel = (it: Arrangeable): string =>
  it.by === 'field'
    ? it.field.name
    : (LONGER_LABELS[it.by] ?? capitalized(it.by));

/** One for each name, since several projects' fields go by it. */
export const byField = (fields: ProjectField[], scope: ViewScope) =>
  distinctByName(fields, ({name}) => name).map(field => ({
    by: 'field' as const,
    field: refWithin(scope, field),
  }));

export const isSpecial = (field: ProjectField, project: Project) =>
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

/** Follows a field that was renamed. Undefined once no project has it. */
export function asNamedNow<Way extends Arrangeable>(
  way: Way,
  projects: readonly Project[],
): Way | undefined {
  if (way.by !== 'field') {
    return way;
  }
  const field = projects.map(it => fieldFor(it, way.field)).find(Boolean);
  return field && {...way, field: {...way.field, name: field.name}};
}

/** The first wish that these projects can meet, then status, then one list. */
export function resolveGrouping(
  wishes: (Grouping | undefined)[],
  projects: readonly Project[],
): Grouping {
  const grouping = [...wishes, {by: 'status' as const}].find(
    wish => wish && groupingFits(wish, projects),
  );
  return (grouping && asNamedNow(grouping, projects)) ?? {by: 'none'};
}

/** None if the projects lack the field, or the columns go by it already. */
export function resolveSwimlanes(
  wish: Grouping | undefined,
  columns: Grouping,
  projects: readonly Project[],
): Grouping | undefined {
  const swimlanes =
    wish && wish.by !== 'none' && groupingFits(wish, projects)
      ? asNamedNow(wish, projects)
      : undefined;
  return swimlanes && arrangementKey(swimlanes) !== arrangementKey(columns)
    ? swimlanes
    : undefined;
}

/** The names of the fields that a grouping or sort needs and no project has. */
export const missingFields = (
  {grouping, swimlanes, sort = []}: Partial<ViewConfig>,
  projects: readonly Project[],
): string[] => [
  ...new Set([
    ...[grouping, swimlanes].flatMap(way =>
      way && !groupingFits(way, projects) ? arrangementLabel(way) : [],
    ),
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

const FIELDS_BY_DATA_TYPE: Record<string, (typeof BUILT_IN_FIELDS)[number]> = {
  ...PARTS_BY_DATA_TYPE,
  LABELS: 'label',
  SUB_ISSUES_PROGRESS: 'subIssues',
  LINKED_PULL_REQUESTS: 'pullRequests',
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

function subjectFor<BuiltIn extends string>(
  {id, name, dataType}: ViewField,
  project: Project,
  builtIns: Record<string, BuiltIn>,
) {
  const by = builtIns[dataType];
  return by
    ? {by}
    : fieldFor(project, {id, name}) && {
        by: 'field' as const,
        field: {id, name},
      };
}

/** A phone opens GitHub's table or board as a list. */
const layoutOf = ({layout}: GitHubView): LayoutChoice => ({
  wide: layout,
  narrow: layout === 'roadmap' ? layout : 'list',
});

export interface GitHubArrangement extends Omit<ViewConfig, 'filter'> {
  /** The names of the fields that the view goes by and the app can't. */
  unsupported: string[];
}

export function arrangementOf(
  view: GitHubView,
  project: Project,
): GitHubArrangement {
  const unsupported: string[] = [];
  const [grouping, swimlanes] = [view.groupBy, view.swimlanesBy].map(field => {
    const way = field && groupingFor(field, project);
    if (field && !way) {
      unsupported.push(field.name);
    }
    return way;
  });
  const sort = view.sortBy.flatMap(({field, direction}) => {
    const subject = subjectFor(field, project, SORTS_BY_DATA_TYPE);
    if (!subject) {
      unsupported.push(field.name);
    }
    return subject ? {...subject, direction} : [];
  });
  return {
    layout: layoutOf(view),
    grouping: grouping ?? {by: view.layout === 'board' ? 'status' : 'none'},
    swimlanes,
    sort,
    shownFields: view.visibleFields?.flatMap(
      field => subjectFor(field, project, FIELDS_BY_DATA_TYPE) ?? [],
    ),
    unsupported,
  };
}
