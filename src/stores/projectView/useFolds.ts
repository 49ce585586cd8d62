import {useCallback, useState} from 'react';
import {scopeKey, type ViewScope} from '../../domain/projectView/viewConfig';
import {useSavedViews} from '../preferences/savedViewsStore';
import {useViewStates, type ViewState} from './viewStateStore';

export interface Folds extends Pick<ViewState, 'collapsed'> {
  toggleGroup(key: string): void;
}

const UNFOLDED: Folds['collapsed'] = {};

/** Each search starts unfolded, so that its hits show. What is folded during it ends with it. */
export function useFolds(
  scope: ViewScope,
  {filter, savedViewId = '', collapsed}: ViewState,
): Folds {
  const savedQuery = useSavedViews(({values}) =>
    values[savedViewId]?.filter.query.trim(),
  );
  const query = filter.query.trim();
  const search =
    query && query !== savedQuery ? `${scopeKey(scope)} ${query}` : undefined;

  const [own, setOwn] = useState<{search: string; keys: Folds['collapsed']}>();
  if (own && own.search !== search) {
    setOwn(undefined);
  }

  const toggleKept = useViewStates(all => all.toggleGroup);
  const toggleGroup = useCallback(
    (key: string) =>
      search
        ? setOwn(last => ({
            search,
            keys: {...last?.keys, [key]: !last?.keys[key]},
          }))
        : toggleKept(scope, key),
    [search, toggleKept, scope],
  );
  return {
    collapsed: search ? (own?.keys ?? UNFOLDED) : collapsed,
    toggleGroup,
  };
}
