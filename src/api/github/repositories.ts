import type {Content} from '../../domain/content';
import type {ViewerRepository} from '../../domain/repositories';
import {chunksOf} from '../../domain/chunks';
import {toContent} from './content';
import {
  NumberInRepositoriesDocument,
  NumberInRepositoryDocument,
  ViewerRepositoriesDocument,
} from './generated/repositories';
import {nodesOfType} from './nodes';
import {allPages, LARGEST_PAGE, nodesOf} from './paging';
import type {Reader} from './reader';

/** Most recently pushed to first. */
export const readViewerRepositories = (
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

/** Search has no qualifier for numbers, so each repository is asked. */
export async function readNumberInRepositories(
  github: Reader,
  repositoryIds: string[],
  number: number,
): Promise<Content[]> {
  const answers = await Promise.all(
    chunksOf(repositoryIds, LARGEST_PAGE).map(ids =>
      github.query(NumberInRepositoriesDocument, {ids, number}),
    ),
  );
  return answers
    .flatMap(({data}) => nodesOfType(data.nodes, 'Repository'))
    .flatMap(({issueOrPullRequest: row}) => (row ? toContent(row) : []));
}

/** Empty if the repository has no such number. */
export async function readNumberInRepository(
  github: Reader,
  nameWithOwner: string,
  number: number,
): Promise<Content[]> {
  const [owner = '', name = ''] = nameWithOwner.split('/');
  const {data} = await github.query(NumberInRepositoryDocument, {
    owner,
    name,
    number,
  });
  const row = data.repository?.issueOrPullRequest;
  return row ? [toContent(row)] : [];
}
