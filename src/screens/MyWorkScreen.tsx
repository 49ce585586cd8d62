import {Screen} from '../components/layout';

export function MyWorkScreen() {
  return <Screen title="My Work" tabRoot />;
}
