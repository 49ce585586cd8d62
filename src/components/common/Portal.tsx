import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {
  useContext,
  useId,
  useLayoutEffect,
  type PropsWithChildren,
} from 'react';
import {OverlayContext} from './Overlay';
import {useIsScreenFocused} from './useIsScreenFocused';

/**
 * Shows its children in the overlay while its screen is in front. Of the
 * contexts below the overlay's host, only the navigation's reach them.
 */
export function Portal({children}: PropsWithChildren) {
  return useIsScreenFocused() ? <OpenPortal>{children}</OpenPortal> : null;
}

function OpenPortal({children}: PropsWithChildren) {
  const id = useId();
  const overlay = useContext(OverlayContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  if (!overlay) {
    throw new Error('A Portal needs an OverlayHost above it.');
  }

  // Before paint, or a controlled input inside would lose its cursor.
  useLayoutEffect(() => {
    overlay.show(
      id,
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          {children}
        </NavigationRouteContext>
      </NavigationContext>,
    );
  }, [children, id, navigation, overlay, route]);

  useLayoutEffect(() => () => overlay.hide(id), [id, overlay]);

  return null;
}
