import './global.css';
import {useEffect, useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {DoubleTapGuard} from './src/components/common';
import {ScreenBoundary} from './src/components/layout';
import type {Services} from './src/native/services';
import {SessionGate} from './src/navigation/SessionGate';
import {AppContext, createApp, type AppScope} from './src/stores/scope';
import {useScheme} from './src/theme';

export function App({services}: {services: Services}) {
  const [app, setApp] = useState<AppScope | null>(null);
  const barStyle = useScheme() === 'dark' ? 'light-content' : 'dark-content';

  useEffect(() => {
    const started = createApp(services);
    setApp(started);
    return started.stop;
  }, [services]);

  return (
    <GestureHandlerRootView>
      <StatusBar barStyle={barStyle} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ScreenBoundary>
            <DoubleTapGuard>
              <AppContext value={app}>{app && <SessionGate />}</AppContext>
            </DoubleTapGuard>
          </ScreenBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
