import {useMemo} from 'react';
import type {Entry, Project} from '../../domain/project';
import type {WeightFields} from '../../domain/project/weight';
import {
  criteriaCountOf,
  type FilterContext,
} from '../../domain/projectView/filtering';
import {groupEntries, type Group} from '../../domain/projectView/grouping';
import {regroup, type Grouped} from '../../domain/projectView/regrouping';
import {sortEntries} from '../../domain/projectView/sorting';
import {sumFieldsOf} from '../../domain/projectView/sums';
import type {
  Grouping,
  ViewScope,
  WindowSize,
} from '../../domain/projectView/viewConfig';
import {useWeightFields} from '../preferences/weightsStore';
import {useDebouncedValue} from '../useDebouncedValue';
import {useFilterContext, useMatches, type Matches} from './matches';
import {useArrangement, type Arrangement} from './useArrangement';
import {useCurrentNames} from './useCurrentNames';
import {useFolds, type Folds} from './useFolds';
import {useLocalSettings} from './useLocalSettings';
import {useViewStates, viewStateIn, type ViewState} from './viewStateStore';

/** A scope's items as they are shown: sorted, filtered and grouped. */
export interface ItemView extends Matches, Arrangement, Folds {
  scope: ViewScope;
  projects: readonly Project[];
  /** All of them, whether they match or not. */
  entries: readonly Entry[];
  state: ViewState;
  context: FilterContext;
  groups: Group[];
  /** The same entries by swimlane, on a board that has them. */
  lanes?: Group[];
  weightFields: WeightFields;
  sumFields: WeightFields;
  matchCount: number;
  totalCount: number;
  isFiltered: boolean;
  criteriaCount: number;
}

function useSteadyScope(given: ViewScope): ViewScope {
  const projectId = given.kind === 'project' ? given.projectId : undefined;
  return useMemo(
    () => (projectId ? {kind: 'project', projectId} : {kind: 'followed'}),
    [projectId],
  );
}

/** None without a grouping. */
function useGroups(
  entries: readonly Entry[],
  grouping: Grouping | undefined,
  {projects, today}: FilterContext,
): Group[] {
  const groupsOf = useMemo(() => {
    const group = (some: readonly Entry[]) =>
      grouping ? groupEntries(some, projects, grouping, today) : [];
    let last: Grouped = {entries: [], groups: []};
    return (latest: readonly Entry[]) => {
      last = {entries: latest, groups: regroup(last, latest, group)};
      return last.groups;
    };
  }, [projects, grouping, today]);
  return useMemo(() => groupsOf(entries), [groupsOf, entries]);
}

/** Each step is kept until its own inputs change, so typing never sorts again. */
export function useItemView(
  givenScope: ViewScope,
  projects: readonly Project[],
  inPosition: readonly Entry[],
  size: WindowSize,
): ItemView {
  const scope = useSteadyScope(givenScope);
  const latest = useViewStates(all => viewStateIn(all, scope));
  // The search box shows a keystroke at once, and the list follows a task later.
  // Not `useDeferredValue`: FlashList throws after a render that React abandoned.
  const debounced = useDebouncedValue(latest, 0);
  const state = useCurrentNames(scope, debounced, {
    projects,
    entries: inPosition,
  });

  const weightFields = useWeightFields(projects);
  const {sum} = useLocalSettings(scope);
  const sumFields = useMemo(
    () => sumFieldsOf(projects, weightFields, sum),
    [projects, weightFields, sum],
  );
  const arrangement = useArrangement(scope, state, projects, size);
  const {grouping, sort} = arrangement;
  const context = useFilterContext(projects, arrangement.githubView?.filter);

  const entries = useMemo(
    () => sortEntries(inPosition, projects, sort),
    [inPosition, projects, sort],
  );
  const found = useMatches(entries, state.filter, context, state.isTyping);
  const groups = useGroups(found.matches, grouping, context);

  const swimlanes =
    arrangement.layout === 'board' ? arrangement.swimlanes : undefined;
  const laneGroups = useGroups(found.matches, swimlanes, context);
  const lanes = swimlanes && laneGroups;

  const {collapsed, toggleGroup} = useFolds(scope, state);

  return useMemo(() => {
    const criteriaCount = criteriaCountOf(state.filter);
    return {
      ...found,
      ...arrangement,
      scope,
      projects: context.projects,
      entries,
      state,
      context,
      groups,
      lanes,
      weightFields,
      sumFields,
      matchCount: found.matches.length,
      totalCount: entries.length,
      isFiltered: Boolean(
        criteriaCount || state.filter.query.trim() || context.viewQuery,
      ),
      criteriaCount,
      collapsed,
      toggleGroup,
    };
  }, [
    found,
    scope,
    entries,
    state,
    context,
    arrangement,
    groups,
    lanes,
    weightFields,
    sumFields,
    collapsed,
    toggleGroup,
  ]);
}
