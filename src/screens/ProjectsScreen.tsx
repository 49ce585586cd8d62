import {Screen} from '../components/layout';

export function ProjectsScreen() {
  return <Screen title="Projects" tabRoot />;
}
