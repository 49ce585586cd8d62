import * as v from 'valibot';
import {toFailure} from '../../../domain/failure';
import {ownerAndName, type ViewerRepository} from '../../../domain/repository';
import {required} from '../transport/answer';
import type {Reader} from '../transport/reader';
import {allRestPages} from '../transport/restPages';
import {RepositoryByNameDocument} from './generated/repositories';

const RepositoryRow = v.pipe(
  v.object({
    node_id: v.string(),
    full_name: v.string(),
    has_issues: v.boolean(),
    archived: v.boolean(),
    owner: v.object({type: v.string()}),
  }),
  v.transform((row): ViewerRepository => ({
    id: row.node_id,
    nameWithOwner: row.full_name,
    takesIssues: row.has_issues && !row.archived,
    isInOrganization: row.owner.type === 'Organization',
  })),
);

/**
 * Most recently pushed to first. From REST, since `viewer.repositories` omits
 * some of an organization's.
 */
export const fetchViewerRepositories = (
  github: Reader,
  onProgress?: (soFar: ViewerRepository[]) => void,
): Promise<ViewerRepository[]> =>
  allRestPages(github, {
    path: '/user/repos',
    params: {sort: 'pushed'},
    row: RepositoryRow,
    onProgress,
  });

/** Empty if the viewer can see no repository of that name. */
export async function fetchRepositoryByName(
  github: Reader,
  nameWithOwner: string,
): Promise<ViewerRepository[]> {
  try {
    const answer = await github.query(
      RepositoryByNameDocument,
      ownerAndName(nameWithOwner),
    );
    const row = required(answer.data.repository, answer);
    return [
      {
        id: row.id,
        nameWithOwner: row.nameWithOwner,
        takesIssues: row.hasIssuesEnabled !== false && !row.isArchived,
        isInOrganization: row.owner.__typename === 'Organization',
      },
    ];
  } catch (error) {
    if (toFailure(error).kind === 'notFound') {
      return [];
    }
    throw error;
  }
}
