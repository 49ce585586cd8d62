import type {Content} from '../../../domain/content';
import type {ListingSummary} from '../../../domain/myWork';
import {ownerAndName} from '../../../domain/repository';
import {toContent} from '../content/content';
import {nodesOfType} from '../transport/answer';
import {fetchNodes} from '../transport/nodes';
import {nodesOf, type Page} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {
  NumberInRepositoriesDocument,
  NumberInRepositoryDocument,
  SearchContentDocument,
  type SearchSummaryFragment,
} from './generated/search';

interface SearchPage extends Page<Content> {
  nodes: Content[];
  /** Can exceed the 1,000 results that GitHub lists. */
  total: number;
  others: (ListingSummary | undefined)[];
}

const toSummary = (found: SearchSummaryFragment): ListingSummary => ({
  total: found.issueCount,
  newestUpdate:
    nodesOfType(nodesOf(found), 'Issue', 'PullRequest')[0]?.updatedAt ?? '',
});

/** Two other queries can be summed up along with it, at no cost in points. */
export async function searchContent(
  github: Reader,
  query: string,
  page: {first: number; after?: string},
  [secondQuery, thirdQuery]: string[] = [],
): Promise<SearchPage> {
  const answer = await github.query(SearchContentDocument, {
    query,
    ...page,
    ...(thirdQuery && {countsOthers: true, secondQuery, thirdQuery}),
  });
  const {search, second, third} = answer.data;
  return {
    nodes: nodesOfType(nodesOf(search), 'Issue', 'PullRequest').map(toContent),
    pageInfo: search.pageInfo,
    total: search.issueCount,
    others: [second, third].map(found => found && toSummary(found)),
  };
}

const MAX_SEPARATE_SEARCHES = 5;

/**
 * Searches in any of the scopes. GitHub is retiring the syntax in which they
 * are alternatives, so the first few are tried apart if together they find nothing.
 */
export async function searchWithin(
  github: Reader,
  scopes: string[],
  query: string,
  page: {first: number; after?: string},
): Promise<Page<Content> & {nodes: Content[]}> {
  const searchIn = (scope: string) =>
    searchContent(github, `${query} ${scope}`, page);
  const together = await searchIn(scopes.join(' '));
  if (together.nodes.length > 0 || page.after || scopes.length === 1) {
    return together;
  }
  const apart = await Promise.all(
    scopes.slice(0, MAX_SEPARATE_SEARCHES).map(searchIn),
  );
  return {...together, nodes: apart.flatMap(({nodes}) => nodes)};
}

/** Search has no qualifier for numbers, so each repository is asked. */
export async function fetchNumberInRepositories(
  github: Reader,
  repositoryIds: string[],
  number: number,
): Promise<Content[]> {
  const nodes = await fetchNodes(github, NumberInRepositoriesDocument, {
    ids: repositoryIds,
    number,
  });
  return nodesOfType(nodes, 'Repository').flatMap(
    ({issueOrPullRequest: row}) => (row ? toContent(row) : []),
  );
}

/** Empty if the repository has no such number. */
export async function fetchNumberInRepository(
  github: Reader,
  nameWithOwner: string,
  number: number,
): Promise<Content[]> {
  const {owner, name} = ownerAndName(nameWithOwner);
  const {data} = await github.query(NumberInRepositoryDocument, {
    owner,
    name,
    number,
  });
  const row = data.repository?.issueOrPullRequest;
  return row ? [toContent(row)] : [];
}
