import {useEffect, useMemo} from 'react';
import type {NameSource} from '../../domain/query/names';
import {withCurrentNames} from '../../domain/projectView/renames';
import type {ViewScope} from '../../domain/projectView/viewConfig';
import {useViewStates, type ViewState} from './viewStateStore';

/** Keeps an open saved view, and its stored copy, in step with what is renamed on GitHub. */
export function useCurrentNames(
  scope: ViewScope,
  state: ViewState,
  {projects, entries}: NameSource,
): ViewState {
  const mendFilter = useViewStates(all => all.mendFilter);
  const filter = useMemo(
    () =>
      state.savedViewId
        ? withCurrentNames(state.filter, {projects, entries})
        : state.filter,
    [state.savedViewId, state.filter, projects, entries],
  );
  const isBehind = filter !== state.filter && !state.isTyping;
  useEffect(() => {
    if (isBehind) {
      mendFilter(scope, stale => withCurrentNames(stale, {projects, entries}));
    }
  }, [isBehind, filter, mendFilter, scope, projects, entries]);
  return useMemo(
    () => (filter === state.filter ? state : {...state, filter}),
    [state, filter],
  );
}
