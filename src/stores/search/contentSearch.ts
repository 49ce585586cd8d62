import {
  fetchNumberInRepositories,
  fetchNumberInRepository,
  searchWithin,
} from '../../api/github/search/search';
import {nextCursor} from '../../api/github/transport/paging';
import type {Content} from '../../domain/content';
import {parseReference} from '../../domain/content/reference';
import {Failure} from '../../domain/failure';
import {union} from '../../domain/lists';
import {
  literalWords,
  MAX_SEARCH_LENGTH,
  searchScopes,
} from '../../domain/search/searchQuery';
import {viewerRepositories} from '../repository/viewerRepositories';
import {
  defineResource,
  loaderOf,
  usePages,
  type FetchContext,
  type LiveResource,
} from '../resource';
import {useDebouncedValue} from '../useDebouncedValue';

interface ContentSearch {
  text: string;
  /** The `next` of the page before. */
  after?: string;
}

interface ContentMatches {
  contentIds: string[];
  next?: string;
}

const PAGE_SIZE = 30;

async function find(
  {text, after}: ContentSearch,
  {account, github}: FetchContext<ContentMatches>,
): Promise<{contents: Content[]; next?: string}> {
  const reference = parseReference(text, account.webUrl);
  if (reference?.repository) {
    return {
      contents: await fetchNumberInRepository(
        github,
        reference.repository,
        reference.number,
      ),
    };
  }
  const words = literalWords(text);
  if (words.length > MAX_SEARCH_LENGTH) {
    throw new Failure(
      'rejected',
      `A search can have ${MAX_SEARCH_LENGTH} characters.`,
    );
  }
  const {data: repositories, failure} = await loaderOf(
    account,
    viewerRepositories,
    null,
  ).load('open');
  if (!repositories) {
    throw failure;
  }
  const scopes = searchScopes(account.viewer.login, repositories);
  const query = `${words || 'is:open'} sort:updated-desc`;
  // Bare digits can be a word too, as in "404".
  const isText = !reference || /^\d+$/.test(words);
  const [numbered, page] = await Promise.all([
    reference && !after
      ? fetchNumberInRepositories(
          github,
          repositories.map(({id}) => id),
          reference.number,
        )
      : [],
    isText
      ? searchWithin(github, scopes, query, {first: PAGE_SIZE, after})
      : undefined,
  ]);
  return {
    contents: [...numbered, ...(page?.nodes ?? [])],
    next: page && nextCursor(page),
  };
}

/** One page of the viewer's issues and pull requests, by words, number or link. No text gives recent ones. */
export const contentSearch = defineResource<ContentSearch, ContentMatches>({
  name: 'contentSearch',
  isCached: false,
  holds: ({contentIds}) => ({contentIds}),
  async fetch(search, context) {
    const {contents, next} = await find(search, context);
    context.put({contents});
    return {contentIds: union(contents.map(({id}) => id)), next};
  },
});

/** The ids that match the text, a page at a time. Undefined asks nothing. */
export function useContentPages(
  text: string | undefined,
): LiveResource<string[]> & {loadMore(): void} {
  const {pages, refresh, loadMore} = usePages(
    contentSearch,
    text === undefined ? undefined : {text},
  );
  return {
    data:
      pages[0]?.data && union(...pages.map(({data}) => data?.contentIds ?? [])),
    failure: pages.at(-1)?.failure,
    notice: pages.find(({notice}) => notice)?.notice,
    isLoading: pages.some(({isLoading}) => isLoading),
    isRefreshing: false,
    refresh,
    loadMore,
  };
}

/** The same, while the person types. */
export const useContentSearch = (typed: string) =>
  useContentPages(useDebouncedValue(typed.trim()));
