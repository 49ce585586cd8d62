import {useCallback, useMemo} from 'react';
import type {Entry, GitHubView, Project} from '../../domain/project';
import {
  arrangementOf,
  resolveGrouping,
} from '../../domain/projectView/arrangement';
import {
  criteriaCountOf,
  type FilterContext,
} from '../../domain/projectView/filtering';
import {groupEntries, type Group} from '../../domain/projectView/grouping';
import {sortEntries} from '../../domain/projectView/sorting';
import {
  scopeKey,
  type Grouping,
  type LayoutChoice,
  type Sort,
  type ViewScope,
} from '../../domain/projectView/viewConfig';
import {useLastLayouts} from '../preferences/layoutsStore';
import {usePreferences} from '../preferencesStore';
import {useAccount} from '../scope';
import {useToday} from '../todayStore';
import {useDebouncedValue} from '../useDebouncedValue';
import {useMatches, type Matches} from './matches';
import {useViewStates, viewStateIn, type ViewState} from './viewStateStore';

/** A scope's items as they are shown: sorted, filtered and grouped. */
export interface ItemView extends Matches {
  scope: ViewScope;
  projects: readonly Project[];
  /** All of them, whether they match or not. */
  entries: readonly Entry[];
  state: ViewState;
  context: FilterContext;
  githubView?: GitHubView & {unsupported: string[]};
  groups: Group[];
  layout: LayoutChoice;
  /** `none` makes one list, which has no board. */
  grouping: Grouping;
  sort: Sort;
  matchCount: number;
  totalCount: number;
  isFiltered: boolean;
  criteriaCount: number;
  collapsed: ViewState['collapsed'];
  toggleGroup(key: string): void;
}

const UNSORTED: Sort = [];

function useSteadyScope(given: ViewScope): ViewScope {
  const projectId = given.kind === 'project' ? given.projectId : undefined;
  return useMemo(
    () => (projectId ? {kind: 'project', projectId} : {kind: 'followed'}),
    [projectId],
  );
}

/** Each step is kept until its own inputs change, so typing never sorts again. */
export function useItemView(
  givenScope: ViewScope,
  projects: readonly Project[],
  inPosition: readonly Entry[],
): ItemView {
  const scope = useSteadyScope(givenScope);
  const latest = useViewStates(all => viewStateIn(all, scope));
  // The search box shows a keystroke at once, and the list follows a task later.
  // Not `useDeferredValue`: FlashList throws after a render that React abandoned.
  const state = useDebouncedValue(latest, 0);
  const usualGrouping = usePreferences(({display}) => display.grouping);
  const today = useToday(({day}) => day);
  const {viewer, webUrl} = useAccount();

  const githubView = useMemo(() => {
    const [project] = projects;
    const view = project?.views.find(({id}) => id === state.githubViewId);
    return project && view && {...view, ...arrangementOf(view, project)};
  }, [projects, state.githubViewId]);
  const viewQuery = githubView?.filter;
  const context = useMemo(
    () => ({projects, viewer: viewer.login, today, webUrl, viewQuery}),
    [projects, viewer.login, today, webUrl, viewQuery],
  );
  const grouping = useMemo(
    () =>
      resolveGrouping(
        [state.grouping, githubView?.grouping, usualGrouping],
        projects,
      ),
    [state.grouping, githubView, usualGrouping, projects],
  );
  const sort = state.sort ?? githubView?.sort ?? UNSORTED;
  const lastLayout = useLastLayouts(({values}) => values[scopeKey(scope)]);
  const layout = useMemo(
    () => ({...lastLayout, ...state.layout}),
    [lastLayout, state.layout],
  );

  const entries = useMemo(
    () => sortEntries(inPosition, projects, sort),
    [inPosition, projects, sort],
  );
  const found = useMatches(entries, state.filter, context, state.isTyping);
  const groups = useMemo(
    () => groupEntries(found.matches, projects, grouping, today),
    [found.matches, projects, grouping, today],
  );

  const toggle = useViewStates(all => all.toggleGroup);
  const toggleGroup = useCallback(
    (key: string) => toggle(scope, key),
    [toggle, scope],
  );

  return useMemo(() => {
    const criteriaCount = criteriaCountOf(state.filter);
    return {
      ...found,
      scope,
      projects: context.projects,
      entries,
      state,
      context,
      githubView,
      groups,
      layout,
      grouping,
      sort,
      matchCount: found.matches.length,
      totalCount: entries.length,
      isFiltered: Boolean(
        criteriaCount || state.filter.query.trim() || context.viewQuery,
      ),
      criteriaCount,
      collapsed: state.collapsed,
      toggleGroup,
    };
  }, [
    found,
    scope,
    entries,
    state,
    context,
    githubView,
    groups,
    layout,
    grouping,
    sort,
    toggleGroup,
  ]);
}
