import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {PropsWithChildren} from 'react';
import {ScreenBoundary} from '../components/layout';
import {LicencesScreen} from '../screens/LicencesScreen';
import {SavedViewsScreen} from '../screens/SavedViewsScreen';
import {SettingsScreen} from '../screens/SettingsScreen';
import type {RootRoutes} from './routes';
import {Scene} from './Scene';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator<RootRoutes>();

const inScene = ({children}: PropsWithChildren) => <Scene>{children}</Scene>;

export function RootStack() {
  return (
    <Stack.Navigator
      screenLayout={inScene}
      screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="SavedViews" component={SavedViewsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
    </Stack.Navigator>
  );
}
