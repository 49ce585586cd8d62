import type {Content} from '../../../domain/content';
import type {Relation} from '../../../domain/content/detail';
import {nodeOfType} from '../transport/answer';
import {NO_NODES, withRemainingPages, type Page} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {toContent, type ContentRowFragment} from './content';
import {ReadRelationsDocument} from './generated/relations';

type Rows = Page<ContentRowFragment>;

const RELATIONS: Relation[] = [
  'linked',
  'parent',
  'subIssues',
  'blockedBy',
  'blocking',
];
/** The most that costs one point. */
const FIRST_PAGE = {first: 12};

export async function fetchRelations(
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
          parent: {...NO_NODES, nodes: [node.parent ?? null]},
        };
  }

  const firstPages = await readPages(RELATIONS, FIRST_PAGE);
  return Promise.all(
    RELATIONS.map(async relation => {
      const rows = await withRemainingPages(
        firstPages[relation] ?? NO_NODES,
        async page => (await readPages([relation], page))[relation] ?? NO_NODES,
      );
      return {relation, contents: rows.map(toContent)};
    }),
  );
}
