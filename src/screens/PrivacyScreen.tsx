import {Screen, ScrollBody} from '../components/layout';
import {PrivacyPolicy} from '../components/settings';

export function PrivacyScreen() {
  return (
    <Screen title="Privacy policy">
      <ScrollBody>
        <PrivacyPolicy />
      </ScrollBody>
    </Screen>
  );
}
