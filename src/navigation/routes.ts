import {
  createNavigationContainerRef,
  StackActions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type ProjectStackRoutes = {
  Projects: undefined;
  Project: {projectId: string};
};

export type TabRoutes = {
  MyWork: undefined;
  ProjectsTab: NavigatorScreenParams<ProjectStackRoutes> | undefined;
  Followed: undefined;
};

/** Screens that cover the tabs. */
export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SavedViews: undefined;
  Item: {contentId: string} | {repository: string; number: number};
  Editor:
    | {mode: 'issue' | 'draft'; projectId: string}
    | {mode: 'edit'; contentId: string};
  AddExisting: {projectId: string};
  Files: {contentId: string};
  Settings: undefined;
  Licences: undefined;
  Automation: undefined;
  Paywall: undefined;
};

/** Every screen, whichever navigator holds it. */
export type Routes = Omit<
  RootRoutes & TabRoutes & ProjectStackRoutes,
  'Tabs' | 'ProjectsTab'
>;

export type ScreenProps<Name extends keyof Routes> = Pick<
  NativeStackScreenProps<Routes, Name>,
  'route'
>;

type Destination<Names extends keyof Routes = keyof Routes> = {
  [Name in Names]: undefined extends Routes[Name]
    ? [name: Name, params?: Routes[Name]]
    : [name: Name, params: Routes[Name]];
}[Names];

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

export function openScreen(...[name, params]: Destination): void {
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

export function replaceScreen(
  ...[name, params]: Destination<keyof Routes & keyof RootRoutes>
): void {
  navigationRef.dispatch(StackActions.replace(name, params));
}

export function goBack(): void {
  if (navigationRef.canGoBack()) {
    navigationRef.goBack();
  }
}
