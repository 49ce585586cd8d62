import {
  createNavigationContainerRef,
  StackActions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {Router} from '../components/layout';
import type {Destination} from '../domain/routes';
import {usePane} from '../stores/navigation/paneStore';
import type {AppScope} from '../stores/scope';
import {isWindowWide} from '../theme';
import type {RootRoutes, TabRoutes} from './routes';

export const navigationRef = createNavigationContainerRef<RootRoutes>();

function isShowing(name: string, params: object | undefined): boolean {
  const current = navigationRef.getCurrentRoute();
  return (
    current?.name === name &&
    JSON.stringify(current.params) === JSON.stringify(params)
  );
}

/** A double tap opens one screen, not two. */
function pushOnce(name: string, params: object | undefined): void {
  if (!isShowing(name, params)) {
    navigationRef.dispatch(StackActions.push(name, params));
  }
}

/** How many screens cover the tabs. */
const depth = () => navigationRef.getRootState()?.index;
const currentKey = () => navigationRef.getCurrentRoute()?.key;
const canGoBack = () => navigationRef.isReady() && navigationRef.canGoBack();

/** The pane goes with the screen that it stood beside. */
export function closeStrayPane(app: AppScope): void {
  const {hostKey, close} = usePane.of(app).getState();
  if (hostKey && depth() === 0 && hostKey !== currentKey()) {
    close();
  }
}

export function createRouter(app: AppScope): Router {
  const pane = usePane.of(app).getState;
  /** A second tap that comes before it takes its place. */
  let comingPush: ReturnType<typeof setTimeout> | undefined;

  function showTab(tab: NavigatorScreenParams<TabRoutes>): void {
    pane().close();
    navigationRef.navigate('Tabs', tab, {pop: true});
  }

  function openScreen(...[name, params]: Destination): void {
    clearTimeout(comingPush);
    if (name === 'Item' && depth() === 0 && isWindowWide()) {
      return pane().open(params, currentKey());
    }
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
      case 'Item':
      case 'Files':
        // Mounting one and covering a long list is too much to add to the tap's own task.
        comingPush = setTimeout(() => pushOnce(name, params), 0);
        return;
      default:
        return pushOnce(name, params);
    }
  }

  return {
    openScreen,
    canGoBack,
    replaceScreen(...[name, params]) {
      if (name === 'Item' && depth() === 1 && isWindowWide()) {
        navigationRef.goBack();
        openScreen(name, params);
      } else {
        navigationRef.dispatch(StackActions.replace(name, params));
      }
    },
    stepTo: params => navigationRef.setParams(params),
    currentScreen: () => navigationRef.getCurrentRoute()?.name,
    goBack() {
      clearTimeout(comingPush);
      if (canGoBack()) {
        navigationRef.goBack();
      }
    },
  };
}
