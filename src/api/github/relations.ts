import type {Content} from '../../domain/content';
import type {Relation} from '../../domain/detail';
import {toContent, type ContentRowFragment} from './content';
import {ReadRelationsDocument} from './generated/relations';
import {nodeOfType} from './nodes';
import {withRemainingPages, type Page} from './paging';
import type {Reader} from './reader';

type Rows = Page<ContentRowFragment>;

const RELATIONS: Relation[] = [
  'linked',
  'parent',
  'subIssues',
  'blockedBy',
  'blocking',
];
const FIRST_PAGE = {first: 15};
const NONE: Rows = {pageInfo: {hasNextPage: false}};

export async function readRelations(
  github: Reader,
  id: string,
): Promise<{relation: Relation; contents: Content[]}[]> {
  async function readPages(
    wanted: Relation[],
    page: {first: number; after?: string},
  ): Promise<Partial<Record<Relation, Rows | null>>> {
    const answer = await github.query(ReadRelationsDocument, {
      id,
      ...page,
      linked: wanted.includes('linked'),
      subIssues: wanted.includes('subIssues'),
      blockedBy: wanted.includes('blockedBy'),
      blocking: wanted.includes('blocking'),
    });
    const node = nodeOfType(answer, 'Issue', 'PullRequest');
    return node.__typename === 'PullRequest'
      ? {linked: node.closingIssuesReferences}
      : {
          ...node,
          linked: node.closedByPullRequestsReferences,
          parent: {...NONE, nodes: [node.parent]},
        };
  }

  const firstPages = await readPages(RELATIONS, FIRST_PAGE);
  return Promise.all(
    RELATIONS.map(async relation => {
      const rows = await withRemainingPages(
        firstPages[relation] ?? NONE,
        async page => (await readPages([relation], page))[relation] ?? NONE,
      );
      return {relation, contents: rows.map(toContent)};
    }),
  );
}
