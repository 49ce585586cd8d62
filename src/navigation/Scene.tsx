import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {ScreenBoundary} from '../components/layout';
import {VisibilityContext} from '../stores/resource';

/** Surrounds every screen: catches its errors, and tells its reads whether it is in view. */
export function Scene({children}: PropsWithChildren) {
  return (
    <VisibilityContext value={useIsFocused()}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </VisibilityContext>
  );
}
