import type {ViewerRepository} from '../../../domain/repository';
import {allPages, nodesOf} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {ViewerRepositoriesDocument} from './generated/repositories';

/** Most recently pushed to first. */
export const fetchViewerRepositories = (
  github: Reader,
  onProgress?: (soFar: ViewerRepository[]) => void,
): Promise<ViewerRepository[]> =>
  allPages(
    async page => {
      const {data} = await github.query(ViewerRepositoriesDocument, page);
      const {repositories} = data.viewer;
      return {
        pageInfo: repositories.pageInfo,
        nodes: nodesOf(repositories).map(row => ({
          id: row.id,
          nameWithOwner: row.nameWithOwner,
          takesIssues: row.hasIssuesEnabled !== false && !row.isArchived,
          isInOrganization: row.owner.__typename === 'Organization',
        })),
      };
    },
    {onProgress},
  );
