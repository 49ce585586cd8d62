import type {Project} from '../../../domain/project';
import {withDistinctNames} from '../../../domain/project/duplicateNames';
import type {ProjectStamp} from '../../../domain/projectItem/syncStrategy';
import {nodeOfType, nodesOfType, required} from '../transport/answer';
import {fetchNodes} from '../transport/nodes';
import {
  LARGEST_PAGE,
  NO_NODES,
  nodesOf,
  withRemainingPages,
} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {
  ProbeDocument,
  ProjectMetaDocument,
  ProjectViewsDocument,
  type ProjectFieldsFragment,
  type ProjectRowFragment,
} from './generated/project';
import {toField, toProjectSummary, toView} from './projectMapping';

export const toProjectWithFields = (
  row: ProjectRowFragment & ProjectFieldsFragment,
): Omit<Project, 'views'> => ({
  ...toProjectSummary(row),
  fields: withDistinctNames(
    nodesOf(row.fields).flatMap(field => toField(field) ?? []),
  ),
});

/** A project with its fields and views, without its items. */
export async function fetchProject(
  github: Reader,
  id: string,
): Promise<Project> {
  const row = nodeOfType(
    await github.query(ProjectMetaDocument, {id}, {isLight: true}),
    'ProjectV2',
  );
  const views = await withRemainingPages(row.views ?? NO_NODES, async page => {
    const answer = await github.query(ProjectViewsDocument, {id, ...page});
    return nodeOfType(answer, 'ProjectV2').views;
  });
  return {...toProjectWithFields(row), views: views.map(toView)};
}

/** Those of the projects that the viewer can read. */
export async function fetchReadableIds(
  github: Reader,
  ids: string[],
): Promise<string[]> {
  const nodes = await fetchNodes(github, ProbeDocument, {ids});
  return nodesOfType(nodes, 'ProjectV2').map(({id}) => id);
}

/** The cheapest look at whether a project changed: one point for a hundred asked together. */
export async function fetchProjectStamp(
  github: Reader,
  id: string,
): Promise<ProjectStamp> {
  const answer = await github.query(
    ProbeDocument,
    {ids: [id]},
    {isLight: true, shareUpTo: LARGEST_PAGE},
  );
  const [row] = nodesOfType(answer.data.nodes, 'ProjectV2');
  const {updatedAt, items} = required(row, answer);
  return {updatedAt, itemCount: items.totalCount};
}
