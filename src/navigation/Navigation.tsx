import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {useEffect} from 'react';
import {DoubleTapGuard, OverlayHost} from '../components/common';
import {RouterContext, Toasts} from '../components/layout';
import {preloadPreferences} from '../stores/preferences/preload';
import {useAccount} from '../stores/scope';
import {palettes, useScheme, type Scheme} from '../theme';
import {RootStack} from './RootStack';
import {navigationRef, router} from './router';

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

/** Everything that a signed-in person sees. */
export function Navigation() {
  const account = useAccount();
  useEffect(() => {
    preloadPreferences(account);
  }, [account]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEMES[useScheme()]}
      documentTitle={{enabled: false}}>
      <RouterContext value={router}>
        <DoubleTapGuard>
          <OverlayHost renderAbove={renderToasts}>
            <RootStack />
          </OverlayHost>
        </DoubleTapGuard>
      </RouterContext>
    </NavigationContainer>
  );
}
