import type {
  FieldType,
  GitHubView,
  ProjectField,
  ProjectSummary,
} from '../../../domain/project';
import {lowerCased} from '../../../domain/text';
import {nodesOf} from '../transport/paging';
import type {
  FieldRowFragment,
  IssueFieldRowFragment,
  ProjectRowFragment,
  ViewRowFragment,
} from './generated/project';

const FIELD_TYPES: Record<string, FieldType> = {
  SINGLE_SELECT: 'single_select',
  MULTI_SELECT: 'multi_select',
  ITERATION: 'iteration',
  DATE: 'date',
  TEXT: 'text',
  NUMBER: 'number',
};

const LAYOUTS = {
  BOARD_LAYOUT: 'board',
  TABLE_LAYOUT: 'table',
  ROADMAP_LAYOUT: 'roadmap',
} as const;

export function toProjectSummary(row: ProjectRowFragment): ProjectSummary {
  return {
    id: row.id,
    ownerType: row.owner.__typename === 'User' ? 'user' : 'org',
    ownerLogin: 'login' in row.owner ? row.owner.login : '',
    number: row.number,
    title: row.title,
    url: row.url,
    closed: row.closed,
    viewerCanUpdate: row.viewerCanUpdate ?? true,
    itemCount: row.items.totalCount,
    updatedAt: row.updatedAt,
  };
}

export const optionsOf = (issueField: IssueFieldRowFragment) =>
  ('options' in issueField && issueField.options) || [];

/** Undefined for built-in fields, which have no values of their own. */
export function toField(row: FieldRowFragment): ProjectField | undefined {
  const type = FIELD_TYPES[row.dataType];
  if (!type) {
    return undefined;
  }
  const field = {id: row.id, name: row.name, type, options: [], iterations: []};
  if (row.__typename === 'ProjectV2IterationField') {
    const {completedIterations, iterations} = row.configuration;
    return {
      ...field,
      iterations: [...completedIterations, ...iterations].sort((a, b) =>
        a.startDate < b.startDate ? -1 : 1,
      ),
    };
  }
  if (row.issueField) {
    const options = optionsOf(row.issueField);
    return {...field, options, issueFieldId: row.issueField.id};
  }
  if ('multiSelectOptions' in row) {
    return {...field, options: row.multiSelectOptions ?? []};
  }
  return 'options' in row ? {...field, options: row.options} : field;
}

export function toView(row: ViewRowFragment): GitHubView {
  const layout = LAYOUTS[row.layout];
  const [rowsBy] = nodesOf(row.groupByFields);
  const [columnsBy] = nodesOf(row.verticalGroupByFields);
  return {
    id: row.id,
    number: row.number,
    name: row.name,
    layout,
    filter: row.filter ?? '',
    ...(layout === 'board'
      ? {groupBy: columnsBy, swimlanesBy: rowsBy}
      : {groupBy: rowsBy}),
    visibleFields: nodesOf(row.ordered?.visibleFields ?? row.fields),
    sortBy: nodesOf(row.sortByFields).map(({field, direction}) => ({
      field,
      direction: lowerCased(direction),
    })),
  };
}
