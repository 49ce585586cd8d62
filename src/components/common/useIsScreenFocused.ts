import {NavigationContext} from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useSyncExternalStore,
} from 'react';

/** True under the item pane, which the navigators know nothing of. */
export const CoveredContext = createContext(false);

/** Like the navigation's `useIsFocused`, but true outside any screen. */
export function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const isCovered = useContext(CoveredContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = [
        navigation?.addListener('focus', listener),
        navigation?.addListener('blur', listener),
      ];
      return () => stops.forEach(stop => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(
    subscribe,
    () => !isCovered && (navigation?.isFocused() ?? true),
  );
}
