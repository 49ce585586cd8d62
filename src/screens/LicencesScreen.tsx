import {Screen} from '../components/layout';
import {LicenceList} from '../components/licences';

export function LicencesScreen() {
  return (
    <Screen title="Licences">
      <LicenceList />
    </Screen>
  );
}
