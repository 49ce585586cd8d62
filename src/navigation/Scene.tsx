import {
  useIsFocused,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import {useContext, useDeferredValue, type PropsWithChildren} from 'react';
import {CoveredContext, useDoubleTapGuard} from '../components/common';
import {ScreenBoundary} from '../components/layout';
import {PausedContext} from '../stores/records/entries';
import {VisibilityContext} from '../stores/resource';

/** Surrounds every screen: catches its errors, and tells its reads whether it is in view. */
export function Scene({children}: PropsWithChildren) {
  const isCovered = useContext(CoveredContext);
  const isFocused = useIsFocused() && !isCovered;
  useDoubleTapGuard(isFocused);
  // A covered screen is told a moment late, so that it doesn't redraw within the tap that opens another.
  const isVisible = useDeferredValue(isFocused) || isFocused;
  return (
    <VisibilityContext value={isVisible}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </VisibilityContext>
  );
}

/** A scene that pauses under other screens. Not under items, since previous and next follow its list. */
export function RootScene({children}: PropsWithChildren) {
  const {key} = useRoute();
  const isPaused = useNavigationState(({routes}) =>
    routes
      .slice(routes.findIndex(route => route.key === key) + 1)
      .some(({name}) => name !== 'Item'),
  );
  return (
    <PausedContext value={isPaused}>
      <Scene>{children}</Scene>
    </PausedContext>
  );
}
