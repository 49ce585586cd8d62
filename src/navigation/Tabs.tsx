import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type PropsWithChildren} from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useHasBottomBar} from '../components/layout';
import {FollowedScreen} from '../screens/FollowedScreen';
import {MyWorkScreen} from '../screens/MyWorkScreen';
import {ProjectScreen} from '../screens/ProjectScreen';
import {ProjectsScreen} from '../screens/ProjectsScreen';
import {usePlace} from '../stores/navigation/placeStore';
import {useIsWide} from '../theme';
import {PaneLayout} from './PaneLayout';
import type {ProjectStackRoutes, TabRoutes} from './routes';
import {Scene} from './Scene';
import {RailLayout, TabBar, type TabsProps} from './TabBar';
import {useStackOptions} from './useStackOptions';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<ProjectStackRoutes>();

/** The tab bar or rail already keeps one edge safe, so screens must not. */
function TabScene({children}: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const hasBottomBar = useHasBottomBar();
  const remaining = useMemo(
    () => ({
      ...insets,
      left: isWide ? 0 : insets.left,
      bottom: isWide || hasBottomBar ? insets.bottom : 0,
    }),
    [hasBottomBar, insets, isWide],
  );
  return (
    <SafeAreaInsetsContext value={remaining}>
      <Scene>{children}</Scene>
    </SafeAreaInsetsContext>
  );
}

const inTabScene = ({children}: PropsWithChildren) => (
  <TabScene>{children}</TabScene>
);
const renderTabBar = (props: TabsProps) => <TabBar {...props} />;
// A layout is given the tab bar's `navigation`, though typed without its events.
const besideRail = (props: PropsWithChildren) => (
  <PaneLayout>
    <RailLayout {...(props as PropsWithChildren<TabsProps>)} />
  </PaneLayout>
);

function ProjectStack() {
  return (
    <Stack.Navigator
      screenLayout={inTabScene}
      screenOptions={useStackOptions()}>
      <Stack.Screen name="Projects" component={ProjectsScreen} />
      <Stack.Screen
        name="Project"
        component={ProjectScreen}
        getId={({params}) => params.projectId}
      />
    </Stack.Navigator>
  );
}

export function Tabs() {
  // A stack that mounts with a restored project ignores a request for another.
  const lazy = usePlace(({place}) => !place.projectId);
  return (
    <Tab.Navigator
      layout={besideRail}
      tabBar={renderTabBar}
      screenLayout={inTabScene}
      screenOptions={{headerShown: false}}>
      <Tab.Screen name="MyWork" component={MyWorkScreen} />
      <Tab.Screen
        name="ProjectsTab"
        component={ProjectStack}
        options={{lazy}}
      />
      <Tab.Screen name="Followed" component={FollowedScreen} />
    </Tab.Navigator>
  );
}
