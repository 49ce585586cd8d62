import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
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
import {useIsWide} from '../theme';
import type {ProjectStackRoutes, TabRoutes} from './routes';
import {Scene} from './Scene';
import {TabBar} from './TabBar';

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
const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

function ProjectStack() {
  return (
    <Stack.Navigator
      screenLayout={inTabScene}
      screenOptions={{headerShown: false}}>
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
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={inTabScene}
      screenOptions={{headerShown: false, tabBarPosition}}>
      <Tab.Screen name="MyWork" component={MyWorkScreen} />
      <Tab.Screen name="ProjectsTab" component={ProjectStack} />
      <Tab.Screen name="Followed" component={FollowedScreen} />
    </Tab.Navigator>
  );
}
