import {useIsFocused} from '@react-navigation/native';
import {useContext, type PropsWithChildren} from 'react';
import {CoveredContext, useDoubleTapGuard} from '../components/common';
import {ScreenBoundary} from '../components/layout';
import {VisibilityContext} from '../stores/resource';

/** Surrounds every screen: catches its errors, and tells its reads whether it is in view. */
export function Scene({children}: PropsWithChildren) {
  const isCovered = useContext(CoveredContext);
  const isFocused = useIsFocused() && !isCovered;
  useDoubleTapGuard(isFocused);
  return (
    <VisibilityContext value={isFocused}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </VisibilityContext>
  );
}
