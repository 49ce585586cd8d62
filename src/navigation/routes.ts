import type {NavigatorScreenParams} from '@react-navigation/native';
import type {Routes, StackRoutes} from '../domain/routes';

export type ProjectStackRoutes = Pick<Routes, 'Projects' | 'Project'>;

export type TabRoutes = Pick<Routes, 'MyWork' | 'Followed'> & {
  ProjectsTab: NavigatorScreenParams<ProjectStackRoutes> | undefined;
};

export type RootRoutes = StackRoutes & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
};
