import {AutomationSection} from '../components/automation';
import {Screen, ScrollBody} from '../components/layout';
import {
  AboutSection,
  AccountSection,
  DisplaySection,
  UnsentTextSection,
} from '../components/settings';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <ScrollBody className="-mt-3">
        <AccountSection />
        <DisplaySection />
        <AutomationSection />
        <UnsentTextSection />
        <AboutSection />
      </ScrollBody>
    </Screen>
  );
}
