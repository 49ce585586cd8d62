import {Screen} from '../components/layout';

export function SettingsScreen() {
  return <Screen title="Settings" />;
}
