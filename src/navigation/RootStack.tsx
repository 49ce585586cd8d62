import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {PropsWithChildren} from 'react';
import {ScreenBoundary} from '../components/layout';
import {SettingsScreen} from '../screens/SettingsScreen';
import type {RootRoutes} from './routes';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator<RootRoutes>();

const inBoundary = ({children}: PropsWithChildren) => (
  <ScreenBoundary>{children}</ScreenBoundary>
);

export function RootStack() {
  return (
    <Stack.Navigator
      screenLayout={inBoundary}
      screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
