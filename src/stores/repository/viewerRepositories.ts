import {useMemo} from 'react';
import {
  fetchRepositoryByName,
  fetchViewerRepositories,
} from '../../api/github/repository/repositories';
import type {Repository} from '../../domain/content';
import {
  issueRepositories,
  parseRepositoryName,
  usualRepositories,
  type ViewerRepository,
} from '../../domain/repository';
import {useProjectEntries} from '../records/entries';
import {defineResource, useResource} from '../resource';
import {useAccount} from '../scope';
import {useDebouncedValue} from '../useDebouncedValue';

/** Its only key is null. */
export const viewerRepositories = defineResource<null, ViewerRepository[]>({
  name: 'viewerRepositories',
  staleAfterMs: 10 * 60_000,
  fetch: (_, {github, previous, publish}) =>
    fetchViewerRepositories(github, previous ? undefined : publish),
});

/** By "owner/name". */
export const namedRepository = defineResource<string, ViewerRepository[]>({
  name: 'namedRepository',
  isCached: false,
  fetch: (name, {github}) => fetchRepositoryByName(github, name),
});

/** Looks up a typed "owner/name" or link that is not among the known repositories. */
export function useTypedRepository(typed: string, known: Repository[]) {
  const name = parseRepositoryName(typed, useAccount().webUrl);
  const isKnown = known.some(
    ({nameWithOwner}) => nameWithOwner.toLowerCase() === name?.toLowerCase(),
  );
  const wanted = isKnown ? undefined : name;
  const isTyping = useDebouncedValue(wanted) !== wanted;
  const lookup = useResource(namedRepository, isTyping ? undefined : wanted);
  return {
    ...lookup,
    name,
    isLoading: !!wanted && (isTyping || lookup.isLoading),
  };
}

/** Where an issue can be opened, and where that is usually done for this project. */
export function useIssueRepositories(
  projectId: string | undefined,
  isWanted = true,
) {
  const resource = useResource(viewerRepositories, isWanted ? null : undefined);
  const entries = useProjectEntries(projectId);
  return useMemo(() => {
    const used = usualRepositories(entries);
    const choices = issueRepositories(used, resource.data);
    const [first] = choices;
    const isObvious =
      choices.length === 1 || used.some(({id}) => id === first?.id);
    return {resource, choices, usual: isObvious ? first : undefined};
  }, [entries, resource]);
}
