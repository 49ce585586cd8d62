import {useMemo} from 'react';
import {fetchViewerRepositories} from '../../api/github/repository/repositories';
import {
  issueRepositories,
  usualRepositories,
  type ViewerRepository,
} from '../../domain/repository';
import {useProjectEntries} from '../records/entries';
import {defineResource, useResource} from '../resource';

/** Its only key is null. */
export const viewerRepositories = defineResource<null, ViewerRepository[]>({
  name: 'viewerRepositories',
  staleAfterMs: 10 * 60_000,
  fetch: (_, {github, previous, publish}) =>
    fetchViewerRepositories(github, previous ? undefined : publish),
});

/** Where an issue for this project can be opened, and where that is usually done. */
export function useIssueRepositories(projectId: string | undefined) {
  const resource = useResource(
    viewerRepositories,
    projectId ? null : undefined,
  );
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
