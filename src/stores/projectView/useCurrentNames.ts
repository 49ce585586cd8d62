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
  const mendView = useViewStates(all => all.mendView);
  const current = useMemo(
    () =>
      state.savedViewId ? withCurrentNames(state, {projects, entries}) : state,
    [state, projects, entries],
  );
  const isBehind = current !== state && !state.isTyping;
  useEffect(() => {
    if (isBehind) {
      mendView(scope, stale => withCurrentNames(stale, {projects, entries}));
    }
  }, [isBehind, current, mendView, scope, projects, entries]);
  return current;
}
