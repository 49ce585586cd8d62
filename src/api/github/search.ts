import type {Content} from '../../domain/content';
import {toContent} from './content';
import {SearchContentDocument} from './generated/search';
import {nodesOfType} from './nodes';
import {nodesOf, type Page} from './paging';
import type {Reader} from './reader';

export interface SearchPage extends Page<Content> {
  nodes: Content[];
  /** Can exceed the 1,000 results that GitHub lists. */
  total: number;
}

export async function searchContent(
  github: Reader,
  query: string,
  page: {first: number; after?: string},
): Promise<SearchPage> {
  const answer = await github.query(SearchContentDocument, {query, ...page});
  const {search} = answer.data;
  return {
    nodes: nodesOfType(nodesOf(search), 'Issue', 'PullRequest').map(toContent),
    pageInfo: search.pageInfo,
    total: search.issueCount,
  };
}

const MOST_SEPARATE_SEARCHES = 5;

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
    scopes.slice(0, MOST_SEPARATE_SEARCHES).map(searchIn),
  );
  return {...together, nodes: apart.flatMap(({nodes}) => nodes)};
}
