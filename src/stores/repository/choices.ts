import {
  fetchChoices,
  type ChoiceRequest,
} from '../../api/github/repository/choices';
import type {ChoicePage, Property} from '../../domain/content/detail';
import {defineResource, usePages, useResource} from '../resource';
import {useDebouncedValue} from '../useDebouncedValue';

const choicePage = defineResource<ChoiceRequest, ChoicePage>({
  name: 'choicePage',
  isCached: false,
  fetch: (request, {github}) => fetchChoices(github, request),
});

/**
 * A repository's people, labels, milestones or types, a page at a time. GitHub
 * is asked to search only where one page doesn't hold them all, and what it
 * finds joins that first page: narrowing the list is the caller's job.
 */
export function useChoices<Name extends Property>(
  property: Name,
  repositoryId: string | undefined,
  searchText: string,
) {
  const source = repositoryId ? {property, repositoryId} : undefined;
  const first = useResource(choicePage, source);
  const typed = first.data?.next ? searchText : '';
  const query = useDebouncedValue(typed);
  const found = usePages(
    choicePage,
    source && {...source, query: query || undefined},
  );
  const pages = query ? [first, ...found.pages] : found.pages;

  return {
    choices: pages.flatMap(
      ({data}) => data?.choices ?? [],
    ) as ChoicePage<Name>['choices'],
    loading:
      typed !== query || pages.some(page => page.isLoading && !page.data),
    failure: pages.find(page => page.failure)?.failure,
    onRetry: first.failure ? first.refresh : found.refresh,
    onEndReached: found.loadMore,
  };
}
