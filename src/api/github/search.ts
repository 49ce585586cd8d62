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
