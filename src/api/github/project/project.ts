import {chunksOf} from '../../../domain/lists';
import type {Project, ProjectSummary} from '../../../domain/project';
import {withDistinctNames} from '../../../domain/project/duplicateNames';
import {nodeOfType, nodesOfType} from '../transport/answer';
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
} from './generated/project';
import {toField, toProjectSummary, toView} from './projectMapping';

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
  return {
    ...toProjectSummary(row),
    fields: withDistinctNames(
      nodesOf(row.fields).flatMap(field => toField(field) ?? []),
    ),
    views: views.map(toView),
  };
}

export type ProjectStamp = Pick<
  ProjectSummary,
  'id' | 'updatedAt' | 'itemCount'
>;

/** The cheapest look at whether projects changed: one point for a hundred. */
export async function probeProjects(
  github: Reader,
  projectIds: string[],
): Promise<ProjectStamp[]> {
  const answers = await Promise.all(
    chunksOf(projectIds, LARGEST_PAGE).map(ids =>
      github.query(ProbeDocument, {ids}),
    ),
  );
  return answers
    .flatMap(({data}) => nodesOfType(data.nodes, 'ProjectV2'))
    .map(({id, updatedAt, items}) => ({
      id,
      updatedAt,
      itemCount: items.totalCount,
    }));
}
