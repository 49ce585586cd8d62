import {Screen, ScrollBody} from '../components/layout';
import {AboutSection, AccountSection} from '../components/settings';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <ScrollBody className="-mt-3">
        <AccountSection />
        <AboutSection />
      </ScrollBody>
    </Screen>
  );
}
