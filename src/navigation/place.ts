import type {InitialState} from '@react-navigation/native';
import type {Routes} from '../domain/routes';
import type {Place} from '../stores/navigation/placeStore';

export function stateAt({tab, projectId}: Place): InitialState {
  const stack = [{name: 'Projects'}, {name: 'Project', params: {projectId}}];
  const routes = [
    {name: 'MyWork'},
    {name: 'ProjectsTab', ...(projectId && {state: {routes: stack}})},
    {name: 'Followed'},
  ];
  const index = routes.findIndex(({name}) => name === tab);
  return {routes: [{name: 'Tabs', state: {index, routes}}]};
}

export function placeIn(root: InitialState | undefined): Partial<Place> {
  const {index = 0, routes = []} = root?.routes[0]?.state ?? {};
  const tab = routes[index]?.name;
  const stack = routes.find(({name}) => name === 'ProjectsTab')?.state;
  const project = stack?.routes.filter(({name}) => name === 'Project').at(-1);
  const params = project?.params as Routes['Project'] | undefined;
  return {...(tab && {tab}), projectId: params?.projectId};
}
