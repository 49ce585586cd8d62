import {useShallow} from 'zustand/shallow';
import type {
  LocalSettings,
  ViewScope,
} from '../../domain/projectView/viewConfig';
import {layoutKey} from '../preferences/layoutsStore';
import {useLastSettings} from '../preferences/viewSettingsStore';
import {useViewStates, viewStateIn} from './viewStateStore';

/** The sum, date fields and zoom of what a scope shows. A saved view has its own, and any other view remembers them. */
export function useLocalSettings(scope: ViewScope) {
  const {key, isSaved, ...own} = useViewStates(
    useShallow(all => {
      const {githubViewId, savedViewId, sum, dateFields, zoom} = viewStateIn(
        all,
        scope,
      );
      return {
        key: layoutKey(scope, githubViewId),
        isSaved: savedViewId !== undefined,
        sum,
        dateFields,
        zoom,
      };
    }),
  );
  const update = useViewStates(all => all.update);
  const last = useLastSettings(({values}) => values[key]);
  const save = useLastSettings(state => state.save);
  return {
    ...(isSaved ? own : last),
    choose: async (changes: LocalSettings) =>
      isSaved ? update(scope, changes) : save(key, {...last, ...changes}),
  };
}
