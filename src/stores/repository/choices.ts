import {
  fetchChoices,
  type ChoiceRequest,
} from '../../api/github/repository/choices';
import {required} from '../../api/github/transport/answer';
import type {Content} from '../../domain/content';
import {
  choiceName,
  type ChoicePage,
  type Choices,
  type Property,
} from '../../domain/content/detail';
import {Failure} from '../../domain/failure';
import {nameKey} from '../../domain/text';
import {recordsOf} from '../records/recordStore';
import {defineResource, loaderOf, usePages, useResource} from '../resource';
import type {Account} from '../scope';
import {useDebouncedValue} from '../useDebouncedValue';

const NAME_MEMBERS = {
  assignees: 'login',
  labels: 'name',
  milestone: 'title',
  issueType: 'name',
};

const choicePage = defineResource<ChoiceRequest, ChoicePage>({
  name: 'choicePage',
  isCached: false,
  async fetch(request, {account, github}) {
    const {mark, learnNames} = recordsOf(account);
    const asOf = mark();
    const page = await fetchChoices(github, request);
    const member = NAME_MEMBERS[request.property];
    learnNames(asOf, note =>
      page.choices.forEach(it => note(it.id, member, choiceName(it))),
    );
    return page;
  },
});

const NOUNS = {
  assignees: 'assignee',
  labels: 'label',
  milestone: 'milestone',
  issueType: 'type',
};

/** The person, label, milestone or type of that name in the content's repository. */
export async function lookUpChoice<Name extends Property>(
  account: Account,
  content: Content,
  property: Name,
  name: string,
): Promise<Choices[Name] | undefined> {
  const {id: repositoryId} = required(content.repository);
  let after: string | undefined;
  do {
    const request: ChoiceRequest = {property, repositoryId, query: name, after};
    const {data, failure} = await loaderOf(account, choicePage, request).load(
      'open',
    );
    if (failure) {
      throw failure;
    }
    const found = data?.choices.find(
      choice => nameKey(choiceName(choice)) === nameKey(name),
    );
    if (found) {
      return found as Choices[Name];
    }
    after = data?.next;
  } while (after);
  return undefined;
}

/** Like `lookUpChoice`, but rejects if the repository has none. */
export async function findChoice<Name extends Property>(
  account: Account,
  content: Content,
  property: Name,
  name: string,
): Promise<Choices[Name]> {
  const found = await lookUpChoice(account, content, property, name);
  if (!found) {
    throw new Failure(
      'rejected',
      `${content.repository?.nameWithOwner} has no ${NOUNS[property]} “${name}”.`,
    );
  }
  return found;
}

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
