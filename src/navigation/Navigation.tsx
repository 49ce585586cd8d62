import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {OverlayHost} from '../components/common';
import {RouterContext, Toasts} from '../components/layout';
import {IncomingLink} from '../components/links';
import {usePane} from '../stores/navigation/paneStore';
import {usePlace} from '../stores/navigation/placeStore';
import {preloadPreferences} from '../stores/preferences/preload';
import {useAccount} from '../stores/scope';
import {palettes, useScheme, type Scheme} from '../theme';
import {LaunchPicture} from './LaunchPicture';
import {placeIn, stateAt} from './place';
import {RootStack} from './RootStack';
import {closeStrayPane, createRouter, navigationRef} from './router';

function themeOf(scheme: Scheme): Theme {
  const {brand, page, ink, line, bad} = palettes[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: brand,
      background: page,
      card: page,
      text: ink,
      border: line,
      notification: bad,
    },
  };
}

const THEMES = {light: themeOf('light'), dark: themeOf('dark')};

const renderToasts = (isSheetOpen: boolean) => (
  <Toasts isSheetOpen={isSheetOpen} />
);

/** Where the last launch ended. Undefined until that has been read. */
function useInitialState(): InitialState | undefined {
  const [initial, setInitial] = useState<InitialState>();
  const place = usePlace(state => !initial && state.isLoaded && state.place);
  if (place) {
    setInitial(stateAt(place));
  }
  return initial;
}

/** Everything that a signed-in person sees. */
export function Navigation() {
  const account = useAccount();
  useEffect(() => {
    preloadPreferences(account);
  }, [account]);
  const {app} = account;
  const router = useMemo(() => createRouter(app), [app]);
  const theme = THEMES[useScheme()];
  const initialState = useInitialState();
  const [isReady, setIsReady] = useState(false);
  const keepPlace = usePlace(state => state.keep);
  const closePane = usePane(pane => pane.close);
  useEffect(() => closePane, [closePane]);

  if (!initialState) {
    return <LaunchPicture />;
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={initialState}
      onReady={() => setIsReady(true)}
      onStateChange={state => {
        closeStrayPane(app);
        keepPlace(placeIn(state));
      }}
      documentTitle={{enabled: false}}>
      <RouterContext value={router}>
        <OverlayHost renderAbove={renderToasts}>
          <RootStack />
          {isReady && <IncomingLink />}
        </OverlayHost>
      </RouterContext>
    </NavigationContainer>
  );
}
