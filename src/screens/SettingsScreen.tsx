import {AutomationSection} from '../components/automation';
import {Screen, ScrollBody} from '../components/layout';
import {AboutSection, AccountSection} from '../components/settings';
import {DisplaySection} from '../components/views';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <ScrollBody className="-mt-3">
        <AccountSection />
        <DisplaySection />
        <AutomationSection />
        <AboutSection />
      </ScrollBody>
    </Screen>
  );
}
