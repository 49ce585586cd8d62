import {useEffect, useMemo} from 'react';
import type {NameSource} from '../../domain/query/names';
import {
  withCurrentArrangement,
  withCurrentNames,
} from '../../domain/projectView/renames';
import type {ViewScope} from '../../domain/projectView/viewConfig';
import {useLocalSettings} from './useLocalSettings';
import {useViewStates, withSettings, type ViewState} from './viewStateStore';

const followerOf = (isSaved: boolean) =>
  isSaved ? withCurrentNames : withCurrentArrangement;

/** Keeps what is shown, and the saved view that it came from, in step with what is renamed on GitHub. */
export function useCurrentNames(
  scope: ViewScope,
  state: ViewState,
  {projects, entries}: NameSource,
): ViewState {
  const mendView = useViewStates(all => all.mendView);
  const {sum, dateFields} = useLocalSettings(scope);
  const current = useMemo(() => {
    const view = withSettings(state, {sum, dateFields});
    const named = followerOf(Boolean(state.savedViewId))(view, {
      projects,
      entries,
    });
    return named === view ? state : named;
  }, [state, sum, dateFields, projects, entries]);
  const isBehind = current !== state && !state.isTyping;
  useEffect(() => {
    if (isBehind) {
      mendView(scope, (stale, isSaved) =>
        followerOf(isSaved)(stale, {projects, entries}),
      );
    }
  }, [isBehind, current, mendView, scope, projects, entries]);
  return current;
}
