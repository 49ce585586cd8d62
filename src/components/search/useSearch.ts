import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {useAllProjects} from '../../stores/project/openedProjects';
import {useRecords} from '../../stores/records/recordStore';
import {useAccount} from '../../stores/scope';
import {useCachedItems} from '../../stores/search/cachedItems';
import {useContentPages} from '../../stores/search/contentSearch';
import {useKnownViews} from '../../stores/search/knownViews';
import {searchRows} from './searchRows';

/** What the device has for the text, and GitHub's answer once that is asked for. */
export function useSearch(typed: string, asksGitHub: boolean) {
  const {webUrl} = useAccount();
  const projects = useAllProjects();
  const views = useKnownViews(projects);
  const {text = '', contents: cached} = useCachedItems(typed) ?? {};
  const gitHubSearch = useContentPages(asksGitHub ? typed : undefined);
  const onGitHub = useRecords(
    useShallow(({contents}) =>
      (gitHubSearch.data ?? []).flatMap(id => contents.get(id) ?? []),
    ),
  );
  const rows = useMemo(
    () =>
      cached && searchRows({text, webUrl, projects, views, cached, onGitHub}),
    [text, webUrl, projects, views, cached, onGitHub],
  );
  return {text, rows, gitHubSearch};
}
