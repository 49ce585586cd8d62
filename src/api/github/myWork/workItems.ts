import type {ProjectItem} from '../../../domain/project';
import {toItem} from '../projectItem/itemMapping';
import {nodesOfType} from '../transport/answer';
import {nodesOf} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {WorkItemsDocument} from './generated/workItems';

/** The most that cost one point. */
export const CONTENTS_A_REQUEST = 24;

/** Each content's items in its first five projects, among those of its repository's owner. */
export async function fetchWorkItems(
  github: Reader,
  ids: string[],
): Promise<ProjectItem[]> {
  const {data} = await github.query(WorkItemsDocument, {ids});
  return nodesOfType(data.nodes, 'Issue', 'PullRequest').flatMap(node =>
    nodesOf(
      node.__typename === 'Issue' ? node.projectItems : node.pullItems,
    ).map(row => toItem(row.project.id, row, node.id)),
  );
}
