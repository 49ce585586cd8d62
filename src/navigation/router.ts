import {
  createNavigationContainerRef,
  StackActions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {Router} from '../components/layout';
import type {Destination} from '../domain/routes';
import type {RootRoutes, TabRoutes} from './routes';

export const navigationRef = createNavigationContainerRef<RootRoutes>();

const showTab = (tab: NavigatorScreenParams<TabRoutes>) =>
  navigationRef.navigate('Tabs', tab, {pop: true});

function isShowing(name: string, params: object | undefined): boolean {
  const current = navigationRef.getCurrentRoute();
  return (
    current?.name === name &&
    JSON.stringify(current.params) === JSON.stringify(params)
  );
}

function openScreen(...[name, params]: Destination): void {
  switch (name) {
    case 'MyWork':
    case 'Followed':
      return showTab({screen: name});
    case 'Projects':
      return showTab({
        screen: 'ProjectsTab',
        params: {screen: name, pop: true},
      });
    case 'Project':
      return showTab({
        screen: 'ProjectsTab',
        params: {screen: name, params, initial: false, pop: true},
      });
    default:
      // A double tap opens one screen, not two.
      if (!isShowing(name, params)) {
        navigationRef.dispatch(StackActions.push(name, params));
      }
  }
}

const canGoBack = () => navigationRef.isReady() && navigationRef.canGoBack();

export const router: Router = {
  openScreen,
  canGoBack,
  replaceScreen: (...[name, params]) =>
    navigationRef.dispatch(StackActions.replace(name, params)),
  currentScreen: () => navigationRef.getCurrentRoute()?.name,
  goBack() {
    if (canGoBack()) {
      navigationRef.goBack();
    }
  },
};
